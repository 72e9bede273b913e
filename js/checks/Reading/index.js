import {ScoreFigure} from '../../kit/ScoreFigure';
import {correctionText} from '../CorrectionChoice';
import {readingLevel} from './ReadingRules';
import {ReadingRun} from './ReadingRun';
import {WORDING} from './Wording';

const conditionsText = (corrected) => `${WORDING.conditions}, ${correctionText(corrected)}`;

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
      remark={conditionsText(result.corrected)}
    />
  ),
  isResult: ({smallestPt}) => smallestPt === null || Number.isInteger(smallestPt),
  summarize: ({smallestPt}) => WORDING.size(smallestPt),
  judge({smallestPt}) {
    const verdict = WORDING.verdicts[readingLevel(smallestPt)];
    return {...verdict, meaning: [WORDING.meaning], advice: [verdict.advice]};
  },
  reportRows: ({corrected, smallestPt}) => [
    ['Conditions', conditionsText(corrected)],
    [WORDING.scoreLabel, WORDING.size(smallestPt)],
  ],
};
