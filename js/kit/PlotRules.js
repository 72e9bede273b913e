import {greatest, group, least} from 'd3-array';

const FEW_POINTS = 60;

const MARK_SHAPES = {
  below: 'm-6 -4h12l-6 10Z',
  above: 'm-6 4h12l-6 -10Z',
  round: 'm-4 0a4 4 0 0 0 8 0a4 4 0 0 0 -8 0Z',
  square: 'm-5 -5h10v10h-10Z',
};

const placeOf = ({x, y}) => `${x.toFixed(1)} ${y.toFixed(1)}`;

/** Keeps the highest and lowest point of each two-point column, so thousands draw fast and no extreme is lost. */
function thinned(points) {
  if (points.length <= FEW_POINTS) {
    return points;
  }
  return [...group(points, ({x}) => Math.floor(x / 2)).values()].flatMap((column) =>
    [...new Set([least(column, ({y}) => y), greatest(column, ({y}) => y)])].sort((a, b) => a.x - b.x),
  );
}

/** Path data for one series. `points` are `{x, y, mark}` from left to right; a marked point always gets its mark. */
export function seriesPaths(points, dotShape) {
  const dotted = points.length <= FEW_POINTS ? points : points.filter(({mark}) => mark);
  const marks = dotted.map(({x, y, mark}) => `M${Math.round(x)} ${Math.round(y)}${MARK_SHAPES[mark ?? dotShape]}`);
  return {line: `M${thinned(points).map(placeOf).join('L')}`, marks: [...new Set(marks)].join('')};
}
