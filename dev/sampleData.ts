import { daysOfMonth, isWithin, monthsOf, shiftDate, weekdayOf } from '../src/core/dates';
import { editEntry } from '../src/core/entries';
import { keyOfMonth, SETTINGS_KEY } from '../src/core/formats/records';
import { DEFAULT_SETTINGS } from '../src/core/formats/settingsRecord';
import { toLog } from '../src/core/log';
import type { DateKey, DayEntry, Settings, Status } from '../src/types/model';

const NOTES = ['Client visit', 'Team day', 'Dentist at 3', 'Train strike', 'Quarterly planning'];

function statusFor(date: DateKey, index: number): Status {
  if (index % 67 >= 62 || index % 23 === 4) return 'LEAVE';
  if (index % 29 === 7) return 'OTHER';
  return [2, 3, 4].includes(weekdayOf(date)) && index % 7 !== 3 ? 'WFO' : 'WFH';
}

/** A made-up hybrid routine: every workday in the given number of days before today. */
export function sampleEntries(today: DateKey, days: number): DayEntry[] {
  const range = { start: shiftDate(today, -days), end: shiftDate(today, -1) };
  const workdays = monthsOf(range)
    .flatMap(daysOfMonth)
    .filter(({ date, weekday }) => isWithin(date, range) && weekday % 6 !== 0);
  return workdays.map(({ date }, place, dates) => {
    // Counted from today, so that a longer history has the same recent months.
    const index = dates.length - place;
    const note = index % 6 === 2 ? NOTES[index % NOTES.length] : undefined;
    return editEntry(
      undefined,
      { date, status: statusFor(date, index), note },
      `${date}T17:00:00.000Z`,
    );
  });
}

/** Settings that put every feature to use. */
export const SAMPLE_SETTINGS: Partial<Settings> = {
  officeTarget: { amount: 3, unit: 'days', window: 'week' },
  holidayRegion: 'GB-ENG',
  usualWeek: { 1: 'WFH', 2: 'WFO', 3: 'WFO', 4: 'WFO', 5: 'WFH' },
  allowances: [
    { name: 'Leave', statuses: ['LEAVE'], days: 25, renews: '01-01' },
    { name: 'Home days', statuses: ['WFH'], days: 120, renews: '04-06' },
  ],
};

/** Storage as it would stand for someone past onboarding with these entries. */
export function recordsFor(
  entries: readonly DayEntry[],
  settings: Partial<Settings> = {},
): Record<string, string> {
  const months = Object.entries(toLog(entries)).map(([month, record]) => [
    keyOfMonth(month),
    JSON.stringify(record),
  ]);
  return {
    ...Object.fromEntries(months),
    [SETTINGS_KEY]: JSON.stringify({ ...DEFAULT_SETTINGS, onboardingDone: true, ...settings }),
  };
}
