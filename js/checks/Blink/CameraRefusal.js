import {openCameraSettings} from '../../device/FaceCamera';
import {InstructionStep} from '../../kit/InstructionStep';
import {PillButton} from '../../kit/PillButton';
import {BodyText} from '../../kit/Typography';
import {PRIVACY, WORDING} from './Wording';

function WayToAllow() {
  return openCameraSettings ? (
    <PillButton testID="blink-settings" kind="outlined" label={WORDING.openSettings} onPress={openCameraSettings} />
  ) : (
    <BodyText testID="blink-settings">{WORDING.browserSteps}</BodyText>
  );
}

export function CameraRefusal({reason, skip, onRetry}) {
  const {title, text} = WORDING.refusals[reason];
  return (
    <InstructionStep title={title} titleTestID="blink-refused" action={WORDING.retry} skip={skip} onNext={onRetry}>
      <BodyText>{`${text} ${PRIVACY}`}</BodyText>
      {reason === 'denied' && <WayToAllow />}
    </InstructionStep>
  );
}
