import type { DateKey, DateRange, Log, OfficeTarget } from '../types/model';
import { daysOf } from './dates';
import { entryOn } from './log';
import { counted, plural } from './wording';

interface TargetProgress {
  needed: number;
  /** Office days up to today. */
  done: number;
  /** Office days after today. */
  planned: number;
  /** Days that are planned as office days or can still become one. */
  daysLeft: number;
  /** Workdays before today without an entry. */
  unmarked: number;
  ended: boolean;
}

export function targetProgress(
  log: Log,
  range: DateRange,
  today: DateKey,
  workdays: readonly number[],
  target: OfficeTarget,
): TargetProgress {
  const progress = {
    needed: 0,
    done: 0,
    planned: 0,
    daysLeft: 0,
    unmarked: 0,
    ended: range.end < today,
  };
  let workingDays = 0;
  for (const { date, weekday } of daysOf(range)) {
    const status = entryOn(log, date)?.status;
    const working = workdays.includes(weekday) && status !== 'LEAVE' && status !== 'OTHER';
    if (working) workingDays += 1;
    if (status === 'WFO') progress[date > today ? 'planned' : 'done'] += 1;
    if (date > today && (working || status === 'WFO')) progress.daysLeft += 1;
    else if (working && !status) progress[date === today ? 'daysLeft' : 'unmarked'] += 1;
  }
  const whole = target.unit === 'percent' ? 100 : workdays.length;
  // Whole numbers until the division: 0.55 × 220 is a little over 121 in floating point.
  progress.needed = Math.ceil((workingDays * Math.min(target.value, whole)) / whole);
  return progress;
}

export function describeProgress({
  needed,
  done,
  daysLeft,
  unmarked,
  ended,
}: TargetProgress): string {
  const gap = needed - done;
  if (gap <= 0) return 'Target met';
  if (gap <= daysLeft) return `${gap} more office ${plural(gap, 'day')}`;
  if (gap <= daysLeft + unmarked) return `${counted(unmarked, 'unmarked day')} could close the gap`;
  return ended ? `${counted(gap, 'office day')} short` : 'Too few days left';
}

export const describeTarget = ({ unit, value }: OfficeTarget) =>
  unit === 'percent' ? `${value}% of workdays` : `${counted(value, 'day')} a week`;
