import { MISSED_DAY_WINDOW } from '../constants/limits';
import type { DateKey, Log } from '../types/model';
import { monthOf, shiftDate, workdaysOf } from './dates';
import { entryOn } from './log';

const hasEntryBefore = (log: Log, date: DateKey) =>
  Object.keys(log[monthOf(date)] ?? {}).some((marked) => marked < date) ||
  Object.keys(log).some((month) => month < monthOf(date));

/** The latest unmarked workday of the past week, unless the log only began after it. */
export function latestMissedDay(
  log: Log,
  today: DateKey,
  workdays: readonly number[],
): DateKey | undefined {
  const week = { start: shiftDate(today, -MISSED_DAY_WINDOW), end: shiftDate(today, -1) };
  const missed = workdaysOf(week, workdays).findLast((date) => !entryOn(log, date));
  return missed && hasEntryBefore(log, missed) ? missed : undefined;
}
