import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { FIRST_DATE, FIRST_YEAR, LAST_DATE } from '../constants/limits';
import type { DateKey, DateRange, MonthKey } from '../types/model';

export interface CalendarDay {
  date: DateKey;
  /** 0 is Sunday. */
  weekday: number;
}

const pad = (value: number) => (value < 10 ? `0${value}` : `${value}`);

const makeMonth = (year: number, month: number): MonthKey => `${year}-${pad(month)}`;
export const makeDate = (year: number, month: number, day: number): DateKey =>
  `${makeMonth(year, month)}-${pad(day)}`;

export const yearOf = (date: DateKey | MonthKey) => Number(date.slice(0, 4));
export const monthNumberOf = (date: DateKey | MonthKey) => Number(date.slice(5, 7));
export const dayNumberOf = (date: DateKey) => Number(date.slice(8, 10));
export const monthOf = (date: DateKey): MonthKey => date.slice(0, 7);

export const toDateKey = (moment: Date) =>
  makeDate(moment.getFullYear(), moment.getMonth() + 1, moment.getDate());

export const toTimeKey = (moment: Date) => `${pad(moment.getHours())}:${pad(moment.getMinutes())}`;

/** A local moment on that date. Noon by default, because some days have no midnight. */
export function toMoment(date: DateKey, time = '12:00'): Date {
  const [hours, minutes] = time.split(':').map(Number);
  return new Date(yearOf(date), monthNumberOf(date) - 1, dayNumberOf(date), hours, minutes);
}

export const weekdayOf = (date: DateKey) => toMoment(date).getDay();

/** 0 for the first day of the date's week, 6 for the last. */
export const placeInWeek = (date: DateKey, firstDay: number) =>
  (weekdayOf(date) - firstDay + 7) % 7;

export const shiftDate = (date: DateKey, days: number) => toDateKey(addDays(toMoment(date), days));

export const lengthOf = ({ start, end }: DateRange) =>
  differenceInCalendarDays(toMoment(end), toMoment(start)) + 1;

/** Counts months from January 1970. */
export const monthIndex = (month: MonthKey) =>
  (yearOf(month) - FIRST_YEAR) * 12 + monthNumberOf(month) - 1;

export function monthAt(index: number): MonthKey {
  const years = Math.floor(index / 12);
  return makeMonth(FIRST_YEAR + years, index - years * 12 + 1);
}

export const LAST_MONTH_INDEX = monthIndex(LAST_DATE);

export const shiftMonth = (month: MonthKey, by: number) => monthAt(monthIndex(month) + by);

// In UTC, so that whether a date is real never depends on the phone's zone.
const monthLength = (month: MonthKey) =>
  new Date(Date.UTC(yearOf(month), monthNumberOf(month), 0)).getUTCDate();

export function isRealDate(value: unknown): value is DateKey {
  if (typeof value !== 'string' || !/^\d{4}-(0[1-9]|1[0-2])-\d\d$/.test(value)) return false;
  const day = dayNumberOf(value);
  return day >= 1 && (day <= 28 || day <= monthLength(value));
}

export const isWithin = (date: DateKey, { start, end }: DateRange) => date >= start && date <= end;

export const isSupportedDate = (date: DateKey) => date >= FIRST_DATE && date <= LAST_DATE;

export function daysOfMonth(month: MonthKey): CalendarDay[] {
  const firstWeekday = weekdayOf(`${month}-01`);
  const days: CalendarDay[] = [];
  for (let index = 0, length = monthLength(month); index < length; index++) {
    days.push({ date: `${month}-${pad(index + 1)}`, weekday: (firstWeekday + index) % 7 });
  }
  return days;
}

export function monthsOf({ start, end }: DateRange): MonthKey[] {
  const first = monthIndex(start);
  return Array.from({ length: monthIndex(end) - first + 1 }, (_, i) => monthAt(first + i));
}

export const byDate = (a: { date: DateKey }, b: { date: DateKey }) => (a.date < b.date ? -1 : 1);

export const laterOf = (a: DateKey, b: DateKey) => (a > b ? a : b);
export const earlierOf = (a: DateKey, b: DateKey) => (a < b ? a : b);

/** The days that two ranges share, if any. */
export function overlapOf(a: DateRange, b: DateRange): DateRange | undefined {
  const [start, end] = [laterOf(a.start, b.start), earlierOf(a.end, b.end)];
  return start <= end ? { start, end } : undefined;
}

export const middleOf = (range: DateRange) =>
  shiftDate(range.start, Math.floor((lengthOf(range) - 1) / 2));

/** The seven weekdays in the order that a calendar shows them. */
export const weekOrder = (firstDay: number) => [0, 1, 2, 3, 4, 5, 6].map((i) => (firstDay + i) % 7);
