import tips from '../../../json/CareTips.json';
import {BREAK_INTERVALS, breakTimes, tipFor} from '../CareRules';

test.each(BREAK_INTERVALS)('reminders every %s minutes keep between 08:00 and 22:00', (interval) => {
  const times = breakTimes(interval);
  expect(times[0]).toBe(8 * 60 + interval);
  expect(times.at(-1)).toBeLessThanOrEqual(22 * 60);
  expect(times.at(-1) + interval).toBeGreaterThan(22 * 60);
});

test('a month brings every tip that suits the person, and none meant for others', () => {
  const month = Array.from({length: 30}, (_, day) => tipFor(tips, ['contacts'], new Date(2027, 0, day + 1)));
  expect(new Set(month)).toEqual(new Set(tips.filter(({suits}) => suits.length === 0 || suits.includes('contacts'))));
});
