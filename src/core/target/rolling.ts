// A rolling target: the best weeks of a run must add up. Surpluses are in hundredths of a day.
import type { DateKey, DateRange, OfficeTarget } from '../../types/model';
import { isWithin, shiftDate } from '../dates';
import { daysIn, type DaySource } from '../day';
import { sumOf } from '../numbers';
import { askedOf, countDays } from './count';
import { hasWeeks, runLength, runOf, windowsOver, type TargetWindow } from './windows';

const DAY = 100;

type Week = ReturnType<typeof countDays> & { target: OfficeTarget };

/** A week from before a change of target is asked what its own target asked, so an edit wipes no shortfall. */
function weeksIn(source: DaySource, window: TargetWindow, range: DateRange): Week[] {
  const days = daysIn(source, range);
  const earlier =
    range.start < window.applies.start
      ? windowsOver(source, range).filter(({ target }) => hasWeeks(target))
      : [];
  return Array.from({ length: days.length / 7 }, (_, index) => {
    const week = days.slice(index * 7, index * 7 + 7);
    const own =
      earlier.findLast(({ applies }) => week.every(({ date }) => isWithin(date, applies))) ??
      window;
    return { ...countDays(week, own, source.today), target: own.target };
  });
}

/** A week that no weekly target wholly covers is taken to have met it exactly. */
function surplusOf(target: OfficeTarget, week: Week, officeTime = week.done * DAY): number {
  if (week.cut) return 0;
  const surplus =
    officeTime -
    (week.target.unit === 'percent' ? askedOf(week.target, week).times : week.needed * DAY);
  return target.carryOver === false ? Math.min(0, surplus) : surplus;
}

const totalOfBest = ({ best }: OfficeTarget, surpluses: readonly number[]) =>
  sumOf([...surpluses].sort((a, b) => b - a).slice(0, best), (surplus) => surplus);

/** The fewest extra office days in this week that meet it, or else the shortfall. */
export function judgeRun(source: DaySource, window: TargetWindow) {
  const { target } = window;
  const weeks = weeksIn(source, window, runOf(target, window));
  const earlier = weeks.slice(0, -1).map((week) => surplusOf(target, week));
  const last = weeks.at(-1) as Week;
  const surplusesWith = (extra: number) => [
    ...earlier,
    surplusOf(target, last, (last.done + extra) * DAY),
  ];
  const totalWith = (extra: number) => totalOfBest(target, surplusesWith(extra));

  const reachable = totalWith(Infinity) >= 0;
  let gap = reachable ? 0 : Math.ceil(-totalWith(0) / DAY);
  while (reachable && totalWith(gap) < 0) gap += 1;
  return {
    gap,
    reachable,
    assumes: weeks.some(({ cut }) => cut === 'start'),
    surpluses: surplusesWith(gap),
  };
}

/** The first later week that falls short, if this one gets only its gap and each after it the amount. */
export function firstShortWeek(source: DaySource, window: TargetWindow): DateKey | undefined {
  const { target } = window;
  const length = runLength(target);
  const ahead = { start: shiftDate(window.end, 1), end: shiftDate(window.end, 7 * length) };
  const run = judgeRun(source, window).surpluses;
  for (const [index, week] of weeksIn(source, window, ahead).entries()) {
    const amount = target.amount * (target.unit === 'percent' ? week.scheduled : DAY);
    const surplus = surplusOf(target, week, Math.min(amount, week.working * DAY));
    run.push(surplus);
    run.shift();
    if (totalOfBest(target, run) < 0) return shiftDate(ahead.start, 7 * index);
  }
  return undefined;
}
