import type { DateRange, Status } from '../types/model';
import { dayNumberOf, lengthOf } from './dates';
import { daysIn, type Day, type DaySource } from './day';
import { countStatuses } from './entries';
import { sumOf } from './numbers';
import { weekOf } from './periods';
import { entriesOf, unknownMonthIn } from './summary';
import { countWindow } from './target/count';
import { hasWeeks, windowsOver } from './target/windows';

const MOST_WEEKLY_DAYS = 14 * 7;

/** The range cut wherever a day starts a new part. */
export function cutRange(source: DaySource, range: DateRange, startsPart: (day: Day) => boolean) {
  const parts: DateRange[] = [];
  for (const day of daysIn(source, range)) {
    const open = parts.at(-1);
    if (open && !startsPart(day)) open.end = day.date;
    else parts.push({ start: day.date, end: day.date });
  }
  return parts;
}

export const startsMonth = ({ date }: Day) => dayNumberOf(date) === 1;

/**
 * The period cut into weeks, or into months when it is longer than 14 weeks. A target judges whole
 * weeks, so with one the first and last bar are whole too, and each bar has its week's need.
 */
export function breakDown(source: DaySource, range: DateRange) {
  const byMonth = lengthOf(range) > MOST_WEEKLY_DAYS;
  const weeks = byMonth ? [] : windowsOver(source, range).filter(({ target }) => hasWeeks(target));
  const firstDay = weeks.at(-1)?.target.firstDayOfWeek ?? source.settings.firstDayOfWeek;
  const whole = {
    start: weekOf(range.start, firstDay).start,
    end: weekOf(range.end, firstDay).end,
  };
  const shown = weeks.length > 0 && !unknownMonthIn(source, whole) ? whole : range;

  const bars = cutRange(
    source,
    shown,
    byMonth ? startsMonth : ({ weekday }) => weekday === firstDay,
  ).map((part) => {
    const entries = entriesOf(daysIn(source, part));
    const counts = countStatuses(entries);
    const week = weeks.findLast(({ start, end }) => start === part.start && end === part.end);
    const office: Status[] = week?.target.otherIsOffice ? ['WFO', 'OTHER'] : ['WFO'];
    return {
      range: part,
      counts,
      total: entries.length,
      office,
      officeDays: sumOf(office, (status) => counts[status]),
      need: week && !week.unknown ? countWindow(source, week).needed : undefined,
    };
  });
  return { byMonth, bars };
}
