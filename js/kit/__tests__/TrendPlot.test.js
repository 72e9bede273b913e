import {render, screen} from '@testing-library/react-native';
import {TrendPlot} from '../TrendPlot';

const DAY = 86400000;

function draw(points) {
  render(<TrendPlot label="Chart" domain={[0, 30]} series={[{label: 'Rate', points}]} />);
  const pathOf = (id) => screen.getByTestId(id).props.d;
  const line = pathOf('trend-line')
    .slice(1)
    .split('L')
    .map((place) => place.split(' ').map(Number));
  return {line, marks: pathOf('trend-marks').match(/M/g)?.length ?? 0};
}

test('one point is a dot in the middle', () => {
  expect(draw([{time: DAY, value: 15}])).toEqual({line: [[175, 74]], marks: 1});
});

test('equal values are a level line, and a value past the top still fits', () => {
  expect(draw([0, 1].map((day) => ({time: day * DAY, value: 60}))).line).toEqual([
    [58, 10],
    [292, 10],
  ]);
});

test('thousands of points draw few, and keep the one extreme and the one marked point', () => {
  const points = Array.from({length: 5000}, (_, day) => ({time: day * DAY, value: 15 + (day % 3)}));
  points[1234].value = 0;
  points[3000].mark = 'below';
  const {line, marks} = draw(points);
  expect(line.length).toBeLessThan(250);
  expect([line.filter(([, y]) => y === 138).length, marks]).toEqual([1, 1]);
});
