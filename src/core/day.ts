// What a date is. Every feature asks here, so that they all agree.
import type {
  Contents,
  DateKey,
  DateRange,
  DayEntry,
  MonthEntries,
  MonthKey,
  Settings,
  Status,
} from '../types/model';
import { spansOf } from './datedRules';
import { dayNumberOf, daysOfMonth, isWithin, monthOf, monthsOf, type CalendarDay } from './dates';
import { holidaysOfMonth } from './holidays/holidays';
import { formatMonth } from './wording';

/** All that the rules need to know. The app's state is one. */
export interface DaySource extends Contents {
  today: DateKey;
  /** Whether every month has been tried. `failed`: storage could not even be opened. */
  history: 'loading' | 'loaded' | 'failed';
  /** Stored months that `log` does not hold, because they are still loading or unreadable. */
  unreadMonths: ReadonlySet<MonthKey>;
}

export interface Day extends CalendarDay {
  entry: DayEntry | undefined;
  /** False while its month is unread, when the day may only look unmarked. */
  known: boolean;
  /** By the work week that held on that date. */
  inWorkWeek: boolean;
  holiday: string | undefined;
  /** In the work week, and no holiday. */
  isWorkday: boolean;
  /** A workday that is known to have no entry. */
  isOpen: boolean;
  /** What the usual week suggests for an open day. */
  usual: Status | undefined;
}

export const isMonthKnown = ({ history, unreadMonths }: DaySource, month: MonthKey) =>
  history !== 'failed' && !unreadMonths.has(month);

interface BuiltMonth {
  entries: MonthEntries | undefined;
  known: boolean;
  days: readonly Day[];
}

const DAY_RULES = [
  'workdays',
  'holidayRegion',
  'holidaysOff',
  'ownHolidays',
  'earlier',
  'usualWeek',
] as const;

const built = new WeakMap<Settings, Map<MonthKey, BuiltMonth>>();
let lastSettings: Settings | undefined;

/** Settings that differ only in such things as the theme share their days. */
function monthsBuiltFor(settings: Settings) {
  if (!built.has(settings)) {
    const last = lastSettings;
    const shared =
      last && DAY_RULES.every((rule) => last[rule] === settings[rule]) && built.get(last);
    built.set(settings, shared || new Map());
    lastSettings = settings;
  }
  return built.get(settings);
}

type PlainDay = Pick<Day, 'date' | 'weekday' | 'inWorkWeek' | 'holiday'>;

function plainDaysOf(settings: Settings, month: MonthKey): PlainDay[] {
  const holidays = holidaysOfMonth(settings, month).filter(({ off }) => !off);
  const workWeeks = spansOf(settings, 'workdays');
  return daysOfMonth(month).map(({ date, weekday }) => ({
    date,
    weekday,
    inWorkWeek: workWeeks.some((week) => isWithin(date, week) && week.value.includes(weekday)),
    holiday: holidays.flatMap((day) => (day.date === date ? day.name : [])).join(', ') || undefined,
  }));
}

function makeDay(
  { usualWeek }: Settings,
  plain: PlainDay,
  entry: DayEntry | undefined,
  known: boolean,
): Day {
  const { date, weekday, inWorkWeek, holiday } = plain;
  const isWorkday = inWorkWeek && holiday === undefined;
  const isOpen = isWorkday && known && !entry;
  const usual = isOpen ? usualWeek?.[weekday] : undefined;
  return { date, weekday, entry, known, inWorkWeek, holiday, isWorkday, isOpen, usual };
}

/** A day that has not changed stays the same object, so a mark redraws one cell. */
export function monthDays(source: DaySource, month: MonthKey): readonly Day[] {
  const { settings } = source;
  const entries = source.log[month];
  const known = isMonthKnown(source, month);
  const before = monthsBuiltFor(settings)?.get(month);
  if (before && before.entries === entries && before.known === known) return before.days;

  const days = before
    ? before.days.map((day) =>
        day.entry === entries?.[day.date] && day.known === known
          ? day
          : makeDay(settings, day, entries?.[day.date], known),
      )
    : plainDaysOf(settings, month).map((day) => makeDay(settings, day, entries?.[day.date], known));
  monthsBuiltFor(settings)?.set(month, { entries, known, days });
  return days;
}

export const dayOn = (source: DaySource, date: DateKey) =>
  monthDays(source, monthOf(date))[dayNumberOf(date) - 1] as Day;

export const daysIn = (source: DaySource, range: DateRange): Day[] =>
  monthsOf(range).flatMap((month) =>
    monthDays(source, month).slice(
      month === monthOf(range.start) ? dayNumberOf(range.start) - 1 : 0,
      month === monthOf(range.end) ? dayNumberOf(range.end) : undefined,
    ),
  );

/** Why a figure that needs this month shows no number. */
export const describeUnknown = ({ history }: DaySource, month: MonthKey) =>
  history === 'loading' ? 'Reading your days…' : `Couldn't read ${formatMonth(month)}`;
