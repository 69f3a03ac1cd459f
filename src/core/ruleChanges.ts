// When a change of rule begins, unless the user says otherwise.
import { FIRST_DATE } from '../constants/limits';
import type { DatedRule, DateKey, OfficeTarget, Settings } from '../types/model';
import { ruleOn, spansOf } from './datedRules';
import { laterOf, shiftDate } from './dates';
import type { DaySource } from './day';
import { firstEntry } from './log';
import { weekOf } from './periods';
import { isSameTarget } from './target/editing';
import { rangeOfWindow } from './target/windows';

const DAYS_TO_SETTLE_IN = 7;

function isNewLog({ log, today, history, unreadMonths }: DaySource) {
  if (history === 'failed' || unreadMonths.size > 0) return false;
  return (firstEntry(log)?.date ?? today) > shiftDate(today, -DAYS_TO_SETTLE_IN);
}

/** Undefined for all days. It never reaches into a window that has ended. */
export function changeDate(
  source: DaySource,
  rule: DatedRule,
  newTarget?: OfficeTarget,
): DateKey | undefined {
  const { settings, today } = source;
  const isFirst = spansOf(settings, rule).every(({ value }) => value === undefined);
  if (isFirst || isNewLog(source)) return undefined;
  const saved = settings.officeTarget;
  // A new start corrects the target that there is.
  if (
    saved &&
    newTarget &&
    newTarget.start !== saved.start &&
    isSameTarget({ ...saved, start: newTarget.start }, newTarget)
  ) {
    return settings.earlier?.officeTarget && spansOf(settings, rule).at(-1)?.start;
  }
  const starts = [ruleOn(settings, 'officeTarget', today), newTarget].flatMap((target) =>
    target ? rangeOfWindow(target, today, settings.firstDayOfWeek).start : [],
  );
  const week = weekOf(today, settings.firstDayOfWeek);
  // Today's window may have begun under an earlier target, whose own windows have ended.
  const targetSince =
    spansOf(settings, 'officeTarget').findLast(({ start }) => start <= today)?.start ?? FIRST_DATE;
  return [...starts, ...(rule === 'officeTarget' && starts.length > 0 ? [] : [week.start])].reduce(
    laterOf,
    targetSince,
  );
}

/** Every target keeps the weeks that it was saved with. */
export function changeFirstDay(settings: Settings, firstDayOfWeek: 0 | 1): Partial<Settings> {
  const { officeTarget, earlier } = settings;
  const pinned = (target: OfficeTarget) => ({
    ...target,
    firstDayOfWeek: target.firstDayOfWeek ?? settings.firstDayOfWeek,
  });
  const targets = earlier?.officeTarget?.map(({ until, value }) => ({
    until,
    value: value && pinned(value),
  }));
  return {
    firstDayOfWeek,
    ...(officeTarget && { officeTarget: pinned(officeTarget) }),
    ...(targets && { earlier: { ...earlier, officeTarget: targets } }),
  };
}
