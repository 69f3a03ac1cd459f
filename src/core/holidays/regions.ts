// With Metro's inline requires, the table stays unloaded until one of these is called.
import type { DateKey, MonthKey } from '../../types/model';
import { monthOf } from '../dates';
import table from './table.json';

export interface Holiday {
  date: DateKey;
  name: string;
}

export interface Region {
  /** A country, or country-state: `GB`, `GB-ENG`. */
  code: string;
  name: string;
}

const rowOf = (code: string) => (table.regions as Record<string, string>)[code]?.split('|') ?? [];
const nameOf = (code: string) => rowOf(code)[0] ?? code;
const fromBase36 = (digits: string) => parseInt(digits, 36);

export const countryOf = (code: string) => code.slice(0, 2);

/** "United Kingdom · England" */
export const regionName = (code: string) =>
  [...new Set([countryOf(code), code])].map(nameOf).join(' · ');

export const allRegions = (): Region[] =>
  Object.keys(table.regions).map((code) => ({ code, name: nameOf(code) }));

export const tableYears = () => ({ first: table.firstYear, last: table.lastYear });

function decode(code: string) {
  const byMonth = new Map<MonthKey, Holiday[]>();
  for (const pair of rowOf(code)[1]?.match(/\S+/g) ?? []) {
    const [name = 0, series = 0] = pair.split('.').map(fromBase36);
    let day = 1;
    for (const step of table.series[series]?.split(' ') ?? []) {
      day += fromBase36(step);
      const date = new Date(Date.UTC(table.firstYear, 0, day)).toISOString().slice(0, 10);
      const holiday = { date, name: table.names[name] ?? '' };
      byMonth.set(monthOf(date), [...(byMonth.get(monthOf(date)) ?? []), holiday]);
    }
  }
  return byMonth;
}

const decoded = new Map<string, ReturnType<typeof decode>>();

export function publicHolidays(code: string, month: MonthKey): readonly Holiday[] {
  if (!decoded.has(code)) decoded.set(code, decode(code));
  return decoded.get(code)?.get(month) ?? [];
}
