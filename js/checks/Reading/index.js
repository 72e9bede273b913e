import {ScoreFigure} from '../../kit/ScoreFigure';
import {conditionsText, UNMATCHED_VERDICT} from '../Conditions';
import {readingLevel} from './ReadingRules';
import {ReadingRun} from './ReadingRun';
import {WORDING} from './Wording';

export const readingCheck = {
  type: 'reading',
  title: WORDING.title,
  fullTitle: WORDING.fullTitle,
  blurb: WORDING.blurb,
  limits: WORDING.limits,
  icon: 'book-open-outline',
  suits: ['blur', 'over40'],
  Run: ReadingRun,
  Scores: ({result}) => (
    <ScoreFigure
      testID="result-reading"
      label={WORDING.scoreLabel}
      value={WORDING.size(result.smallestPt)}
      remark={conditionsText(WORDING.conditions, result)}
    />
  ),
  isResult: ({smallestPt}) => smallestPt === null || Number.isInteger(smallestPt),
  summarize: ({smallestPt}) => WORDING.size(smallestPt),
  judge({smallestPt, unmatched}) {
    const found = WORDING.verdicts[readingLevel(smallestPt)];
    const verdict = unmatched && found.tone === 'good' ? UNMATCHED_VERDICT : found;
    return {...verdict, meaning: [WORDING.meaning], advice: [verdict.advice]};
  },
  reportRows: (result) => [
    ['Conditions', conditionsText(WORDING.conditions, result)],
    [WORDING.scoreLabel, WORDING.size(result.smallestPt)],
  ],
};
