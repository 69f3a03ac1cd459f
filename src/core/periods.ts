import { addMonths } from 'date-fns/addMonths';
import { endOfMonth } from 'date-fns/endOfMonth';
import { FIRST_DATE, LAST_DATE, MAX_RANGE_DAYS } from '../constants/limits';
import type { DateKey, DateRange, MonthKey } from '../types/model';
import {
  dayNumberOf,
  lengthOf,
  monthAt,
  monthIndex,
  placeInWeek,
  shiftDate,
  toDateKey,
  toMoment,
} from './dates';

const MONTHS_IN = { month: 1, quarter: 3, year: 12 } as const;

/** A calendar unit counted from the one that holds today, so that it rolls over with the date. */
export type Period =
  | { unit: 'week' | keyof typeof MONTHS_IN; offset: number }
  | { unit: 'custom'; range: DateRange; stepsByMonths?: boolean };

export const NAMED_PERIODS = [
  { name: 'This week', unit: 'week', offset: 0 },
  { name: 'This month', unit: 'month', offset: 0 },
  { name: 'Last month', unit: 'month', offset: -1 },
  { name: 'This quarter', unit: 'quarter', offset: 0 },
  { name: 'This year', unit: 'year', offset: 0 },
] as const;

export type NamedPeriod = (typeof NAMED_PERIODS)[number];

/** Undefined for a custom period, and once the arrows have stepped away from every named one. */
export const asNamedPeriod = (period: Period) =>
  NAMED_PERIODS.find(({ unit, offset }) => period.unit === unit && period.offset === offset);

export function monthsFrom(month: MonthKey, count = 1): DateRange {
  const start = `${month}-01`;
  return { start, end: toDateKey(endOfMonth(addMonths(toMoment(start), count - 1))) };
}

export function rangeOfPeriod(period: Period, today: DateKey, firstDay: number): DateRange {
  if (period.unit === 'custom') return period.range;
  if (period.unit === 'week') {
    const start = shiftDate(today, period.offset * 7 - placeInWeek(today, firstDay));
    return { start, end: shiftDate(start, 6) };
  }
  const size = MONTHS_IN[period.unit];
  return monthsFrom(monthAt((Math.floor(monthIndex(today) / size) + period.offset) * size), size);
}

export const weekOf = (date: DateKey, firstDay: number) =>
  rangeOfPeriod({ unit: 'week', offset: 0 }, date, firstDay);

export const supportedPart = ({ start, end }: DateRange): DateRange => ({
  start: start < FIRST_DATE ? FIRST_DATE : start,
  end: end > LAST_DATE ? LAST_DATE : end,
});

/** A custom range steps by its own length, in months if it is whole months, up to the last supported year. */
export function stepPeriod(period: Period, step: 1 | -1): Period {
  if (period.unit !== 'custom') return { unit: period.unit, offset: period.offset + step };
  const { range } = period;
  const dayAfter = shiftDate(range.end, 1);
  const months = (monthIndex(dayAfter) - monthIndex(range.start)) * step;
  // Settled at the first step, or four weeks that land on February would turn into a month.
  const { stepsByMonths = dayNumberOf(dayAfter) === dayNumberOf(range.start) } = period;
  const stepped = (date: DateKey) =>
    stepsByMonths
      ? toDateKey(addMonths(toMoment(date), months))
      : shiftDate(date, lengthOf(range) * step);
  const [start, end] = [stepped(range.start), shiftDate(stepped(dayAfter), -1)];
  return { unit: 'custom', stepsByMonths, range: supportedPart({ start, end }) };
}

export function rangeError(range: DateRange, maxDays = MAX_RANGE_DAYS): string | undefined {
  if (range.start > range.end) return 'The start date must be on or before the end date';
  return lengthOf(range) > maxDays ? `A range can span at most ${maxDays} days` : undefined;
}
