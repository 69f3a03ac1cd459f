import { editEntry } from '../src/core/entries';
import { toLog } from '../src/core/log';

export const entry = (date, status, note?) =>
  editEntry(undefined, { date, status, note }, '2020-01-01T00:00:00.000Z');

/** Entries in one month, from the day numbers of each status. */
export const days = (month, byStatus, notes = {}) =>
  Object.entries(byStatus).flatMap(([status, numbers]) =>
    numbers.map((day) => entry(`${month}-${String(day).padStart(2, '0')}`, status, notes[day])),
  );

export const logOf = (month, byStatus) => toLog(days(month, byStatus));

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
