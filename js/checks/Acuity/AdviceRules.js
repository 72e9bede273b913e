import {scoreEye} from './AcuityRules';
import {fitLogMar} from './FitRules';

const WORST_USUAL_LINE = 30;
const POOR_LINE = 70;
const NOTABLE_GAP = 0.2;

// Gaps are taken between the two-decimal figures that people see, so the advice never contradicts them.
const hundredths = (logMar) => Math.round(logMar * 100);
const isNotablyWorse = (logMar, other) => hundredths(logMar) - hundredths(other) >= hundredths(NOTABLE_GAP);

export const measureEye = ({eye, lineCorrect}) => ({eye, ...scoreEye(lineCorrect), logMar: fitLogMar(lineCorrect)});

const isWorseThan = (line, {denominator, screenLimited}) =>
  denominator === null || (denominator > line && !screenLimited);

/** The same eye's record in the last comparable run. `earlier` holds results, newest first. */
export function baselineFor(eye, corrected, earlier) {
  const isComparable = (entry) => entry.eye === eye && !scoreEye(entry.lineCorrect).screenLimited;
  return earlier
    .find((run) => run.corrected === corrected && !run.unmatched && run.eyes.some(isComparable))
    ?.eyes.find(isComparable);
}

export function assessAcuity({corrected, eyes}, earlier) {
  const measured = eyes.map(measureEye);
  const [first, second] = measured;
  // Two eyes that both ran out of lines differ only in what the fit assumes.
  const comparable = second !== undefined && !(first.screenLimited && second.screenLimited);
  return {
    poor: measured.some((eye) => isWorseThan(POOR_LINE, eye)),
    reduced: measured.some((eye) => isWorseThan(WORST_USUAL_LINE, eye)),
    unequal: comparable && (isNotablyWorse(first.logMar, second.logMar) || isNotablyWorse(second.logMar, first.logMar)),
    screenLimited: measured.some((eye) => eye.screenLimited),
    undecided: measured.some((eye) => eye.screenLimited && eye.denominator > WORST_USUAL_LINE),
    oneEyeOnly: second === undefined,
    worsened: measured
      .filter(({eye, logMar, screenLimited}) => {
        const baseline = baselineFor(eye, corrected, earlier);
        return baseline && !screenLimited && isNotablyWorse(logMar, fitLogMar(baseline.lineCorrect));
      })
      .map(({eye}) => eye),
  };
}
