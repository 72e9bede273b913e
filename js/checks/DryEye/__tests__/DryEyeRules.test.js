import {scoreDryEye} from '../DryEyeRules';

const answersOf = (sum, answered) =>
  Array.from({length: 12}, (_, item) => (item < answered ? Math.min(4, Math.max(0, sum - 4 * item)) : null));

test.each([
  [0, 12, '0.0', 'normal'],
  [6, 12, '12.5', 'normal'],
  [6, 11, '13.6', 'mild'],
  [11, 12, '22.9', 'mild'],
  [12, 12, '25.0', 'moderate'],
  [13, 10, '32.5', 'moderate'],
  [16, 12, '33.3', 'severe'],
  [48, 12, '100.0', 'severe'],
])('a sum of %s over %s answers is %s, %s', (sum, answered, shown, band) => {
  const result = scoreDryEye(answersOf(sum, answered));
  expect([result.score.toFixed(1), result.band]).toEqual([shown, band]);
});

test('nine answers give no score', () => {
  expect(scoreDryEye(answersOf(9, 9))).toBeNull();
});
