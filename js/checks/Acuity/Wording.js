import {UNMATCHED_VERDICT} from '../Conditions';
import {DENOMINATORS, LETTERS_PER_LINE, NOT_REACHED, NOT_TESTABLE} from './AcuityRules';

export const WORDING = {
  title: 'Sharpness',
  fullTitle: 'Sharpness (visual acuity)',
  blurb: 'Read shrinking letters',
  conditions: 'Near vision at 40 cm',

  setUp: 'Hold the phone 40 cm away',
  distance: '40 cm',
  distancePicture: 'A phone 40 cm from the eye, across two sheets of paper, in good light',
  setUpPointers: (isChild) => [
    ['ruler', 'That is 16 inches: two sheets of printer paper side by side, less a thumb. Closer flatters the result.'],
    ['white-balance-sunny', 'Good light, a bright screen, no glare.'],
    isChild
      ? ['account-child', 'Your child reads aloud from the left, and you tap what they say. Don’t help or correct.']
      : ['gesture-tap', 'Tap the letters from left to right. If unsure, give your best guess.'],
  ],
  next: 'Next',
  noLines: {
    title: 'This screen can’t show the test',
    text: 'At this calibration every line is too wide for the screen or too fine for its pixels, so there is no result. Redo the calibration in Settings, or use another device.',
    action: 'Go on without it',
  },

  lineLabel: 'Five test letters',
  place: (place) => `Letter ${place} of ${LETTERS_PER_LINE}`,
  undo: 'Undo',
  unseen: 'Can’t see it',
  tooNarrow: 'This line no longer fits. Widen the window or turn the phone back to go on.',

  notTested: 'Not tested',
  scale: {blurrier: 'Blurrier', usual: 'Usual range', right: 'Right', left: 'Left'},
  scaleLabel: 'Each eye on a scale from 20/200, blurriest, to 20/20, sharpest. The usual range is 20/30 to 20/20.',
  detail: 'Line by line',
  counts: `Letters right of ${LETTERS_PER_LINE}`,
  trendNote: '▼ worse than the line above it. ▲ that line or better.',

  verdicts: {
    poor: {tone: 'alert', band: 'Well below the usual range', advice: 'Book an eye exam soon: today, if this is new.'},
    reduced: {tone: 'caution', band: 'Below the usual range', advice: 'Book an eye exam to find the cause.'},
    unequal: {tone: 'caution', band: 'The two eyes differ', advice: 'Book an eye exam to find out why.'},
    unmatched: UNMATCHED_VERDICT,
    undecided: {
      tone: 'caution',
      band: 'This screen can’t tell',
      advice: 'Take the test on a phone, whose finer screen can show the small lines.',
    },
    worsened: {tone: 'caution', band: 'Worse than last time'},
    oneEyeOnly: {tone: 'plain', band: 'The eye tested is in the usual range'},
    usual: {tone: 'good', band: 'In the usual range', advice: 'Keep up your regular eye exams.'},
  },
  meaning: '20/20 is standard sharpness. At 20/40, letters must be twice as big to be read.',
  unequal: 'One eye read clearly smaller letters than the other.',
  screenLimited: 'The screen was the limit: its pixels are too coarse for the smaller lines.',
  worsened: (eye) =>
    `The ${eye} eye is worse than in its last comparable test. Retest, and call an eye-care professional if it repeats.`,
  limits:
    'This is near vision at 40 cm: a short-sighted eye can score 20/20 here. It says nothing about distance vision, driving, side vision, eye pressure or eye disease.',
};

export function scoreText({denominator, worseThan, screenLimited}) {
  if (denominator === null) {
    return `Worse than 20/${worseThan}`;
  }
  return screenLimited ? `20/${denominator} or better` : `20/${denominator}`;
}

export function logMarText({logMar, denominator, screenLimited}) {
  const figure = (Math.round(logMar * 100) / 100).toFixed(2).replace('-', '−');
  // Off either end of the chart, the fit has few letters to go on.
  return `logMAR ${figure}${denominator === null || screenLimited ? ', rough' : ''}`;
}

export function lineText(count) {
  if (count === NOT_REACHED) {
    return 'not reached';
  }
  return count === NOT_TESTABLE ? 'not testable' : `${count} of ${LETTERS_PER_LINE}`;
}

/** All eight lines in one run of text. Those left out were not reached. */
export function countsText(lineCorrect) {
  const lineOf = (count, line) =>
    `${count === NOT_TESTABLE ? lineText(count) : count}\u00a0at\u00a020/${DENOMINATORS[line]}`;
  const lines = lineCorrect.flatMap((count, line) => (count === NOT_REACHED ? [] : [lineOf(count, line)]));
  return `${lines.join(', ')}${lineCorrect.includes(NOT_REACHED) ? '; others not reached' : ''}`;
}
