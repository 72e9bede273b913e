import {extent, max} from 'd3-array';
import {scaleLinear} from 'd3-scale';
import {G, Path, Text} from 'react-native-svg';
import {FONT} from '../look/Lettering';
import {COLOR} from '../look/Palette';
import {dayText} from './Dates';
import {Drawing} from './Drawing';
import {seriesPaths} from './PlotRules';
import {BodyText} from './Typography';

const [WIDTH, HEIGHT] = [300, 170];
const AREA = {left: 50, right: 292, top: 10, bottom: 138};
// The first series is drawn last, and smaller, so that equal values show both.
const LOOKS = [
  {dot: 'round', stroke: COLOR.fill, fill: COLOR.fill, legend: 'solid line, dots'},
  {dot: 'square', stroke: COLOR.ink, fill: COLOR.page, dashes: '6 4', legend: 'dashed line, squares'},
];

function Series({points, look: {dot, stroke, fill, dashes}}) {
  const {line, marks} = seriesPaths(points, dot);
  return (
    <G stroke={stroke} strokeWidth={2} strokeLinejoin="round">
      <Path testID="trend-line" d={line} fill="none" strokeDasharray={dashes} />
      <Path testID="trend-marks" d={marks} fill={fill} strokeWidth={1.5} />
    </G>
  );
}

/**
 * `series` are `{label, points}`, each point `{time, value, mark}`, oldest first. `domain` runs from the bottom of
 * the plot to its top. Without `ticks` of `[value, text]`, the top rises to fit the data.
 */
export function TrendPlot({series, domain: [bottom, top], ticks, label, testID}) {
  const all = series.flatMap(({points}) => points);
  const times = extent(all, ({time}) => time);
  const x = scaleLinear(times, [AREA.left + 8, AREA.right]);
  const y = scaleLinear(
    [
      bottom,
      ticks
        ? top
        : Math.max(
            top,
            max(all, ({value}) => value),
          ),
    ],
    [AREA.bottom, AREA.top],
  );
  const levels = ticks ?? y.ticks(4).map((value) => [value, value]);
  const days = [...new Set(times.map(dayText))];
  const dayPlaces =
    days.length === 1
      ? [[(AREA.left + AREA.right) / 2, 'middle']]
      : [
          [AREA.left, 'start'],
          [WIDTH, 'end'],
        ];
  const drawn = series.map((one, index) => ({...one, look: LOOKS[index]})).filter(({points}) => points.length > 0);
  return (
    <>
      <Drawing testID={testID} width={WIDTH} height={HEIGHT} maxWidth={480} label={label}>
        <Path d={levels.map(([value]) => `M${AREA.left} ${y(value)}H${WIDTH}`).join('')} stroke={COLOR.rule} />
        <G fontFamily={FONT.regular} fontSize={13} fill={COLOR.softInk}>
          {levels.map(([value, text]) => (
            <Text key={value} x={AREA.left - 4} y={y(value) + 4} textAnchor="end">
              {text}
            </Text>
          ))}
          {dayPlaces.map(([left, anchor], index) => (
            <Text key={anchor} x={left} y={HEIGHT - 6} textAnchor={anchor}>
              {days[index]}
            </Text>
          ))}
        </G>
        {[...drawn].reverse().map(({label: name, points, look}) => (
          <Series
            key={name}
            look={look}
            points={points.map(({time, value, mark}) => ({x: x(time), y: y(value), mark}))}
          />
        ))}
      </Drawing>
      <BodyText size="small" soft>
        {drawn.map(({label: name, look}) => (series.length > 1 ? `${name}: ${look.legend}.` : name)).join(' ')}
      </BodyText>
    </>
  );
}
