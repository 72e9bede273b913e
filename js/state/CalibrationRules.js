export const CARD_MM = {long: 85.6, short: 54};
export const FINE_STEP = 1.0025;

const CARD_POINTS = {least: 150, most: 1100};
// Android's own line between phones and tablets.
const PHONE_BELOW_POINTS = 600;
const PHONE_WIDTH_MM = {least: 45, most: 100};
const LARGE_SCREEN_POINTS_PER_MM = {least: 2.5, most: 9};
const TYPICAL_POINTS_PER_MM = {phone: 6.1, large: 4.5};

const isWithin = (value, {least, most}) => value >= least && value <= most;

/** What a calibration remembers of a display. Turning the phone changes none of it. */
export const screenOf = ({width, height, pixelRatio}) => ({
  shortSide: Math.min(width, height),
  longSide: Math.max(width, height),
  pixelRatio,
});

const isPhone = (display) => screenOf(display).shortSide < PHONE_BELOW_POINTS;

const pixelsPerPoint = (display) => display.pixelRatio * display.zoom;

export const pxPerMmOf = (cardPoints, display) => (cardPoints * pixelsPerPoint(display)) / CARD_MM.long;

/** What a test needs to draw at true size. `pxPerMm` is in physical pixels. */
export const rulerOf = (pxPerMm, display) => ({pxPerMm, pointsPerMm: pxPerMm / pixelsPerPoint(display)});

export const clampCard = (points) => Math.min(Math.max(points, CARD_POINTS.least), CARD_POINTS.most);

/** Why the calibration cannot be used on this display: 'missing', 'ratio' or 'size'. Null if it can. */
export function calibrationFault(calibration, display) {
  if (!calibration) {
    return 'missing';
  }
  const [then, now] = [calibration.screen, screenOf(display)];
  if (Math.abs(then.pixelRatio - now.pixelRatio) > 0.001) {
    return 'ratio';
  }
  return Math.abs(then.shortSide - now.shortSide) > 1 || Math.abs(then.longSide - now.longSide) > 1 ? 'size' : null;
}

export function startingCard(calibration, display) {
  const pointsPerMm = calibrationFault(calibration, display)
    ? TYPICAL_POINTS_PER_MM[isPhone(display) ? 'phone' : 'large']
    : rulerOf(calibration.pxPerMm, display).pointsPerMm;
  return pointsPerMm * CARD_MM.long;
}

export const screenWidthMm = (pxPerMm, display) => (screenOf(display).shortSide * display.pixelRatio) / pxPerMm;

export function isPlausible(pxPerMm, display) {
  return isPhone(display)
    ? isWithin(screenWidthMm(pxPerMm, display), PHONE_WIDTH_MM)
    : isWithin(pxPerMm / display.pixelRatio, LARGE_SCREEN_POINTS_PER_MM);
}
