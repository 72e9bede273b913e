import {BodyText} from '../../kit/Typography';
import {DISCLAIMER} from './Wording';

export const DisclaimerText = () => (
  <BodyText testID="disclaimer" size="small" soft>
    {DISCLAIMER}
  </BodyText>
);
