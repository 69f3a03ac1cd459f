import type { Reminder } from '../types/model';
import { LAST_MONTH_INDEX, monthAt, monthIndex, toDateKey, toMoment } from './dates';
import { monthDays, type DaySource } from './day';

export const REMINDER_TEXT = 'Mark your day: home, office, leave or other?';

/** The reminder's buttons. Android shows three at most. */
export const REMINDER_STATUSES = ['WFH', 'WFO', 'LEAVE'] as const;

const REMINDERS_AHEAD = 14;

/** The next 14 days that need a reminder. Planned days use none up, however many there are. */
export function planReminders(source: DaySource, now: Date): Reminder[] {
  const { settings } = source;
  const plan: Reminder[] = [];
  if (!settings.reminderEnabled) return plan;
  for (let index = monthIndex(toDateKey(now)); index <= LAST_MONTH_INDEX; index++) {
    for (const { date, entry, isWorkday } of monthDays(source, monthAt(index))) {
      if (entry || (settings.reminderWeekdaysOnly && !isWorkday)) continue;
      const at = toMoment(date, settings.reminderTime);
      if (at > now) plan.push({ day: date, at });
      if (plan.length === REMINDERS_AHEAD) return plan;
    }
  }
  return plan;
}
