// Which windows the target's card shows for a period.
import type { DateKey, DateRange, MonthKey, OfficeTarget } from '../../types/model';
import { spansOf } from '../datedRules';
import { isWithin, laterOf, middleOf } from '../dates';
import type { DaySource } from '../day';
import { firstShortWeek } from './rolling';
import { judgeWindow, unknownMonthFor, type Verdict } from './verdict';
import { automaticStart, windowsOver, type TargetWindow } from './windows';

type Standing = { target: OfficeTarget } & (
  | { kind: 'unknown'; month: MonthKey }
  | { kind: 'notStarted'; start: DateKey }
  | { kind: 'window'; verdict: Verdict; others: Verdict[]; shortWeek?: DateKey }
  | { kind: 'tally' | 'ahead'; verdicts: Verdict[] }
);

/** Undefined where no target was set. */
export function standingIn(source: DaySource, period: DateRange): Standing | undefined {
  const { settings, today } = source;
  const holdsToday = isWithin(today, period);
  const all = windowsOver(source, period);
  const windowOn = (date: DateKey) =>
    all.find((window) => isWithin(date, window) && isWithin(date, window.applies));
  // A window belongs to the period that holds its middle day.
  const own = all.filter((window) => isWithin(middleOf(window), period));
  const current = holdsToday ? windowOn(today) : undefined;
  const single =
    current ?? (own.length > 1 ? undefined : (own[0] ?? windowOn(middleOf(period)) ?? all.at(-1)));
  const spans = spansOf(settings, 'officeTarget').filter(({ value }) => value);
  const next = spans.find(({ end }) => end >= (holdsToday ? today : period.start));
  const target = (single ?? own.at(-1))?.target ?? next?.value;
  if (!target || !next || (!holdsToday && next.start > period.end)) return undefined;
  if (all.length === 0)
    return {
      target,
      kind: 'notStarted',
      start: laterOf(next.start, target.start ?? automaticStart(source)),
    };

  const unknownAmong = (windows: TargetWindow[]) =>
    windows.map((window) => unknownMonthFor(source, window)).find(Boolean);
  const judge = (window: TargetWindow) => judgeWindow(source, window);
  const shown = single ? [single] : own;
  const month = unknownAmong(shown);
  if (month) return { target, kind: 'unknown', month };
  if (shown.every(({ start, applies }) => laterOf(start, applies.start) > today))
    return { target, kind: 'ahead', verdicts: shown.map(judge) };
  if (!single)
    return { target, kind: period.start > today ? 'ahead' : 'tally', verdicts: own.map(judge) };

  const others = own.filter((window) => window !== single && window.start < today);
  return {
    target,
    kind: 'window',
    verdict: judge(single),
    others: unknownAmong(others) ? [] : others.map(judge),
    shortWeek: current?.target.window === 'rolling' ? firstShortWeek(source, current) : undefined,
  };
}
