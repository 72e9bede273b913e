import {min, range, sum} from 'd3-array';
import {DOT_GAP, FIELD_RADIUS, packDots, PLATE_SIZE} from '../DotField';
import {streamFor} from '../SeedStreams';

const FIELDS = range(6).map((seed) => packDots(streamFor(seed, 'dots')));
const CENTRE = PLATE_SIZE / 2;
const {hypot} = Math;

const distanceToDots = (dots, x, y) => min(dots, (dot) => hypot(dot.x - x, dot.y - y) - dot.radius);

test('about 1,150 dots cover at least 70% of the disc', () => {
  FIELDS.forEach((dots) => {
    expect(Math.abs(dots.length - 1150)).toBeLessThan(70);
    expect(sum(dots, ({radius}) => radius ** 2) / FIELD_RADIUS ** 2).toBeGreaterThan(0.7);
  });
});

test('dots stay on the disc and keep their gap', () => {
  FIELDS.forEach((dots) => {
    const room = min(dots, ({x, y, radius}) => FIELD_RADIUS - radius - hypot(x - CENTRE, y - CENTRE));
    const gap = min(dots, ({x, y, radius}, index) => distanceToDots(dots.slice(0, index), x, y) - radius);
    expect(room).toBeGreaterThan(-0.01);
    expect(gap).toBeGreaterThan(DOT_GAP - 0.02);
  });
});

test('no bare patch is left where the packing closes in the middle', () => {
  const places = range(CENTRE - 30, CENTRE + 30, 2);
  FIELDS.forEach((dots) => {
    const distances = places.flatMap((x) => places.map((y) => distanceToDots(dots, x, y)));
    expect(Math.max(...distances)).toBeLessThan(5);
  });
});
