const STROKE_RADIUS = 14.5;
const HALF_WIDTH = 62;
const HALF_HEIGHT = 88;
const PEN_STEP = 3;

function penPositions(length, pointAt) {
  const steps = Math.ceil(length / PEN_STEP);
  return Array.from({length: steps + 1}, (_, step) => pointAt(step / steps));
}

const line = (x0, y0, x1, y1) =>
  penPositions(Math.hypot(x1 - x0, y1 - y0), (t) => ({x: x0 + t * (x1 - x0), y: y0 + t * (y1 - y0)}));

// Part of an ellipse. Degrees run clockwise from three o'clock.
function arc(x, y, radiusX, radiusY, fromDegrees, toDegrees) {
  const from = (fromDegrees * Math.PI) / 180;
  const sweep = (toDegrees * Math.PI) / 180 - from;
  return penPositions(Math.abs(sweep) * Math.max(radiusX, radiusY), (t) => ({
    x: x + radiusX * Math.cos(from + t * sweep),
    y: y + radiusY * Math.sin(from + t * sweep),
  }));
}

const six = () => [arc(0, 31, 39, 41, 0, 360), arc(25, 28, 64, 100, 180, 270)];

const upsideDown = (strokes) => strokes.map((stroke) => stroke.map(({x, y}) => ({x: -x, y: -y})));

// The path of a round pen, in points from the digit's centre, y down. The forms are open (a flat-topped 3, a 6 and
// a 9 with no hook), so that a few dots across a gap cannot close them into an 8.
const STROKES = {
  2: () => [arc(0, -35, 37, 37, 195, 400), line(28.3, -11.2, -38, 72), line(-38, 72, 39, 72)],
  3: () => [line(-34, -72, 34, -72), line(34, -72, -7, -13), arc(-4, 29.5, 43, 42.5, 266, 505)],
  4: () => [line(20, -72, -45, 32), line(-45, 32, 45, 32), line(25, -72, 25, 72)],
  5: () => [line(34, -72, -26, -72), line(-26, -72, -32, -8), arc(-5, 27, 44, 45, 232, 500)],
  6: six,
  7: () => [line(-39, -72, 39, -72), line(39, -72, -14, 72)],
  8: () => [arc(0, -39, 34, 33, 0, 360), arc(0, 33, 39, 39, 0, 360)],
  9: () => upsideDown(six()),
};

export const DIGITS = Object.keys(STROKES).map(Number);

function paintMask(digit) {
  const mask = new Uint8Array(4 * HALF_WIDTH * HALF_HEIGHT);
  const reach = Math.floor(STROKE_RADIUS);
  STROKES[digit]()
    .flat()
    .forEach((pen) => {
      for (let row = -reach; row <= reach; row++) {
        const centre = (Math.round(pen.y) + row + HALF_HEIGHT) * 2 * HALF_WIDTH + pen.x + HALF_WIDTH;
        const half = Math.sqrt(STROKE_RADIUS * STROKE_RADIUS - row * row);
        mask.fill(1, Math.round(centre - half), Math.round(centre + half));
      }
    });
  return mask;
}

const masks = {};

/** A digit as one cell a square point, 1 where inked. Painted on first use, so that start-up pays nothing. */
export function digitMask(digit) {
  masks[digit] ??= paintMask(digit);
  return masks[digit];
}

/** The mask cell at a point measured from the digit's centre, or -1 outside the mask. */
export function maskCell(x, y) {
  const inside = x >= -HALF_WIDTH && x < HALF_WIDTH && y >= -HALF_HEIGHT && y < HALF_HEIGHT;
  return inside ? Math.floor(y + HALF_HEIGHT) * 2 * HALF_WIDTH + Math.floor(x + HALF_WIDTH) : -1;
}
