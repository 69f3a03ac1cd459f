import { asNamedPeriod, rangeError, rangeOfPeriod, stepPeriod } from './periods';
import { formatRange, formatTime } from './wording';

test.each([
  ['week', 0, 1, '28 Dec 2026 – 3 Jan 2027'],
  ['week', 0, 0, '3 – 9 January 2027'],
  ['month', -1, 1, '1 – 31 December 2026'],
  ['month', 13, 1, '1 – 29 February 2028'],
  ['quarter', -1, 1, '1 Oct – 31 Dec 2026'],
  ['year', -1, 1, '1 Jan – 31 Dec 2026'],
])('from Sunday 3 January 2027, %s %d with first day %d is %s', (unit, offset, firstDay, dates) => {
  expect(formatRange(rangeOfPeriod({ unit, offset }, '2027-01-03', firstDay))).toBe(dates);
});

test('a period has a name only while the name is true', () => {
  const last = stepPeriod({ unit: 'month', offset: 0 }, -1);
  expect([asNamedPeriod(last).name, asNamedPeriod(stepPeriod(last, -1))]).toEqual([
    'Last month',
    undefined,
  ]);
});

test('a custom range steps by its own length', () => {
  const range = { start: '2027-03-01', end: '2027-03-10' };
  expect(stepPeriod({ unit: 'custom', range }, 1).range).toEqual({
    start: '2027-03-11',
    end: '2027-03-20',
  });
});

test('a range may span 366 days, both ends counted', () => {
  expect(rangeError({ start: '2028-01-01', end: '2028-12-31' })).toBeUndefined();
  expect(rangeError({ start: '2028-01-01', end: '2029-01-01' })).toMatch('366');
  expect(rangeError({ start: '2028-01-02', end: '2028-01-01' })).toMatch('start date');
});

test('twelve-hour times', () => {
  expect(['00:05', '12:00', '18:30'].map((time) => formatTime(time, false))).toEqual([
    '12:05 AM',
    '12:00 PM',
    '6:30 PM',
  ]);
});

test.each([
  ['2026-04-06', '2027-04-05', '6 Apr 2027 – 5 Apr 2028'],
  ['2026-07-01', '2027-06-30', '1 Jul 2027 – 30 Jun 2028'],
])('the whole months from %s to %s step by months', (start, end, next) => {
  expect(formatRange(stepPeriod({ unit: 'custom', range: { start, end } }, 1).range)).toBe(next);
});

test('four weeks stay four weeks through February', () => {
  const period = { unit: 'custom', range: { start: '2027-01-11', end: '2027-02-07' } };
  expect(stepPeriod(stepPeriod(period, 1), 1).range).toEqual({
    start: '2027-03-08',
    end: '2027-04-04',
  });
});
