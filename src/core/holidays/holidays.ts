// The user's holidays: the region's, less those switched off, plus their own.
import type { DateRange, MonthKey, OwnHoliday, Settings } from '../../types/model';
import { ruleOn, spansOf } from '../datedRules';
import { byDate, isRealDate, monthOf, yearOf } from '../dates';
import { publicHolidays, tableYears, type Holiday } from './regions';

export type HolidayOff = 'date' | 'everyYear';

export interface ListedHoliday extends Holiday {
  off?: HolidayOff;
  own?: OwnHoliday;
}

/** A holiday that is off every year takes its substitute days with it. */
const familyOf = (name: string) => name.replace(/ \(substitute.*\)$/, '');

function howOff({ holidaysOff = [] }: Settings, { date, name }: Holiday): HolidayOff | undefined {
  if (holidaysOff.some((off) => !off.date && off.name === familyOf(name))) return 'everyYear';
  return holidaysOff.some((off) => off.date === date && off.name === name) ? 'date' : undefined;
}

/** In date order, with those that are switched off. Each date follows the region that it had. */
export function holidaysOfMonth(settings: Settings, month: MonthKey): ListedHoliday[] {
  const regions = new Set(spansOf(settings, 'holidayRegion').flatMap(({ value }) => value ?? []));
  const official = [...regions].flatMap((region) =>
    publicHolidays(region, month)
      .filter(({ date }) => ruleOn(settings, 'holidayRegion', date) === region)
      .map((holiday) => ({ ...holiday, off: howOff(settings, holiday) })),
  );
  const added = (settings.ownHolidays ?? [])
    .map((own) => ({
      own,
      name: own.name,
      date: own.everyYear ? yearOf(month) + own.date.slice(4) : own.date,
    }))
    .filter(({ date }) => monthOf(date) === month && isRealDate(date));
  return [...official, ...added].sort(byDate);
}

/** The list of holidays that are off, with this one switched as `off` says. */
export function switchHoliday(
  { holidaysOff = [] }: Settings,
  { date, name }: Holiday,
  off?: HolidayOff,
) {
  const others = holidaysOff.filter((other) =>
    other.date ? other.date !== date || other.name !== name : other.name !== familyOf(name),
  );
  return off ? [...others, off === 'date' ? { name, date } : { name: familyOf(name) }] : others;
}

/** Whether a region is set for some of the range, in a year that the table lacks. */
export const lacksHolidays = (settings: Settings, { start, end }: DateRange) =>
  [start, end].some(
    (date) =>
      ruleOn(settings, 'holidayRegion', date) &&
      (yearOf(date) < tableYears().first || yearOf(date) > tableYears().last),
  );

export const describeTableYears = () =>
  `Public holidays are known for ${tableYears().first}–${tableYears().last} only.`;
