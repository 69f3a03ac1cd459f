import * as fc from 'fast-check';
import { entry, sourceOf } from '../../../test/entries';
import { MOST_TARGET_DAYS } from '../../constants/limits';
import { changeRule } from '../datedRules';
import { changeDate, changeFirstDay } from '../ruleChanges';
import { judgeWindow } from './verdict';
import { windowsOver } from './windows';

// Days are numbered from 1 July 2027, which takes in a New Year and a leap day.
const utc = (day) => new Date(Date.UTC(2027, 6, 1 + day));
const dateOf = (day) => utc(day).toISOString().slice(0, 10);
const weekdayOf = (day) => utc(day).getUTCDay();
const DAYS = Array.from({ length: 400 }, (_, day) => day);

const cases = fc.record({
  marks: fc.array(
    fc.constantFrom('WFO', 'WFO', 'WFH', 'WFH', 'LEAVE', 'OTHER', undefined, undefined),
    { minLength: 280, maxLength: 280 },
  ),
  holidays: fc.array(fc.integer({ min: 130, max: 290 })),
  today: fc.integer({ min: 170, max: 280 }),
  start: fc.oneof(fc.constant(0), fc.integer({ min: 120, max: 170 })),
  workdays: fc.subarray([0, 1, 2, 3, 4, 5, 6], { minLength: 1 }),
  firstDayOfWeek: fc.nat(1),
  target: fc
    .record({
      amount: fc.integer({ min: 1, max: 100 }),
      unit: fc.constantFrom('days', 'percent'),
      window: fc.constantFrom('week', 'month', 'quarter', 'rolling'),
      weeks: fc.integer({ min: 2, max: 20 }),
      best: fc.integer({ min: 1, max: 20 }),
      carryOver: fc.boolean(),
      daysOff: fc.constantFrom('lower', 'office', 'ignore'),
      otherIsOffice: fc.boolean(),
    })
    .map((target) => ({
      ...target,
      best: Math.min(target.best, target.weeks),
      amount:
        target.unit === 'days'
          ? 1 + (target.amount % MOST_TARGET_DAYS[target.window])
          : target.amount,
    })),
});

const holds = (check, ...more) =>
  fc.assert(fc.property(cases, ...more, check), { seed: 1, numRuns: 250 });

const sourceFor = ({ marks, holidays, today, start, workdays, firstDayOfWeek, target }) =>
  sourceOf(
    marks.flatMap((status, day) => (status ? entry(dateOf(day), status) : [])),
    dateOf(today),
    {
      workdays,
      firstDayOfWeek,
      officeTarget: { ...target, start: dateOf(start) },
      ownHolidays: holidays.map((day) => ({ date: dateOf(day), name: 'Holiday' })),
    },
  );

const verdictsOf = (source, start = source.today) =>
  windowsOver(source, { start, end: source.today }).map((window) => judgeWindow(source, window));
const verdictOf = (given) => verdictsOf(sourceFor(given))[0];
const withOffice = (given, officeDays) => ({
  ...given,
  marks: DAYS.map((day) => (officeDays.includes(day) ? 'WFO' : given.marks[day])),
});

/** The rules as they are written, one day at a time. */
function plainCount(
  { marks, holidays, today, start, workdays, firstDayOfWeek, target },
  on = today,
) {
  const { amount, unit, window, daysOff, otherIsOffice } = target;
  const size = { month: 1, quarter: 3 }[window];
  const windowOf = (day) =>
    size
      ? Math.floor((utc(day).getUTCFullYear() * 12 + utc(day).getUTCMonth()) / size)
      : day - ((weekdayOf(day) - firstDayOfWeek + 7) % 7);
  const all = DAYS.slice(Math.max(0, on - 92), on + 93).filter(
    (day) => windowOf(day) === windowOf(on),
  );
  const office = (day) => marks[day] === 'WFO' || (otherIsOffice && marks[day] === 'OTHER');
  const scheduled = all.filter((day) => workdays.includes(weekdayOf(day)));
  const counted = scheduled.filter((day) => day >= start);
  const working = counted.filter(
    (day) => !holidays.includes(day) && (office(day) || !/LEAVE|OTHER/.test(marks[day])),
  );
  const share = Math.min(1, amount / (unit === 'percent' ? 100 : scheduled.length));
  const inexact = {
    lower: share * working.length,
    office: Math.max(0, share * counted.length - (counted.length - working.length)),
    ignore: share * counted.length,
  }[daysOff];
  const asked = Number(inexact.toFixed(6));
  const cut = counted.length < scheduled.length;
  const rounded = (cut ? Math.floor : unit === 'percent' ? Math.ceil : Math.round)(asked);
  const done = all.filter((day) => day >= start && day <= today && office(day)).length;
  return {
    done,
    last: all.at(-1),
    planned: all.filter((day) => day > today && office(day)).length,
    left: all.filter((day) =>
      day > today
        ? working.includes(day) || office(day)
        : day === today && working.includes(day) && !marks[day],
    ),
    gap: Math.max(0, Math.min(rounded, working.length) - done),
    surplusWith: (extra) =>
      cut
        ? 0
        : Math.min(
            target.carryOver ? Infinity : 0,
            done + extra - (unit === 'percent' ? asked : rounded),
          ),
  };
}

function plainRollingGap(given) {
  const { weeks, best } = given.target;
  const run = Array.from({ length: weeks }, (_, back) => plainCount(given, given.today - 7 * back));
  const total = (extra) =>
    Number(
      run
        .map((week, back) => week.surplusWith(back ? 0 : extra))
        .sort((a, b) => b - a)
        .slice(0, best)
        .reduce((a, b) => a + b)
        .toFixed(6),
    );
  return DAYS.find((extra) => total(extra) >= 0) ?? Math.ceil(-total(0));
}

test('every window and option equals a day-by-day count', () =>
  holds((given) => {
    const { done, planned, left, gap } = plainCount(given);
    expect(verdictOf(given)).toMatchObject({
      done,
      planned,
      daysLeft: left.length,
      gap: given.target.window === 'rolling' ? plainRollingGap(given) : gap,
    });
  }));

test('keeping the rule in every window is never short', () =>
  holds((given) => {
    const amount = 1 + (given.target.amount % given.workdays.length);
    const target = {
      ...given.target,
      amount,
      unit: 'days',
      window: given.target.window === 'rolling' ? 'rolling' : 'week',
    };
    const marks = DAYS.map((day) =>
      given.workdays.slice(0, amount).includes(weekdayOf(day)) ? 'WFO' : given.marks[day],
    );
    const source = sourceFor({ ...given, target, marks });
    expect(verdictsOf(source, dateOf(0)).map(({ outcome }) => outcome)).not.toContain('short');
  }));

test('one more office day never worsens a verdict', () =>
  holds((given, back) => {
    const before = verdictOf(given);
    expect(verdictOf(withOffice(given, [given.today - back])).gap).toBeLessThanOrEqual(before.gap);
  }, fc.nat(40)));

test('a change from now alters no ended window', () =>
  holds(
    (given, other, rule) => {
      const source = sourceFor({ ...given, marks: ['WFH', ...given.marks] });
      const value = {
        workdays: other.workdays,
        officeTarget: { ...other.target, start: dateOf(given.start) },
      }[rule];
      const patch = rule
        ? changeRule(source.settings, rule, value, changeDate(source, rule, value.window && value))
        : changeFirstDay(source.settings, other.firstDayOfWeek);
      const ended = verdictsOf(source, dateOf(100)).filter((verdict) => verdict.ended);
      const after = verdictsOf(
        { ...source, settings: { ...source.settings, ...patch } },
        dateOf(100),
      );
      const brief = ({ window, outcome, gap, needed }) => [window.start, outcome, gap, needed];
      expect(after.slice(0, ended.length).map(brief)).toEqual(ended.map(brief));
    },
    cases,
    fc.constantFrom('workdays', 'officeTarget', undefined),
  ));

test('where the gap fits the days left, doing exactly that meets the target', () =>
  holds((random) => {
    const given = { ...random, marks: random.marks.slice(0, random.today) };
    const { outcome, gap, daysLeft } = verdictOf(given);
    fc.pre(outcome === 'open' && gap <= daysLeft);
    const { left, last } = plainCount(given);
    const after = (count) =>
      verdictOf({ ...withOffice(given, left.slice(0, count)), today: last }).outcome;
    expect([after(gap), after(gap - 1) === 'met']).toEqual(['met', false]);
  }));
