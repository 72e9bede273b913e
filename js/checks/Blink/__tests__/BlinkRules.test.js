import {addSample, scoreBlinks, stageAt, startCount} from '../BlinkRules';

const both = (openness) => ({left: openness, right: openness});

function feed(samples, gapMs = 50) {
  return samples.reduce((count, eyes, index) => addSample(count, (index + 1) * gapMs, eyes), startCount(0, 60));
}

test.each([
  [[0.9, 0.29, 0.61], 1],
  [[0.9, 0.3, 0.9], 0],
  [[0.9, 0.1, 0.6], 0],
  [[0.1, 0.5, 0.1, 0.5, 0.9, 0.5, 0.9], 1],
  [[0.1, 0.9, 0.1, 0.9], 2],
])('openness %j is %s blinks', (levels, blinks) => {
  expect(feed(levels.map(both)).blinks).toBe(blinks);
});

test('a wink is no blink, nor is a closure that ends out of view', () => {
  expect(feed([{left: 0, right: 0.9}, both(0.9)]).blinks).toBe(0);
  expect(feed([both(0.1), null, both(0.9)]).blinks).toBe(0);
});

test.each([
  ['no face', null],
  ['an unknown eye', {left: 0.9, right: undefined}],
  ['an impossible probability', both(-1)],
])('%s for 3,000 ms is valid, and for 3,001 void', (_, eyes) => {
  const count = feed(Array(20).fill(eyes));
  expect([stageAt(count, 3050), stageAt(count, 3051)]).toEqual(['counting', 'faceLost']);
});

test('absences add up, and a stalled camera is one', () => {
  const count = feed([...Array(40).fill(null), both(0.9)]);
  expect([stageAt(count, 3050), stageAt(count, 3051)]).toEqual(['counting', 'faceLost']);
});

test('a camera too slow to catch every blink voids the run instead of reading low', () => {
  expect(stageAt(feed(Array(60).fill(both(0.9)), 110), 6600)).toBe('tooSlow');
  expect(stageAt(feed(Array(1000).fill(both(0.9)), 66), 66000)).toBe('done');
});

test.each([
  [9, 60, 9, 'low'],
  [10, 60, 10, 'normal'],
  [25, 60, 25, 'normal'],
  [26, 60, 26, 'high'],
  [3, 20, 9, 'low'],
  [9, 20, 27, 'high'],
])('%s blinks in %s s is %s, %s', (blinks, seconds, ratePerMin, band) => {
  expect(scoreBlinks(blinks, seconds)).toMatchObject({ratePerMin, band});
});
