import type { DateKey, DateRange, Log, StatusCounts } from '../types/model';
import {
  daysOf,
  daysOfMonth,
  dayNumberOf,
  lengthOf,
  monthAt,
  monthIndex,
  shiftDate,
  weekdayOf,
  workdaysOf,
} from './dates';
import { countStatuses } from './entries';
import { entriesWithin, entryOn } from './log';
import { percent } from './numbers';

const MOST_WEEKLY_DAYS = 14 * 7;

const officeShare = ({ WFH, WFO }: StatusCounts) => percent(WFO, WFH + WFO);

export function summarize(log: Log, range: DateRange, today: DateKey, workdays: readonly number[]) {
  const entries = entriesWithin(log, range);
  const soFar = entries.filter(({ date }) => date <= today);
  const counts = countStatuses(entries);
  return {
    counts,
    total: entries.length,
    planned: entries.length - soFar.length,
    officeShare: officeShare(counts),
    officeShareSoFar: officeShare(countStatuses(soFar)),
    unmarked: workdaysOf(range, workdays).filter((date) => date <= today && !entryOn(log, date))
      .length,
  };
}

export type Summary = ReturnType<typeof summarize>;

function markedWorkdaysBackFrom(log: Log, last: DateKey, workdays: readonly number[]): number {
  let length = 0;
  for (let index = monthIndex(last); index >= 0; index--) {
    const month = monthAt(index);
    for (const { date, weekday } of daysOfMonth(month).reverse()) {
      if (!workdays.includes(weekday) || date > last) continue;
      if (!log[month]?.[date]) return length;
      length += 1;
    }
  }
  return length;
}

/** While today is an unmarked workday the streak is 0, and `ifMarked` is what it would become. */
export function streak(log: Log, today: DateKey, workdays: readonly number[]) {
  if (entryOn(log, today) || !workdays.includes(weekdayOf(today))) {
    return { length: markedWorkdaysBackFrom(log, today, workdays) };
  }
  return { length: 0, ifMarked: markedWorkdaysBackFrom(log, shiftDate(today, -1), workdays) + 1 };
}

/** The period cut into weeks, or into months when it is longer than 14 weeks. */
export function breakDown(log: Log, range: DateRange, firstDay: number) {
  const byMonth = lengthOf(range) > MOST_WEEKLY_DAYS;
  const parts: DateRange[] = [];
  for (const { date, weekday } of daysOf(range)) {
    const open = parts.at(-1);
    const startsPart = byMonth ? dayNumberOf(date) === 1 : weekday === firstDay;
    if (open && !startsPart) open.end = date;
    else parts.push({ start: date, end: date });
  }
  const bars = parts.map((part) => {
    const entries = entriesWithin(log, part);
    return { range: part, counts: countStatuses(entries), total: entries.length };
  });
  return { byMonth, bars };
}
