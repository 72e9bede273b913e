import {ascending, range, shuffler} from 'd3-array';
import {PLATE_COUNT} from '../ColorRules';
import {DIGITS} from './DigitShapes';
import {drawFrom, drawSeed, streamFor} from './SeedStreams';

const CHOICE_COUNT = 4;

// Digits that a few stray dots can turn into one another.
const LOOK_ALIKES = ['27', '35', '38', '39', '56', '58', '59', '68', '69', '89'];

const lookAlike = (a, b) => LOOK_ALIKES.includes(a < b ? `${a}${b}` : `${b}${a}`);

const isReversal = (a, b) => a.tens === b.units && a.units === b.tens;

const confusable = (a, b) => isReversal(a, b) || (lookAlike(a.tens, b.tens) && lookAlike(a.units, b.units));

function drawChoices(random) {
  const shuffle = shuffler(random);
  let numbers;
  do {
    const [tens, units] = [shuffle([...DIGITS]), shuffle([...DIGITS])];
    numbers = range(CHOICE_COUNT).map((place) => ({tens: tens[place], units: units[place]}));
  } while (hasConfusablePair(numbers));
  return numbers.map(({tens, units}) => 10 * tens + units).sort(ascending);
}

// Each number also meets itself, which rules out doubles such as 33.
const hasConfusablePair = (numbers) => numbers.some((a) => numbers.some((b) => confusable(a, b)));

/** One test's plates, the control first. The answer is drawn after the choices, so they cannot hint at it. */
export function planPlates(seed) {
  const random = streamFor(seed, 'plans');
  return range(PLATE_COUNT).map((plate) => {
    const choices = drawChoices(random);
    return {seed: drawSeed(random), control: plate === 0, choices, answer: drawFrom(random, choices)};
  });
}
