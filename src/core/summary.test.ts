import * as fc from 'fast-check';
import { days, entry, MARCH, sourceOf } from '../../test/entries';
import { enterZone, ZONES } from '../../test/zones';
import { STATUSES } from '../constants/statuses';
import { breakDown } from './breakdown';
import { donutArcs } from './donut';
import { percent } from './numbers';
import { monthsFrom } from './periods';
import { streak, summarize } from './summary';
import { TARGET_PRESETS } from './target/editing';
import { formatPercent } from './wording';

test('23 of 40 is 58%', () => {
  expect(percent(23, 40)).toBe(58);
});

test('only Leave gives no office share, and a full ring', () => {
  const summary = summarize(
    sourceOf(days('2027-03', { LEAVE: [1, 2] }), '2027-03-18'),
    monthsFrom('2027-03'),
  );
  expect(formatPercent(summary.officeShare)).toBe('—');
  expect(donutArcs(summary.counts).arcs).toEqual([{ status: 'LEAVE', start: 0, length: 1 }]);
});

test('the streak waits for today, and passes over weekends', () => {
  const entries = days('2027-03', { WFO: [11, 12, 15, 16, 17] });
  expect(streak(sourceOf(entries, '2027-03-18'))).toEqual({ length: 0, ifMarked: 6 });
  expect(streak(sourceOf(entries, '2027-03-14'))).toEqual({ length: 2 });
});

test('bars turn from weeks to months after 14 weeks', () => {
  const barsTo = (end) => breakDown(sourceOf([], end), { start: '2027-01-04', end }).bars.length;
  expect([barsTo('2027-04-11'), barsTo('2027-04-12')]).toEqual([14, 4]);
});

test('with a weekly target, bars are whole weeks with their office days and need', () => {
  const source = sourceOf(MARCH, '2027-03-18', { officeTarget: TARGET_PRESETS[0].target });
  const { bars } = breakDown(source, monthsFrom('2027-03'));
  expect(bars.map(({ officeDays, need }) => `${officeDays}/${need}`)).toEqual([
    '3/3',
    '2/2',
    '2/3',
    '2/2',
    '0/2',
  ]);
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
});

test.each(ZONES)('every figure equals a day-by-day count, in %s', (zone) => {
  enterZone(zone);
  const property = fc.property(cases, ({ marks, start, length, today, workdays, firstDay }) => {
    const entries = marks.flatMap((status, day) => (status ? entry(dateOf(day), status) : []));
    const source = sourceOf(entries, dateOf(today), { workdays, firstDayOfWeek: firstDay });
    const range = { start: dateOf(start), end: dateOf(start + length - 1) };
    const count = (test) => Array.from({ length }, (_, index) => start + index).filter(test).length;
    const works = (day) => workdays.includes(utc(day).getUTCDay());
    const countsOf = (test) =>
      Object.fromEntries(
        STATUSES.map((status) => [status, count((day) => marks[day] === status && test(day))]),
      );
    const shareOf = ({ WFH, WFO }) =>
      WFH + WFO ? Math.floor((200 * WFO + WFH + WFO) / (2 * (WFH + WFO))) : null;
    const counts = countsOf(() => true);
    const soFar = countsOf((day) => day <= today);

    expect(summarize(source, range)).toEqual({
      countsSoFar: soFar,
      counts,
      total: count((day) => marks[day]),
      planned: count((day) => marks[day] && day > today),
      officeShare: shareOf(counts),
      officeShareSoFar: shareOf(soFar),
      unmarked: count((day) => works(day) && !marks[day] && day <= today),
    });

    let run = 0;
    for (let day = today; !works(day) || marks[day]; day--) if (works(day)) run += 1;
    expect(streak(source).length).toBe(run);

    const opensBar = (day) =>
      day === start ||
      (length > 98 ? utc(day).getUTCDate() === 1 : utc(day).getUTCDay() === firstDay);
    const { bars } = breakDown(source, range);
    expect(bars).toHaveLength(count(opensBar));
    for (const bar of bars) {
      expect(bar.counts).toEqual(
        countsOf((day) => dateOf(day) >= bar.range.start && dateOf(day) <= bar.range.end),
      );
    }
  });
  fc.assert(property, { seed: 1, numRuns: 40 });
});
