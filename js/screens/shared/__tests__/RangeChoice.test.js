import dayjs from 'dayjs';
import {rangeStart} from '../RangeChoice';

test('"30 days" is today and the 29 local days before', () => {
  expect(rangeStart('30', dayjs('2027-03-30T23:30'))).toBe(new Date(2027, 2, 1).toISOString());
});
