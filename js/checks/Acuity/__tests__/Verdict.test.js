import {NOT_TESTABLE} from '../AcuityRules';
import {judgeAcuity} from '../Verdict';

const padded = (counts, rest = null) => [...counts, ...Array(8 - counts.length).fill(rest)];
const resultOf = (right, left, corrected = false) => ({
  corrected,
  eyes: Object.entries({right, left}).flatMap(([eye, lineCorrect]) => (lineCorrect ? [{eye, lineCorrect}] : [])),
});

const SHARP = padded([], 5);
const AT_30 = padded([5, 5, 5, 5, 5, 4, 1]);
const AT_40 = padded([5, 5, 5, 5, 3, 2]);
const LIMITED_AT_25 = padded([5, 5, 5, 5, 5, 5, 5], NOT_TESTABLE);
const LIMITED_AT_50 = padded([5, 5, 5, 5], NOT_TESTABLE);

test.each([
  ['20/20 in both', SHARP, SHARP, 'good', 'In the usual range'],
  ['20/30 in both', AT_30, AT_30, 'good', 'In the usual range'],
  ['20/40 in one', AT_30, AT_40, 'caution', 'Below the usual range'],
  ['20/20 against 20/30', SHARP, AT_30, 'caution', 'The two eyes differ'],
  ['no line passed', SHARP, padded([2]), 'alert', 'Well below the usual range'],
  ['a screen that stops at 20/25', LIMITED_AT_25, LIMITED_AT_25, 'good', 'In the usual range'],
  ['a screen that stops at 20/50', LIMITED_AT_50, LIMITED_AT_50, 'caution', 'This screen can’t tell'],
  ['one eye skipped', SHARP, undefined, 'plain', 'The eye tested is in the usual range'],
])('%s', (_, right, left, tone, band) => {
  expect(judgeAcuity(resultOf(right, left))).toMatchObject({tone, band});
});

test.each([
  ['the same eye and correction', [resultOf(SHARP)], true],
  ['a comparable run behind others', [resultOf(undefined, AT_30), resultOf(LIMITED_AT_50), resultOf(SHARP)], true],
  ['a newer run that was as poor', [resultOf(AT_30), resultOf(SHARP)], false],
  ['the other eye', [resultOf(undefined, SHARP)], false],
  ['a run with glasses', [resultOf(SHARP, undefined, true)], false],
  ['a screen-limited run', [resultOf(LIMITED_AT_25)], false],
])('a drop to 20/30 against %s', (_, earlier, noticed) => {
  expect(judgeAcuity(resultOf(AT_30), earlier).advice.join(' ').includes('Retest')).toBe(noticed);
});
