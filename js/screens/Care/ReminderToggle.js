import {Choice} from '../../kit/ChoiceGroup';
import {Note} from '../../kit/Note';
import {BodyText} from '../../kit/Typography';
import {setReminder, useReminderTrouble} from '../../state/BreakReminder';
import {useSetting} from '../../state/Preferences';
import {WORDING} from './Wording';

export function ReminderToggle({testID, suggested}) {
  const enabled = useSetting('reminderEnabled');
  const minutes = useSetting('reminderIntervalMin');
  const trouble = useReminderTrouble();
  return (
    <>
      <Choice
        testID={testID}
        role="switch"
        label={WORDING.reminder}
        checked={enabled}
        onPress={() => setReminder(!enabled)}
      />
      <BodyText size="small" soft>
        {WORDING.schedule(minutes)}
        {suggested && !enabled && ` ${WORDING.suggested}`}
      </BodyText>
      {trouble && <Note testID={`${testID}-trouble`} role="alert" tone="caution" text={WORDING.trouble[trouble]} />}
    </>
  );
}
