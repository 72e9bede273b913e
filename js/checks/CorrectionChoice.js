import {ChoiceGroup} from '../kit/ChoiceGroup';

const OPTIONS = [
  [false, 'No'],
  [true, 'Yes'],
];

export function CorrectionChoice(props) {
  return <ChoiceGroup testID="check-corrected" label="Wearing glasses or contacts now?" options={OPTIONS} {...props} />;
}
