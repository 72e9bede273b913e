import {drawPlate, planPlates} from '../../js/checks/ColorPlates/generator';
import {stencilChoices} from '../../js/checks/ColorPlates/generator/NumberStencil';
import {choiceFindings} from '../color/ChoiceStudy';
import {colorFindings} from '../color/ColorStudy';
import {readDots} from '../color/PlateSurvey';
import {missesIn} from '../Findings';

const scaled = (color, gains) =>
  `#${gains
    .map((gain, at) =>
      Math.round(gain * parseInt(color.substr(1 + 2 * at, 2), 16))
        .toString(16)
        .padStart(2, '0'),
    )
    .join('')}`;

/** The targets missed once the dots on each number have their 8-bit channels, or their size, scaled. */
function missesWithLeak({gains = [1, 1, 1], size = 1}) {
  const leakyPlate = (plan) => {
    const drawing = drawPlate(plan);
    const dots = readDots(drawing);
    const [onNumber] = stencilChoices({seed: plan.seed, choices: [plan.answer]}, dots);
    const paths = new Map();
    dots.forEach(({x, y, radius, layer}, dot) => {
      const color = onNumber[dot] ? scaled(drawing[layer].color, gains) : drawing[layer].color;
      const r = onNumber[dot] ? radius * size : radius;
      paths.set(
        color,
        `${paths.get(color) ?? ''}M${x - r} ${y}a${r} ${r} 0 1 0 ${2 * r} 0a${r} ${r} 0 1 0 ${-2 * r} 0z`,
      );
    });
    return [...paths].map(([color, path]) => ({color, path}));
  };
  return missesIn(colorFindings(leakyPlate, 4));
}

test('the plates meet every target', () => {
  expect(missesIn(colorFindings(drawPlate, 100))).toEqual([]);
});

test.each([
  ['lightness', {gains: [0.85, 0.85, 0.85]}],
  ['blue/yellow', {gains: [1, 1, 0.8]}],
  ['dot size', {size: 0.6}],
])('a leak in %s lets dichromats pass, and is caught', (_, leak) => {
  expect(missesWithLeak(leak)).toEqual(
    expect.arrayContaining(['Flagged: Protanope (Brettel), sRGB', 'Flagged: Deuteranope (Machado), sRGB']),
  );
});

test('a lightness leak of about 10%, too faint to see, is caught too', () => {
  expect(missesWithLeak({gains: [0.95, 0.95, 0.95]})).toContain('Right with no threshold: lightness only');
});

test('plates that show normal eyes nothing are caught', () => {
  const grey = (plan) => drawPlate(plan).map(({path}) => ({color: '#999999', path}));
  expect(missesIn(colorFindings(grey, 4))).toEqual(
    expect.arrayContaining([
      'Flagged: Normal, sRGB',
      'Lowest d′ on any plate, normal vision',
      'Controls read, worst-placed observer',
    ]),
  );
});

test('the choices do not hint at the answer', () => {
  expect(missesIn(choiceFindings(planPlates, 200))).toEqual([]);
});

test('an answer that favours one button is caught', () => {
  const biased = (seed) => planPlates(seed).map((plan) => (plan.control ? {...plan, answer: plan.choices[1]} : plan));
  expect(missesIn(choiceFindings(biased, 200))).toHaveLength(1);
});
