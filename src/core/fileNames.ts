import type { DateRange } from '../types/model';
import { monthIndex, monthNumberOf, monthOf, toDateKey, toTimeKey, yearOf } from './dates';
import type { DaySource } from './day';
import { isSameJson } from './json';
import { monthsFrom } from './periods';

/** Four bytes a letter at most, so a name stays under any file system's limit. */
const MOST_LETTERS = 40;

const slugOf = (name: string) =>
  [...name.toLowerCase()]
    .slice(0, MOST_LETTERS)
    .join('')
    .match(/[\p{L}\p{M}\p{N}]+/gu) ?? [];

function nameOfRange(range: DateRange): string {
  const month = monthOf(range.start);
  const spans = (months: number) =>
    monthIndex(month) % months === 0 && isSameJson(monthsFrom(month, months), range);
  if (spans(1)) return month;
  if (spans(3)) return `${yearOf(month)}-q${(monthNumberOf(month) + 2) / 3}`;
  return spans(12) ? `${yearOf(month)}` : `${range.start}-to-${range.end}`;
}

/** `dayperch-team-a-2027-03`: whose days, and which. A file of all days has today's date. */
export const fileStem = ({ settings, today }: DaySource, range?: DateRange) =>
  ['dayperch', ...slugOf(settings.ownerName ?? ''), range ? nameOfRange(range) : today].join('-');

/** The name itself, or else with -2, -3 and so on before its extension. */
export function freeName(name: string, isTaken: (name: string) => boolean): string {
  let free = name;
  for (let copy = 2; isTaken(free); copy++) free = name.replace(/(?=\.\w+$)/, `-${copy}`);
  return free;
}

/** `2027-03-18-0900` */
export const fileTime = (moment: Date) =>
  `${toDateKey(moment)}-${toTimeKey(moment).replace(':', '')}`;
