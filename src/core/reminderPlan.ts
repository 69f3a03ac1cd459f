import type { Reminder, Settings } from '../types/model';
import { LAST_MONTH_INDEX, monthAt, monthIndex, toDateKey, toMoment } from './dates';
import { dayOn, monthDays, type Day, type DaySource } from './day';

export const REMINDER_TEXT = 'Mark your day: home, office, leave or other?';

/** The reminder's buttons. Android shows three at most. */
export const REMINDER_STATUSES = ['WFH', 'WFO', 'LEAVE'] as const;

const REMINDERS_AHEAD = 14;

const needsReminder = ({ entry, isWorkday }: Day, settings: Settings) =>
  settings.reminderEnabled && !entry && (isWorkday || !settings.reminderWeekdaysOnly);

/** Android can be an hour late, and a reminder whose time has passed cannot be scheduled again. */
export const isStillOwed = (source: DaySource, { day, at }: Reminder, now: Date) =>
  day === toDateKey(now) && at <= now && needsReminder(dayOn(source, day), source.settings);

/** The next 14 days that need a reminder. Planned days use none up, however many there are. */
export function planReminders(source: DaySource, now: Date): Reminder[] {
  const { settings } = source;
  const plan: Reminder[] = [];
  if (!settings.reminderEnabled) return plan;
  for (let index = monthIndex(toDateKey(now)); index <= LAST_MONTH_INDEX; index++) {
    for (const day of monthDays(source, monthAt(index))) {
      if (!needsReminder(day, settings)) continue;
      const at = toMoment(day.date, settings.reminderTime);
      if (at > now) plan.push({ day: day.date, at });
      if (plan.length === REMINDERS_AHEAD) return plan;
    }
  }
  return plan;
}
