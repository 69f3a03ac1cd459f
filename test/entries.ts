import { daysOfMonth, monthsOf, shiftDate } from '../src/core/dates';
import { editEntry } from '../src/core/entries';
import { DEFAULT_SETTINGS } from '../src/core/formats/settingsRecord';
import { toLog } from '../src/core/log';

export const entry = (date, status, note?) =>
  editEntry(undefined, { date, status, note }, '2020-01-01T00:00:00.000Z');

/** Entries in one month, from the day numbers of each status. */
export const days = (month, byStatus, notes = {}) =>
  Object.entries(byStatus).flatMap(([status, numbers]) =>
    numbers.map((day) => entry(`${month}-${String(day).padStart(2, '0')}`, status, notes[day])),
  );

/** A month as it stands on Thursday 18 March 2027, with four days planned. */
export const MARCH = days(
  '2027-03',
  {
    WFH: [1, 5, 8, 15, 17],
    WFO: [2, 3, 4, 9, 11, 16, 18, 23, 24],
    LEAVE: [12, 26, 29],
    OTHER: [10],
  },
  { 3: 'Client visit', 10: 'Conference', 12: 'Dentist' },
);

/** What the rules are given, with every month read. */
export const sourceOf = (entries, today, settings = {}) => ({
  log: toLog(entries),
  today,
  settings: { ...DEFAULT_SETTINGS, ...settings },
  history: 'loaded',
  unreadMonths: new Set(),
});

/** An entry for each day of the range for which `statusOf(weekday, date)` gives a status. */
export const routine = (start, end, statusOf) =>
  monthsOf({ start, end })
    .flatMap(daysOfMonth)
    .filter(({ date, weekday }) => date >= start && date <= end && statusOf(weekday, date))
    .map(({ date, weekday }) => entry(date, statusOf(weekday, date)));

export const tuesdayToThursday = (weekday) => [null, 'WFH', 'WFO', 'WFO', 'WFO', 'WFH'][weekday];

/** Weeks from a Monday on, with that many office days each and the other workdays at home. */
export const weeksOf = (monday, officeDays) =>
  officeDays.flatMap((count, week) =>
    [0, 1, 2, 3, 4].map((day) =>
      entry(shiftDate(monday, week * 7 + day), day < count ? 'WFO' : 'WFH'),
    ),
  );
