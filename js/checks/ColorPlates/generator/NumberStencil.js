import {digitMask, maskCell} from './DigitShapes';
import {PLATE_SIZE} from './DotField';
import {drawWithin, streamFor} from './SeedStreams';

const DIGIT_OFFSET = 64;
const LARGEST_TURN = (7 * Math.PI) / 180;
const LARGEST_SHIFT = 8;

/**
 * Lays all of a plan's choices over the plate in one pose. For each choice, gives an array with 1 for every point
 * that lies on that number.
 */
export function stencilChoices({seed, choices}, points) {
  const random = streamFor(seed, 'pose');
  const turn = drawWithin(random, LARGEST_TURN);
  const heading = drawWithin(random, Math.PI);
  const shift = random() * LARGEST_SHIFT;
  const centreX = PLATE_SIZE / 2 + shift * Math.cos(heading);
  const centreY = PLATE_SIZE / 2 + shift * Math.sin(heading);
  const cos = Math.cos(turn);
  const sin = Math.sin(turn);

  const tens = choices.map((number) => digitMask(Math.floor(number / 10)));
  const units = choices.map((number) => digitMask(number % 10));
  const stencils = choices.map(() => new Uint8Array(points.length));
  for (let index = 0; index < points.length; index++) {
    const dx = points[index].x - centreX;
    const dy = points[index].y - centreY;
    const x = dx * cos + dy * sin;
    const cell = maskCell(x < 0 ? x + DIGIT_OFFSET : x - DIGIT_OFFSET, dy * cos - dx * sin);
    if (cell >= 0) {
      const masks = x < 0 ? tens : units;
      for (let choice = 0; choice < masks.length; choice++) {
        stencils[choice][index] = masks[choice][cell];
      }
    }
  }
  return stencils;
}
