// Which windows a target has. It judges whole ones, whatever period is on show.
import type { DateKey, DateRange, MonthKey, OfficeTarget } from '../../types/model';
import { spansOf } from '../datedRules';
import { earlierOf, laterOf, overlapOf, shiftDate } from '../dates';
import type { DaySource } from '../day';
import { firstEntry } from '../log';
import { rangeOfPeriod } from '../periods';

/** A week, month or quarter. A rolling target has one for each week. */
export interface TargetWindow extends DateRange {
  target: OfficeTarget;
  /** The days on which this target applies, in this window and beyond. */
  applies: DateRange;
  /** A month that is not in memory and could move the start. */
  unknown: MonthKey | undefined;
}

export const windowUnit = ({ window }: OfficeTarget) => (window === 'rolling' ? 'week' : window);

export const hasWeeks = (target: OfficeTarget) => windowUnit(target) === 'week';

export const rangeOfWindow = (target: OfficeTarget, date: DateKey, firstDay: number) =>
  rangeOfPeriod({ unit: windowUnit(target), offset: 0 }, date, target.firstDayOfWeek ?? firstDay);

/** Without a start of its own, a target counts from the first day worked, or from today. */
export function automaticStart({ log, today }: DaySource): DateKey {
  const first = firstEntry(log, ({ status }) => status === 'WFH' || status === 'WFO');
  return earlierOf(first?.date ?? today, today);
}

/** Every window that applies on a day of the range, oldest first. */
export function windowsOver(source: DaySource, range: DateRange): TargetWindow[] {
  const { settings, unreadMonths } = source;
  const windows: TargetWindow[] = [];
  for (const { value: target, ...span } of spansOf(settings, 'officeTarget')) {
    if (!target || !overlapOf(span, range)) continue;
    const start = target.start ?? automaticStart(source);
    const applies = { start: laterOf(span.start, start), end: span.end };
    // The first day worked may lie in an earlier month that is not in memory.
    const unread = target.start ? undefined : [...unreadMonths].find((month) => month < start);
    const days = overlapOf(unread ? span : applies, range);
    for (let date = days?.start; days && date && date <= days.end;) {
      const window = rangeOfWindow(target, date, settings.firstDayOfWeek);
      const unknown = unread && runOf(target, window).start < start ? unread : undefined;
      windows.push({ ...window, target, applies, unknown });
      date = shiftDate(window.end, 1);
    }
  }
  return windows;
}

export const runLength = ({ window, weeks = 1 }: OfficeTarget) =>
  window === 'rolling' ? weeks : 1;

/** The days that a window's verdict rests on. */
export const runOf = (target: OfficeTarget, { start, end }: DateRange): DateRange => ({
  start: shiftDate(start, -7 * (runLength(target) - 1)),
  end,
});
