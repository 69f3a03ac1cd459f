import type { DateKey, OfficeTarget, Status } from '../../types/model';
import { isWithin } from '../dates';
import { daysIn, type Day, type DaySource } from '../day';
import type { TargetWindow } from './windows';

interface WindowCount {
  /** The window's days in the work week, holidays included. */
  scheduled: number;
  /** Those on which the target applies. */
  counted: number;
  /** Counted days that are no holiday, Leave or Other. */
  working: number;
  /** Where the target's first or last day takes scheduled days from the window. */
  cut: 'start' | 'end' | undefined;
  /** Office days up to today. */
  done: number;
  /** Later office days, and usual ones from today on. */
  planned: number;
  daysLeft: number;
  /** Open days before today. */
  unmarked: number;
}

type Size = Pick<WindowCount, 'scheduled' | 'counted' | 'working' | 'cut'>;

/** What a window asks before rounding, as a fraction: 0.55 × 220 is over 121 in floating point. */
export function askedOf(target: OfficeTarget, { scheduled, counted, working }: Size) {
  const over = target.unit === 'percent' ? 100 : Math.max(1, scheduled);
  const share = Math.min(target.amount, over);
  const times = {
    lower: share * working,
    office: Math.max(0, share * counted - (counted - working) * over),
    ignore: share * counted,
  }[target.daysOff ?? 'lower'];
  return { times, over };
}

/** In whole days. A rolling week can ask for more than it has, since other weeks make up for it. */
export function neededOf(target: OfficeTarget, size: Size): number {
  const { times, over } = askedOf(target, size);
  const round =
    size.cut === 'start' ? Math.floor : target.unit === 'percent' ? Math.ceil : Math.round;
  return Math.min(round(times / over), target.window === 'rolling' ? Infinity : size.working);
}

export function countDays(days: readonly Day[], { target, applies }: TargetWindow, today: DateKey) {
  const isOffice = (status?: Status) =>
    status === 'WFO' || (status === 'OTHER' && target.otherIsOffice === true);
  const count: WindowCount = {
    scheduled: 0,
    counted: 0,
    working: 0,
    cut: undefined,
    done: 0,
    planned: 0,
    daysLeft: 0,
    unmarked: 0,
  };
  for (const { date, entry, inWorkWeek, isWorkday, isOpen, usual } of days) {
    if (inWorkWeek) count.scheduled += 1;
    if (!isWithin(date, applies)) {
      if (inWorkWeek) count.cut ??= date < applies.start ? 'start' : 'end';
      continue;
    }
    const office = isOffice(entry?.status);
    const working = isWorkday && (!entry || entry.status === 'WFH' || office);
    if (inWorkWeek) count.counted += 1;
    if (working) count.working += 1;
    if (office && date <= today) count.done += 1;
    else if (office || (date >= today && isOffice(usual))) count.planned += 1;
    if (date > today ? working || office : date === today && isOpen) count.daysLeft += 1;
    if (date < today && isOpen) count.unmarked += 1;
  }
  return { ...count, needed: neededOf(target, count) };
}

export const countWindow = (source: DaySource, window: TargetWindow) =>
  countDays(daysIn(source, window), window, source.today);
