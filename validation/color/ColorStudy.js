import {max, maxIndex, mean, median, min, minIndex, range} from 'd3-array';
import {randomLcg} from 'd3-random';
import {scorePlates} from '../../js/checks/ColorPlates/ColorRules';
import {planPlates} from '../../js/checks/ColorPlates/generator';
import {atLeast, atMost, percent, reported, shareOf} from '../Findings';
import {nameOf, OBSERVERS} from './ColorObservers';
import {plateReader} from './PlateReader';
import {surveyPlate} from './PlateSurvey';

// A number is seen once its dots stand one d′ from the rest.
const VISIBLE = 1;
// Each test is answered this often with fresh guesses, so that luck does not decide a target.
const GUESS_ROUNDS = 10;
// Right more often than this, a guesser would pass over 0.5% of tests.
const HIGHEST_SAFE_SHARE = 0.315;

const twoPlaces = (value) => value.toFixed(2);

/** Shows the same tests to every observer, and keeps each one's d′ for every choice of every plate. */
function showPlates(draw, tests) {
  const readers = OBSERVERS.map(plateReader);
  const sittings = OBSERVERS.map((observer) => ({...observer, tests: []}));
  for (const seed of range(tests)) {
    const plans = planPlates(seed);
    const surveys = plans.map((plan) => surveyPlate(plan, draw(plan)));
    readers.forEach((read, at) =>
      sittings[at].tests.push(plans.map((plan, plate) => ({plan, strengths: read(surveys[plate])}))),
    );
  }
  return sittings;
}

const strongest = ({plan, strengths}) => plan.choices[maxIndex(strengths)];

const faintest = ({plan, strengths}) => plan.choices[minIndex(strengths)];

const isVisible = ({strengths}) => max(strengths) >= VISIBLE;

const seeOrGuess = (random) => (plate) =>
  isVisible(plate) ? strongest(plate) : plate.plan.choices[Math.floor(random() * plate.plan.choices.length)];

const flaggedShare = ({tests}, answer) =>
  shareOf(tests, (plates) => {
    const answers = plates.map(({plan}) => plan.answer);
    return scorePlates(answers, plates.map(answer)).band === 'possible_deficiency';
  });

const redGreenPlates = ({tests}) => tests.flatMap((plates) => plates.slice(1));

const rightShare = (sitting, answer) =>
  shareOf(redGreenPlates(sitting), (plate) => answer(plate) === plate.plan.answer);

const answerStrengths = (sitting) =>
  redGreenPlates(sitting).map(({plan, strengths}) => strengths[plan.choices.indexOf(plan.answer)]);

const readsControl = ([control]) => isVisible(control) && strongest(control) === control.plan.answer;

/** `draw` is the app's drawPlate, or a leaky copy to show that it is caught. */
export function colorFindings(draw, tests) {
  const sittings = showPlates(draw, tests);
  const guesser = seeOrGuess(randomLcg(0.6));
  const flagged = (sitting) => mean(range(GUESS_ROUNDS), () => flaggedShare(sitting, guesser));
  const bestOf = (kind, measure) => max(sittings.filter(kind), measure);
  const isDichromat = ({dichromat}) => dichromat;
  const seesLightnessOnly = ({note}) => note === 'lightness only';
  const isAnomalous = ({eye, screen}) => eye.endsWith('0.6') && screen === 'sRGB';
  const forcedShare = (kind, answer) => bestOf(kind, (sitting) => rightShare(sitting, answer));
  const dichromatStrength = bestOf(isDichromat, (sitting) => median(answerStrengths(sitting)));
  const controlsRead = min(sittings, (sitting) => shareOf(sitting.tests, readsControl));
  return [
    ...sittings.map((sitting) => sitting.judge(`Flagged: ${nameOf(sitting)}`, flagged(sitting))),
    atMost('Median d′, best-placed dichromat', dichromatStrength, 0.45, twoPlaces),
    atLeast('Lowest d′ on any plate, normal vision', min(answerStrengths(sittings[0])), 3, twoPlaces),
    atLeast('Controls read, worst-placed observer', controlsRead, 1, percent),
    atMost(
      'Right with no threshold: best-placed dichromat',
      forcedShare(isDichromat, strongest),
      HIGHEST_SAFE_SHARE,
      percent,
    ),
    atMost(
      'Right with no threshold: lightness only',
      forcedShare(seesLightnessOnly, strongest),
      HIGHEST_SAFE_SHARE,
      percent,
    ),
    reported('Right with no threshold: dichromat taking the faintest', percent(forcedShare(isDichromat, faintest))),
    reported('Right with no threshold: severity 0.6', percent(forcedShare(isAnomalous, strongest))),
  ];
}
