import {ChoiceGroup} from '../kit/ChoiceGroup';

const OPTIONS = [
  [false, 'No'],
  [true, 'Yes'],
];

export const correctionText = (corrected) => (corrected ? 'with glasses or contacts' : 'without glasses or contacts');

export function CorrectionChoice(props) {
  return <ChoiceGroup testID="check-corrected" label="Wearing glasses or contacts now?" options={OPTIONS} {...props} />;
}
