import {Page} from '../../kit/Page';
import {PillButton} from '../../kit/PillButton';
import {BodyText, Heading} from '../../kit/Typography';
import {SafeFrame} from '../shared/ScreenFrame';

export function Setback({wording, onRetry}) {
  return (
    <SafeFrame>
      <Page footer={<PillButton testID="recover" label={wording.action} onPress={onRetry} />}>
        <Heading level={1} size="large">
          {wording.title}
        </Heading>
        <BodyText centered>{wording.text}</BodyText>
      </Page>
    </SafeFrame>
  );
}
