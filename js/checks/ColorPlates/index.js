import {isCount, isListOf} from '../ShapeRules';
import {PLATE_COUNT} from './ColorRules';
import {ColorRun} from './ColorRun';
import {ColorDetail, ColorScores} from './ColorScores';
import {WORDING} from './Wording';

const isPlateNumber = (number) => isCount(number, 99);

export const colorCheck = {
  type: 'color',
  title: WORDING.title,
  fullTitle: WORDING.fullTitle,
  blurb: WORDING.blurb,
  limits: WORDING.limits,
  icon: 'palette-outline',
  suits: ['colour', 'child'],
  inQuickCheck: true,
  Run: ColorRun,
  Scores: ColorScores,
  Detail: ColorDetail,
  isResult: ({correct, redGreenMisses, band, seed, answers, given}) =>
    isCount(correct, PLATE_COUNT) &&
    isCount(redGreenMisses, PLATE_COUNT) &&
    band in WORDING.verdicts &&
    Number.isInteger(seed) &&
    isListOf(answers, isPlateNumber, PLATE_COUNT) &&
    isListOf(given, (number) => number === null || isPlateNumber(number), PLATE_COUNT),
  summarize: ({correct, controlMissed}) =>
    `${WORDING.score(correct)} plates${controlMissed ? ', may be unreliable' : ''}`,
  judge({band, controlMissed}) {
    const verdict = WORDING.verdicts[band];
    return {
      tone: controlMissed ? 'caution' : verdict.tone,
      band: verdict.band,
      meaning: [verdict.meaning],
      advice: controlMissed ? [WORDING.controlMissed, band !== 'pass' && verdict.advice] : [verdict.advice],
    };
  },
  reportRows: ({correct, redGreenMisses, controlMissed}) => [
    [WORDING.scoreLabel, `${WORDING.score(correct)}. ${WORDING.misses(redGreenMisses)}`],
    ['Control plate', controlMissed ? 'Missed: this run may be unreliable' : 'Read'],
  ],
  trend: {
    domain: [0, PLATE_COUNT],
    series: [{label: WORDING.scoreLabel, pointOf: ({correct}) => ({value: correct})}],
  },
};
