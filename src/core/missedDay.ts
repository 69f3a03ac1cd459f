import { MISSED_DAY_WINDOW, USUAL_DAYS_WINDOW } from '../constants/limits';
import { shiftDate } from './dates';
import { daysIn, type Day, type DaySource } from './day';
import { firstEntry } from './log';

/** The open days among the last few before today, but none before the log began. */
function gapsIn(source: DaySource, days: number): Day[] {
  const { log, today } = source;
  const open = daysIn(source, { start: shiftDate(today, -days), end: today }).filter(
    ({ date, isOpen }) => isOpen && date < today,
  );
  const began = open.length > 0 ? (firstEntry(log)?.date ?? today) : today;
  return open.filter(({ date }) => date > began);
}

export const latestMissedDay = (source: DaySource) =>
  gapsIn(source, MISSED_DAY_WINDOW).at(-1)?.date;

/** The days that "Mark as usual" fills, with the status of each. */
export const missedUsualDays = (source: DaySource) =>
  gapsIn(source, USUAL_DAYS_WINDOW).flatMap(({ date, usual }) =>
    usual ? { date, status: usual } : [],
  );
