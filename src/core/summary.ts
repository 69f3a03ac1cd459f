import type { DateRange, MonthKey, StatusCounts } from '../types/model';
import { monthAt, monthIndex, monthsOf } from './dates';
import { dayOn, daysIn, isMonthKnown, monthDays, type Day, type DaySource } from './day';
import { countStatuses } from './entries';
import { percent } from './numbers';

const officeShare = ({ WFH, WFO }: StatusCounts) => percent(WFO, WFH + WFO);

export const entriesOf = (days: readonly Day[]) => days.flatMap(({ entry }) => entry ?? []);

/** The first month of the range that is not in memory, if any. */
export const unknownMonthIn = (source: DaySource, range: DateRange) =>
  monthsOf(range).find((month) => !isMonthKnown(source, month));

/** Undefined if a month of the range is unknown. */
export function summarize(source: DaySource, range: DateRange) {
  if (unknownMonthIn(source, range)) return undefined;
  const days = daysIn(source, range);
  const entries = entriesOf(days);
  const soFar = entries.filter(({ date }) => date <= source.today);
  const counts = countStatuses(entries);
  const countsSoFar = countStatuses(soFar);
  return {
    counts,
    countsSoFar,
    total: entries.length,
    planned: entries.length - soFar.length,
    officeShare: officeShare(counts),
    officeShareSoFar: officeShare(countsSoFar),
    unmarked: days.filter(({ date, isOpen }) => isOpen && date <= source.today).length,
  };
}

export type Summary = NonNullable<ReturnType<typeof summarize>>;

/**
 * While today is open the streak is 0, and `ifMarked` is what it would become. One that reaches an
 * unknown month has no length.
 */
export function streak(source: DaySource): {
  length?: number;
  ifMarked?: number;
  unknown?: MonthKey;
} {
  const { today } = source;
  const waits = dayOn(source, today).isOpen;
  let length = 0;
  for (let index = monthIndex(today); index >= 0; index--) {
    const month = monthAt(index);
    if (!isMonthKnown(source, month)) return waits ? { length: 0 } : { unknown: month };
    const workdays = monthDays(source, month).filter(
      ({ date, isWorkday }) => isWorkday && date <= today,
    );
    const gap = workdays.findLastIndex(({ date, isOpen }) => isOpen && date < today);
    length += workdays.length - 1 - gap;
    if (gap >= 0) break;
  }
  return waits ? { length: 0, ifMarked: length } : { length };
}
