import {greatest, least, max, range, rollup, sum} from 'd3-array';
import {atMost, percent, shareOf} from '../Findings';

const CHANCE = 0.25;

const plansFor = (planPlates, seeds) => seeds.flatMap((seed) => planPlates(seed));

const distanceToRest = (choices) => (number) => sum(choices, (other) => Math.abs(other - number));

/** Tries to find the answer from the four buttons alone. `planPlates` is the app's, or a biased copy. */
export function choiceFindings(planPlates, tests) {
  const studied = plansFor(planPlates, range(tests));
  const timesRight = rollup(
    studied,
    (plans) => plans.length,
    ({answer}) => answer,
  );
  const strategies = [
    ...range(4).map((place) => (choices) => choices[place]),
    (choices) => least(choices, distanceToRest(choices)),
    (choices) => greatest(choices, distanceToRest(choices)),
    (choices) => greatest(choices, (number) => timesRight.get(number) ?? 0),
  ];
  const plans = plansFor(planPlates, range(tests, 2 * tests));
  const best = max(strategies, (pick) => shareOf(plans, ({choices, answer}) => pick(choices) === answer));
  const standardError = Math.sqrt((CHANCE * (1 - CHANCE)) / plans.length);
  return [atMost('Right by the choices alone, best strategy', best, CHANCE + 4 * standardError, percent)];
}
