import {conditionsText} from '../Conditions';
import {entryFor, EYE_NAME, EYES} from '../EyeNames';
import {isCount, isEyeList, isListOf} from '../ShapeRules';
import {DENOMINATORS, LETTERS_PER_LINE, logMarOf, NOT_REACHED, NOT_TESTABLE, scoreEye, wasRead} from './AcuityRules';
import {AcuityRun} from './AcuityRun';
import {AcuityDetail, AcuityScores} from './AcuityScores';
import {baselineFor, measureEye} from './AdviceRules';
import {judgeAcuity} from './Verdict';
import {countsText, logMarText, scoreText, WORDING} from './Wording';

const ONE_LINE = 0.1;

const isLineRecord = (count) => count === NOT_REACHED || count === NOT_TESTABLE || isCount(count, LETTERS_PER_LINE);

function trendPoint(entry) {
  const {denominator, worseThan, screenLimited} = scoreEye(entry.lineCorrect);
  return denominator === null
    ? {value: logMarOf(worseThan) + ONE_LINE, mark: 'below'}
    : {value: logMarOf(denominator), mark: screenLimited ? 'above' : undefined};
}

function eyeRows({eyes}, eye) {
  const entry = entryFor(eye, eyes);
  if (!entry) {
    return [[EYE_NAME[eye], WORDING.notTested]];
  }
  const score = measureEye(entry);
  return [
    [EYE_NAME[eye], `${scoreText(score)} (fitted ${logMarText(score)})`],
    [WORDING.counts, countsText(entry.lineCorrect)],
  ];
}

export const acuityCheck = {
  type: 'acuity',
  title: WORDING.title,
  fullTitle: WORDING.fullTitle,
  blurb: WORDING.blurb,
  limits: WORDING.limits,
  icon: 'format-size',
  suits: ['blur', 'child'],
  inQuickCheck: true,
  Run: AcuityRun,
  Scores: AcuityScores,
  Detail: AcuityDetail,
  isResult: ({corrected, eyes}) =>
    typeof corrected === 'boolean' &&
    isEyeList(
      eyes,
      ({lineCorrect}) => isListOf(lineCorrect, isLineRecord, DENOMINATORS.length) && lineCorrect.some(wasRead),
    ),
  summarize: ({eyes}) =>
    `${eyes.map(({eye, lineCorrect}) => `${WORDING.scale[eye]} ${scoreText(scoreEye(lineCorrect)).toLowerCase()}`).join(', ')} at ${WORDING.distance}`,
  judge: judgeAcuity,
  hasBaseline: ({corrected, eyes}, earlier) => eyes.every(({eye}) => baselineFor(eye, corrected, earlier)),
  reportRows: (result) => [
    ['Conditions', conditionsText(WORDING.conditions, result)],
    ...EYES.flatMap((eye) => eyeRows(result, eye)),
  ],
  trend: {
    domain: [logMarOf(200) + ONE_LINE, 0],
    ticks: [200, 100, 50, 30, 20].map((denominator) => [logMarOf(denominator), `20/${denominator}`]),
    note: `${WORDING.conditions}. ${WORDING.trendNote}`,
    series: EYES.map((eye) => ({
      label: EYE_NAME[eye],
      pointOf({eyes}) {
        const entry = entryFor(eye, eyes);
        return entry && trendPoint(entry);
      },
    })),
  },
};
