import tips from '../../../json/CareTips.json';
import {Panel} from '../../kit/Panel';
import {PillButton} from '../../kit/PillButton';
import {BodyText} from '../../kit/Typography';
import {needsBreaks, tipFor} from '../../state/CareRules';
import {ReminderToggle} from './ReminderToggle';
import {WORDING} from './Wording';

export function CarePanel({traits, onLookAway}) {
  return (
    <Panel title={WORDING.title}>
      <BodyText testID="home-tip">{tipFor(tips, traits, new Date()).text}</BodyText>
      <PillButton testID="home-open-look-away" kind="outlined" label={WORDING.lookAway} onPress={onLookAway} />
      <ReminderToggle testID="home-reminder" suggested={needsBreaks(traits)} />
    </Panel>
  );
}
