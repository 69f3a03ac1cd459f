import type { Log, Reminder, Settings } from '../types/model';
import { daysOfMonth, LAST_MONTH_INDEX, monthAt, monthIndex, toDateKey, toMoment } from './dates';
import { entryOn } from './log';

export const REMINDER_TEXT = 'Mark your day: home, office, leave or other?';

/** The reminder's buttons. Android shows three at most. */
export const REMINDER_STATUSES = ['WFH', 'WFO', 'LEAVE'] as const;

const REMINDERS_AHEAD = 14;

/** The next 14 days that need a reminder. Planned days use none up, however many there are. */
export function planReminders(log: Log, settings: Settings, now: Date): Reminder[] {
  const plan: Reminder[] = [];
  if (!settings.reminderEnabled) return plan;
  for (let index = monthIndex(toDateKey(now)); index <= LAST_MONTH_INDEX; index++) {
    for (const { date, weekday } of daysOfMonth(monthAt(index))) {
      if (entryOn(log, date)) continue;
      if (settings.reminderWeekdaysOnly && !settings.workdays.includes(weekday)) continue;
      const at = toMoment(date, settings.reminderTime);
      if (at > now) plan.push({ day: date, at });
      if (plan.length === REMINDERS_AHEAD) return plan;
    }
  }
  return plan;
}
