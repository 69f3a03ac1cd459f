import type { DateKey, DateRange, DayEntry, DayFilter, MonthKey } from '../types/model';
import { isWithin, monthsOf, yearOf } from './dates';
import { monthDays, type DaySource } from './day';
import { isStatus } from './entries';
import { holidaysOfMonth } from './holidays/holidays';
import { entryOn } from './log';
import { fold } from './searchText';

export interface DayQuery {
  search: string;
  filter?: DayFilter;
  /** All time, when absent. */
  range?: DateRange;
}

const foldedNotes = new WeakMap<DayEntry, string>();

function noteHolds(entry: DayEntry, wanted: string) {
  if (!entry.note) return false;
  if (!foldedNotes.has(entry)) foldedNotes.set(entry, fold(entry.note));
  return foldedNotes.get(entry)?.includes(wanted);
}

/** The whole years that the log and today lie in. */
function allTime({ log, today }: DaySource): DateRange {
  const years = [today, ...Object.keys(log)].map(yearOf);
  return { start: `${Math.min(...years)}-01-01`, end: `${Math.max(...years)}-12-31` };
}

/** The dates that match, newest first. A search also finds holidays that have no entry. */
export function findDays(
  source: DaySource,
  { search, filter, range = allTime(source) }: DayQuery,
): DateKey[] {
  const { log, settings, today } = source;
  const wanted = fold(search.trim());

  function candidatesIn(month: MonthKey): DateKey[] {
    if (filter === 'UNMARKED')
      return monthDays(source, month).flatMap(({ date, isOpen }) =>
        isOpen && date <= today ? date : [],
      );
    if (!wanted) return Object.keys(log[month] ?? {});
    const found = [
      ...Object.values(log[month] ?? {}).filter((entry) => noteHolds(entry, wanted)),
      ...holidaysOfMonth(settings, month).filter(
        ({ name, off }) => !off && fold(name).includes(wanted),
      ),
    ];
    return [...new Set(found.map(({ date }) => date))];
  }

  return monthsOf(range)
    .flatMap((month) => candidatesIn(month).sort())
    .filter(
      (date) =>
        isWithin(date, range) && (!isStatus(filter) || entryOn(log, date)?.status === filter),
    )
    .reverse();
}
