import type { Allowance, Changes, DateKey, DateRange, Log } from '../types/model';
import { monthOf, shiftDate, toDateKey, toMoment, yearOf } from './dates';
import { daysIn, describeUnknown, type DaySource } from './day';
import { applyChanges } from './log';
import { unknownMonthIn } from './summary';
import { counted, dotted, formatPeriod } from './wording';

export const ALLOWANCE_STARTERS: readonly Allowance[] = [
  { name: 'Leave', statuses: ['LEAVE'], days: 25, renews: '01-01' },
  { name: 'Home days', statuses: ['WFH'], days: 34, renews: '01-01' },
];

/** One that renews on 29 February does so on 1 March in other years. */
const renewalIn = (year: number, { renews }: Allowance) => toDateKey(toMoment(`${year}-${renews}`));

export function allowanceYear(allowance: Allowance, date: DateKey): DateRange {
  const year = yearOf(date) - Number(date < renewalIn(yearOf(date), allowance));
  return { start: renewalIn(year, allowance), end: shiftDate(renewalIn(year + 1, allowance), -1) };
}

/** `left` is negative once it is over. Undefined if a month of that year is unknown. */
function usageIn(source: DaySource, allowance: Allowance, year: DateRange) {
  if (unknownMonthIn(source, year)) return undefined;
  const used = daysIn(source, year).filter(
    ({ entry, isWorkday }) =>
      entry && allowance.statuses.includes(entry.status) && (isWorkday || entry.status !== 'LEAVE'),
  );
  const taken = used.filter(({ date }) => date <= source.today).length;
  return { taken, planned: used.length - taken, left: allowance.days - used.length };
}

/** Each allowance in its year that holds the date, in figures and in words. */
export const allowancesOn = (source: DaySource, date: DateKey) =>
  (source.settings.allowances ?? []).map((allowance) => {
    const year = allowanceYear(allowance, date);
    const usage = usageIn(source, allowance, year);
    return {
      allowance,
      usage,
      year: formatPeriod(year, source.today),
      balance: usage ? `${Math.abs(usage.left)} ${usage.left < 0 ? 'over' : 'left'}` : '—',
      detail: usage
        ? dotted(`${usage.taken} taken`, `${usage.planned} planned`, `${allowance.days} a year`)
        : describeUnknown(source, unknownMonthIn(source, year) ?? monthOf(date)),
    };
  });

/** Names each allowance that the changes take past its limit, or further past it. */
export function describeOverruns(source: DaySource, changes: Changes): string[] {
  return (source.settings.allowances ?? []).flatMap((allowance) => {
    const marked = Object.values(changes).flatMap((entry) =>
      entry && allowance.statuses.includes(entry.status) ? entry.date : [],
    );
    const years = new Map(
      marked.map((date) => allowanceYear(allowance, date)).map((year) => [year.start, year]),
    );
    return [...years.values()].flatMap((year) => {
      const leftIn = (log: Log) => usageIn({ ...source, log }, allowance, year)?.left ?? 0;
      const [before, after] = [leftIn(source.log), leftIn(applyChanges(source.log, changes))];
      return after < Math.min(0, before) ? `${allowance.name}: ${counted(-after, 'day')} over` : [];
    });
  });
}
