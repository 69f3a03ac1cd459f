import type { Changes, DateKey, DateRange, DayEntry, Log, MonthKey } from '../types/model';
import { byDate, isWithin, monthOf, monthsOf } from './dates';
import { mergeUnseen } from './entries';

export const entryOn = (log: Log, date: DateKey) => log[monthOf(date)]?.[date];

const entriesOfMonth = (log: Log, month: MonthKey): DayEntry[] =>
  Object.values(log[month] ?? {}).sort(byDate);

export const entriesWithin = (log: Log, range: DateRange) =>
  monthsOf(range)
    .flatMap((month) => entriesOfMonth(log, month))
    .filter(({ date }) => isWithin(date, range));

export const allEntries = (log: Log) =>
  Object.keys(log)
    .sort()
    .flatMap((month) => entriesOfMonth(log, month));

/** The earliest entry, or the earliest that passes a test. */
export function firstEntry(log: Log, test: (entry: DayEntry) => boolean = () => true) {
  for (const month of Object.keys(log).sort()) {
    const entry = entriesOfMonth(log, month).find(test);
    if (entry) return entry;
  }
  return undefined;
}

export const countEntries = (log: Log) =>
  Object.values(log).reduce((sum, month) => sum + Object.keys(month).length, 0);

export const isEmpty = (log: Log) => Object.keys(log).length === 0;

/** Untouched months keep their identity, and a month left without entries is dropped. */
export function applyChanges(log: Log, changes: Changes): Log {
  const touched: Record<MonthKey, Record<DateKey, DayEntry>> = {};
  for (const [date, entry] of Object.entries(changes)) {
    const month = (touched[monthOf(date)] ??= { ...log[monthOf(date)] });
    if (entry) month[date] = entry;
    else delete month[date];
  }
  const next = { ...log, ...touched };
  for (const [month, entries] of Object.entries(touched)) {
    if (Object.keys(entries).length === 0) delete next[month];
  }
  return next;
}

export const changesFor = (
  dates: readonly DateKey[],
  entryFor: (date: DateKey) => DayEntry | null | undefined,
): Changes => Object.fromEntries(dates.map((date) => [date, entryFor(date) ?? null]));

export function toLog(entries: readonly DayEntry[]): Log {
  const log: Record<MonthKey, Record<DateKey, DayEntry>> = {};
  for (const entry of entries) (log[monthOf(entry.date)] ??= {})[entry.date] = entry;
  return log;
}

export const changedMonths = (before: Log, after: Log): MonthKey[] =>
  Object.keys({ ...before, ...after }).filter((month) => before[month] !== after[month]);

export function changesBetween(before: Log, after: Log): Changes {
  const dates = changedMonths(before, after)
    .flatMap((month) => Object.keys({ ...before[month], ...after[month] }))
    .filter((date) => entryOn(before, date) !== entryOn(after, date));
  return changesFor(dates, (date) => entryOn(after, date));
}

/** Lays a month's stored entries beneath those that were made while it was unread. */
export function withStoredMonth(log: Log, month: MonthKey, stored: readonly DayEntry[]): Log {
  if (stored.length === 0) return log;
  const entries = { ...log[month] };
  for (const entry of stored)
    entries[entry.date] = mergeUnseen(entry, log[month]?.[entry.date]) ?? entry;
  return { ...log, [month]: entries };
}
