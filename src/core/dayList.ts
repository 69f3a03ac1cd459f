import type { DateKey, DateRange, DayFilter } from '../types/model';
import { byDate, isWithin, monthsOf, yearOf } from './dates';
import { daysIn, type DaySource } from './day';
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

/** The whole years that the log and today lie in. */
function allTime({ log, today }: DaySource): DateRange {
  const years = [today, ...Object.keys(log)].map(yearOf);
  return { start: `${Math.min(...years)}-01-01`, end: `${Math.max(...years)}-12-31` };
}

const indexes = new WeakMap<DaySource, { date: DateKey; text: string }[]>();

/** Every note and holiday name as it is searched, oldest first. It is made once, not for each letter. */
function indexOf(source: DaySource) {
  const index =
    indexes.get(source) ??
    monthsOf(allTime(source)).flatMap((month) =>
      [
        ...Object.values(source.log[month] ?? {}).flatMap(({ date, note }) =>
          note ? { date, text: fold(note) } : [],
        ),
        ...holidaysOfMonth(source.settings, month).flatMap(({ date, name, off }) =>
          off ? [] : { date, text: fold(name) },
        ),
      ].sort(byDate),
    );
  indexes.set(source, index);
  return index;
}

/** The dates that match, newest first. A search also finds holidays that have no entry. */
export function findDays(
  source: DaySource,
  { search, filter, range = allTime(source) }: DayQuery,
): DateKey[] {
  const { log, today } = source;
  const wanted = fold(search.trim());

  function candidates(): DateKey[] {
    if (filter === 'UNMARKED')
      return daysIn(source, range).flatMap(({ date, isOpen }) =>
        isOpen && date <= today ? date : [],
      );
    if (!wanted) return monthsOf(range).flatMap((month) => Object.keys(log[month] ?? {}).sort());
    return [
      ...new Set(
        indexOf(source)
          .filter(({ text }) => text.includes(wanted))
          .map(({ date }) => date),
      ),
    ];
  }

  return candidates()
    .filter(
      (date) =>
        isWithin(date, range) && (!isStatus(filter) || entryOn(log, date)?.status === filter),
    )
    .reverse();
}
