import * as fc from 'fast-check';
import { entry, logOf } from '../../test/entries';
import { enterZone, ZONES } from '../../test/zones';
import { STATUSES } from '../constants/statuses';
import { donutArcs } from './donut';
import { toLog } from './log';
import { percent } from './numbers';
import { targetProgress } from './officeTarget';
import { breakDown, streak, summarize } from './summary';
import { formatPercent } from './wording';

const WEEKDAYS = [1, 2, 3, 4, 5];

test('23 of 40 is 58%', () => {
  expect(percent(23, 40)).toBe(58);
});

test('only Leave gives no office share, and a full ring', () => {
  const summary = summarize(
    logOf('2027-03', { LEAVE: [1, 2] }),
    { start: '2027-03-01', end: '2027-03-31' },
    '2027-03-18',
    WEEKDAYS,
  );
  expect(formatPercent(summary.officeShare)).toBe('—');
  expect(donutArcs(summary.counts).arcs).toEqual([{ status: 'LEAVE', start: 0, length: 1 }]);
});

test('the streak waits for today, and passes over weekends', () => {
  const log = logOf('2027-03', { WFO: [11, 12, 15, 16, 17] });
  expect(streak(log, '2027-03-18', WEEKDAYS)).toEqual({ length: 0, ifMarked: 6 });
  expect(streak(log, '2027-03-14', WEEKDAYS)).toEqual({ length: 2 });
});

test('bars turn from weeks to months after 14 weeks', () => {
  expect(breakDown({}, { start: '2027-01-04', end: '2027-04-11' }, 1).bars).toHaveLength(14);
  expect(breakDown({}, { start: '2027-01-04', end: '2027-04-12' }, 1).bars).toHaveLength(4);
});

// The reference counts in day numbers from 1 August 2027, which takes in a leap day and clock changes.
const utc = (day) => new Date(Date.UTC(2027, 7, 1 + day));
const dateOf = (day) => utc(day).toISOString().slice(0, 10);

const cases = fc.record({
  marks: fc.array(fc.constantFrom(...STATUSES, 'WFO', undefined), {
    minLength: 300,
    maxLength: 300,
  }),
  start: fc.nat(299),
  length: fc.integer({ min: 1, max: 366 }),
  today: fc.nat(320),
  workdays: fc.subarray([0, 1, 2, 3, 4, 5, 6], { minLength: 1 }),
  firstDay: fc.nat(1),
  share: fc.integer({ min: 1, max: 100 }),
});

test.each(ZONES)('every figure equals a day-by-day count, in %s', (zone) => {
  enterZone(zone);
  const property = fc.property(
    cases,
    ({ marks, start, length, today, workdays, firstDay, share }) => {
      const log = toLog(marks.flatMap((status, day) => (status ? entry(dateOf(day), status) : [])));
      const range = { start: dateOf(start), end: dateOf(start + length - 1) };
      const count = (test) =>
        Array.from({ length }, (_, index) => start + index).filter(test).length;
      const works = (day) => workdays.includes(utc(day).getUTCDay());
      const countsOf = (test) =>
        Object.fromEntries(
          STATUSES.map((status) => [status, count((day) => marks[day] === status && test(day))]),
        );
      const shareOf = ({ WFH, WFO }) =>
        WFH + WFO ? Math.floor((200 * WFO + WFH + WFO) / (2 * (WFH + WFO))) : null;
      const counts = countsOf(() => true);
      const soFar = countsOf((day) => day <= today);

      expect(summarize(log, range, dateOf(today), workdays)).toEqual({
        counts,
        total: count((day) => marks[day]),
        planned: count((day) => marks[day] && day > today),
        officeShare: shareOf(counts),
        officeShareSoFar: shareOf(soFar),
        unmarked: count((day) => works(day) && !marks[day] && day <= today),
      });

      let run = 0;
      for (let day = today; !works(day) || marks[day]; day--) if (works(day)) run += 1;
      expect(streak(log, dateOf(today), workdays).length).toBe(run);

      const working = count(
        (day) => works(day) && marks[day] !== 'LEAVE' && marks[day] !== 'OTHER',
      );
      let needed = 0;
      while (needed * 100 < working * share) needed += 1;
      expect(
        targetProgress(log, range, dateOf(today), workdays, { unit: 'percent', value: share }),
      ).toMatchObject({
        needed,
        done: soFar.WFO,
        planned: counts.WFO - soFar.WFO,
      });

      const opensBar = (day) =>
        day === start ||
        (length > 98 ? utc(day).getUTCDate() === 1 : utc(day).getUTCDay() === firstDay);
      const { bars } = breakDown(log, range, firstDay);
      expect(bars).toHaveLength(count(opensBar));
      for (const bar of bars) {
        expect(bar.counts).toEqual(
          countsOf((day) => dateOf(day) >= bar.range.start && dateOf(day) <= bar.range.end),
        );
      }
    },
  );
  fc.assert(property, { seed: 1, numRuns: 40 });
});
