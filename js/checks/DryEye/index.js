import {ScoreFigure} from '../../kit/ScoreFigure';
import {isCount, isListOf} from '../ShapeRules';
import {HIGHEST_ANSWER, ITEM_COUNT} from './DryEyeRules';
import {DryEyeRun} from './DryEyeRun';
import {WORDING} from './Wording';

export const dryEyeCheck = {
  type: 'osdi',
  title: WORDING.title,
  fullTitle: WORDING.fullTitle,
  blurb: WORDING.blurb,
  limits: WORDING.limits,
  icon: 'water-outline',
  suits: ['dryness', 'contacts'],
  Run: DryEyeRun,
  Scores: ({result}) => <ScoreFigure testID="result-osdi" label={WORDING.scoreLabel} value={result.score.toFixed(1)} />,
  isResult: ({answers, score, band}) =>
    isListOf(answers, (answer) => answer === null || isCount(answer, HIGHEST_ANSWER), ITEM_COUNT) &&
    Number.isFinite(score) &&
    band in WORDING.verdicts,
  summarize: ({score}) => `Score ${score.toFixed(1)}`,
  judge({band}) {
    const verdict = WORDING.verdicts[band];
    return {...verdict, meaning: [WORDING.meaning], advice: [verdict.advice]};
  },
  reportRows: ({answers, score}) => [
    [WORDING.scoreLabel, score.toFixed(1)],
    ['Items 1–12 (0 never, 4 always)', answers.map((answer) => answer ?? 'n/a').join(', ')],
  ],
};
