import { enterZone, ZONES } from '../../test/zones';
import {
  daysOfMonth,
  isRealDate,
  lengthOf,
  monthsOf,
  shiftDate,
  shiftMonth,
  weekdayOf,
} from './dates';
import { dayAtPoint } from './monthGrid';

test.each(ZONES)('every day of a leap year and the year before follows the last, in %s', (zone) => {
  enterZone(zone);
  const range = { start: '2027-01-01', end: '2028-12-31' };
  const days = monthsOf(range).flatMap(daysOfMonth);
  expect([days.length, lengthOf(range)]).toEqual([731, 731]);
  days.forEach(({ date, weekday }, index) => {
    const utc = new Date(Date.UTC(2027, 0, 1 + index));
    expect([date, weekday]).toEqual([utc.toISOString().slice(0, 10), utc.getUTCDay()]);
    expect([shiftDate(range.start, index), weekdayOf(date)]).toEqual([date, weekday]);
  });
});

test('only real dates in the strict form are dates', () => {
  expect(['2028-02-29', '2000-02-29', '2026-12-31'].every(isRealDate)).toBe(true);
  expect(
    ['2027-02-29', '2026-04-31', '2026-13-01', '2026-01-00', '2026-1-1', ' 2026-01-01', 5].filter(
      isRealDate,
    ),
  ).toEqual([]);
});

test('months step across years', () => {
  expect([shiftMonth('2027-01', -1), shiftMonth('2027-12', 1), shiftMonth('1970-01', -1)]).toEqual([
    '2026-12',
    '2028-01',
    '1969-12',
  ]);
});

test('a point on the grid names the nearest day of the month', () => {
  // May 2027 starts on a Saturday and has six rows.
  expect(dayAtPoint('2027-05', 1, 0.01, 0.2).date).toBe('2027-05-03');
  expect(dayAtPoint('2027-05', 0, 0.01, 0.2).date).toBe('2027-05-02');
  expect(dayAtPoint('2027-05', 1, -1, -1).date).toBe('2027-05-01');
  expect(dayAtPoint('2027-05', 1, 2, 2).date).toBe('2027-05-31');
});
