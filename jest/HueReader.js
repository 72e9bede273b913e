import {cross, greatest, max, mean, range, sum} from 'd3-array';
import {digitMask, maskCell} from '../js/checks/ColorPlates/generator/DigitShapes';

// Reads a plate by red against green. Of the generator it knows the digits' shapes, and nothing else.

export const PLATE_SIDE = 330;

const CENTRE = PLATE_SIDE / 2;
const DIGIT_CENTRES = [CENTRE - 64, CENTRE + 64];
const SHIFTS = cross(range(-12, 13, 4), range(-16, 17, 4));
const TURNS = [-0.09, 0, 0.09];

function fit(spots, digit, centreX) {
  const mask = digitMask(digit);
  const near = spots.filter(({x}) => Math.abs(x - centreX) < 70);
  return max(cross(SHIFTS, TURNS), ([[dx, dy], turn]) =>
    sum(near, ({x, y, vote}) => {
      const [across, down] = [x - centreX - dx, y - CENTRE - dy];
      return mask[maskCell(across + turn * down, down - turn * across)] ? vote : 0;
    }),
  );
}

/** `spots` are `{x, y, red, green}` on the plate's dots, and `choices` are two-digit texts. */
export function numberAmong(choices, spots) {
  const redness = ({red, green}) => Math.log(red / green);
  const middle = mean(spots, redness);
  const sideOf = (spot) => Math.sign(redness(spot) - middle);
  // The figure covers less of the plate than the ground does.
  const figureSide = -Math.sign(sum(spots, sideOf));
  const votes = spots.map((spot) => ({...spot, vote: sideOf(spot) * figureSide}));
  return greatest(choices, (choice) => sum([...choice], (digit, place) => fit(votes, digit, DIGIT_CENTRES[place])));
}
