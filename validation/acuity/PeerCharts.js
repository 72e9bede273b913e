import {greatestIndex, range} from 'd3-array';

const LINE_STEP = 0.1;
const LINE_LETTERS = 5;

/** An ETDRS chart from 1.1 to −0.3 logMAR, read until a line has at most one letter right. Each letter earns 0.02. */
export function readEtdrs(read) {
  const top = 1.1;
  let right = 0;
  let letters = 0;
  let rightOnLine = LINE_LETTERS;
  for (let line = 0; line < 15 && rightOnLine > 1; line++) {
    rightOnLine = range(LINE_LETTERS).filter(() => read('C', top - line * LINE_STEP) === 'C').length;
    right += rightOnLine;
    letters += LINE_LETTERS;
  }
  return {logMar: top + LINE_STEP / 2 - (right * LINE_STEP) / LINE_LETTERS, letters};
}

const TRIALS = 18;
const SIZES = range(81).map((step) => -0.3 + step * 0.02);
// The chance of a right letter by how many steps it is above threshold: a logistic curve with guesses and slips.
const CHANCES = range(-SIZES.length, SIZES.length).map((steps) => 0.1 + 0.88 / (1 + Math.exp(-0.4 * steps)));

/** Like FrACT: 18 single letters, each at the likeliest threshold so far. */
export function readAdaptive(read) {
  // A gentle pull to the middle, so that the first answers do not send the size to either end.
  const likelihoods = SIZES.map((size) => Math.exp(-2 * (size - 0.5) ** 2));
  for (let trial = 0; trial < TRIALS; trial++) {
    const shown = greatestIndex(likelihoods);
    const right = read('C', SIZES[shown]) === 'C';
    for (let threshold = 0; threshold < SIZES.length; threshold++) {
      const chance = CHANCES[SIZES.length + shown - threshold];
      likelihoods[threshold] *= right ? chance : 1 - chance;
    }
  }
  return {logMar: SIZES[greatestIndex(likelihoods)], letters: TRIALS};
}
