import {ScoreFigure} from '../../kit/ScoreFigure';
import {FULL_SECONDS} from './BlinkRules';
import {BlinkRun} from './BlinkRun';
import {WORDING} from './Wording';

export const blinkCheck = {
  type: 'blink',
  title: WORDING.title,
  fullTitle: WORDING.title,
  blurb: WORDING.blurb,
  limits: WORDING.limits,
  icon: 'eye-outline',
  suits: ['strain', 'longScreenHours'],
  inQuickCheck: true,
  Run: BlinkRun,
  Scores: ({result}) => (
    <ScoreFigure
      testID="result-blink"
      label={WORDING.scoreLabel}
      value={String(result.ratePerMin)}
      remark={WORDING.counted(result)}
    />
  ),
  isResult: ({durationS, blinks, ratePerMin, band}) =>
    [durationS, blinks, ratePerMin].every(Number.isFinite) && band in WORDING.verdicts,
  summarize: ({ratePerMin}) => `${ratePerMin} a minute`,
  judge({band, durationS}) {
    const verdict = WORDING.verdicts[band];
    return {
      ...verdict,
      meaning: [WORDING.meaning, durationS < FULL_SECONDS && WORDING.rough],
      advice: [verdict.advice],
    };
  },
  reportRows: (result) => [[WORDING.scoreLabel, `${result.ratePerMin} (${WORDING.counted(result)})`]],
  trend: {
    domain: [0, 30],
    series: [{label: WORDING.scoreLabel, pointOf: ({ratePerMin}) => ({value: ratePerMin})}],
  },
};
