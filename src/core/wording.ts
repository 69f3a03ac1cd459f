import { STATUS_INFO, STATUSES } from '../constants/statuses';
import type { DateKey, DateRange, MonthKey, Status, StatusCounts } from '../types/model';
import { dayNumberOf, monthNumberOf, monthOf, shiftDate, weekdayOf, yearOf } from './dates';
import type { Day } from './day';

const MONTH_NAMES =
  'January February March April May June July August September October November December'.split(
    ' ',
  );

const WEEKDAY_NAMES = 'Sunday Monday Tuesday Wednesday Thursday Friday Saturday'.split(' ');

const MONTH_FIRST_COUNTRIES = 'US CA PH PR GU VI AS MP FM MH CN TW JP KR HU LT MN'.split(' ');
let monthFirst = false;

/** Puts the day and month of every date below in a region's order. The examples have the day first. */
export function writeDatesFor(country = '') {
  monthFirst = MONTH_FIRST_COUNTRIES.includes(country);
}

const joined = (...parts: (string | number)[]) => parts.join(monthFirst ? ', ' : ' ');

type Width = 'long' | 'short';

const cut = (name = '', width: Width) => (width === 'short' ? name.slice(0, 3) : name);

export const weekdayName = (weekday: number, width: Width = 'long') =>
  cut(WEEKDAY_NAMES[weekday], width);

export const monthName = (month: MonthKey, width: Width = 'long') =>
  cut(MONTH_NAMES[monthNumberOf(month) - 1], width);

/** "March 2027" */
export const formatMonth = (month: MonthKey, width?: Width) =>
  `${monthName(month, width)} ${yearOf(month)}`;

/** "18 March" */
export const formatDay = (date: DateKey, width?: Width) =>
  monthFirst
    ? `${monthName(date, width)} ${dayNumberOf(date)}`
    : `${dayNumberOf(date)} ${monthName(date, width)}`;

/** "18 March 2027" */
export const formatDate = (date: DateKey, width?: Width) =>
  joined(formatDay(date, width), yearOf(date));

/** "Thursday 18 March" */
export const formatWeekdayAndDay = (date: DateKey, width?: Width) =>
  joined(weekdayName(weekdayOf(date), width), formatDay(date, width));

/** "Thursday 18 March 2027" */
export const formatFullDate = (date: DateKey, width?: Width) =>
  joined(formatWeekdayAndDay(date, width), yearOf(date));

/** "1 – 31 March 2027", or "5 Jan – 30 Oct 2026" across months. */
export function formatRange({ start, end }: DateRange): string {
  if (start === end) return formatDate(start);
  if (monthOf(start) === monthOf(end)) {
    return monthFirst
      ? joined(`${formatDay(start)} – ${dayNumberOf(end)}`, yearOf(end))
      : `${dayNumberOf(start)} – ${formatDate(end)}`;
  }
  const from = yearOf(start) === yearOf(end) ? formatDay : formatDate;
  return `${from(start, 'short')} – ${formatDate(end, 'short')}`;
}

/** "12 Mar", or in another year "12 Mar 2027". */
export const formatShortDay = (date: DateKey, today: DateKey) =>
  (yearOf(date) === yearOf(today) ? formatDay : formatDate)(date, 'short');

/** A short name for whole months, such as "March", "Jan – Mar 2026" or "2026". Else the dates. */
export function formatPeriod(range: DateRange, today: DateKey): string {
  const { start, end } = range;
  const wholeMonths = dayNumberOf(start) === 1 && dayNumberOf(shiftDate(end, 1)) === 1;
  if (!wholeMonths || yearOf(start) !== yearOf(end)) return formatRange(range);
  if (monthNumberOf(end) - monthNumberOf(start) === 11) return `${yearOf(start)}`;
  const months =
    monthOf(start) === monthOf(end)
      ? monthName(start)
      : `${monthName(start, 'short')} – ${monthName(end, 'short')}`;
  return yearOf(start) === yearOf(today) ? months : `${months} ${yearOf(start)}`;
}

/** "today", "yesterday", "tomorrow", "Fri 12 Mar", or in another year "Fri 12 Mar 2027". */
export function formatRelativeDay(date: DateKey, today: DateKey): string {
  if (date === today) return 'today';
  if (date === shiftDate(today, -1)) return 'yesterday';
  if (date === shiftDate(today, 1)) return 'tomorrow';
  return (yearOf(date) === yearOf(today) ? formatWeekdayAndDay : formatFullDate)(date, 'short');
}

export function formatTime(time: string, uses24Hours: boolean): string {
  if (uses24Hours) return time;
  const hours = Number(time.slice(0, 2));
  return `${hours % 12 || 12}${time.slice(2)} ${hours < 12 ? 'AM' : 'PM'}`;
}

export const formatPercent = (value: number | null) => (value === null ? '—' : `${value}%`);

export const capitalize = (text: string) => text.charAt(0).toUpperCase() + text.slice(1);

export const plural = (count: number, noun: string, many = `${noun}s`) =>
  count === 1 ? noun : many;

/** "1 day", "3 days" */
export const counted = (count: number, noun: string, many?: string) =>
  `${count} ${plural(count, noun, many)}`;

/** The parts that are there, with a dot between them. */
export const dotted = (...parts: (string | false | undefined)[]) =>
  parts.filter(Boolean).join(' · ');

/** "a, b and c" */
export const listed = (names: readonly string[]) =>
  names.length > 1 ? `${names.slice(0, -1).join(', ')} and ${names.at(-1)}` : (names[0] ?? '');

/** Holds the visible label too, so that voice control finds the button by what it shows. */
export function spokenStatus(status: Status): string {
  const { label, words } = STATUS_INFO[status];
  return label.toLowerCase() === words ? label : `${label}, ${words}`;
}

export const spokenCounts = (counts: StatusCounts) =>
  STATUSES.map((status) => `${counts[status]} ${STATUS_INFO[status].words}`).join(', ');

export const spokenDay = ({ date, entry, known, holiday, usual }: Day, isToday: boolean) =>
  `${formatFullDate(date)}, ` +
  (entry ? STATUS_INFO[entry.status].words : known ? 'not marked' : 'not read') +
  (entry?.note ? ', has a note' : '') +
  (holiday ? `, ${holiday}` : '') +
  (usual ? `, usually ${STATUS_INFO[usual].words}` : '') +
  (isToday ? ', today' : '');
