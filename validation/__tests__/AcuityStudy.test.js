import {range} from 'd3-array';
import {randomLcg} from 'd3-random';
import {acuityFindings, APP_RULES} from '../acuity/AcuityStudy';
import {letterReader} from '../acuity/LetterReader';
import {missesIn, shareOf} from '../Findings';

const missesWith = (brokenRules) => missesIn(acuityFindings({...APP_RULES, ...brokenRules}, 200));

test('the acuity rules meet every target', () => {
  expect(missesIn(acuityFindings(APP_RULES, 3000))).toEqual([]);
});

test.each([
  [-1, 0.1],
  [0.3, 0.54],
  [0.38, 0.84],
  [1, 0.98],
])('an observer of 0.3 logMAR reads size %d with chance %d', (size, chance) => {
  const read = letterReader(randomLcg(0.5), 0.3, 0.08);
  expect(shareOf(range(20000), () => read('K', size) === 'K')).toBeCloseTo(chance, 1.7);
});

test('one mis-scored line is caught', () => {
  const scoreEye = (lines) => APP_RULES.scoreEye(lines.map((count, line) => (line === 4 && count === 2 ? 3 : count)));
  expect(missesWith({scoreEye})).toContain("Full: result differs from the observer's own tally");
});

test('a count that flatters by a letter is caught', () => {
  const countCorrect = (shown, given) => Math.min(APP_RULES.countCorrect(shown, given) + 1, 5);
  expect(missesWith({countCorrect})).toContain('Quick: a pure guesser gets 20/40 or better');
});

test('letters drawn too large are caught', () => {
  const letterHeightMm = (denominator) => 1.4 * APP_RULES.letterHeightMm(denominator);
  expect(missesWith({letterHeightMm})).toContain('Full: within one line of the truth');
});
