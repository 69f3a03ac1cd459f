export type Status = 'WFH' | 'WFO' | 'LEAVE' | 'OTHER';

/** What Quick fill does to the days that it touches. */
export type FillMode = Status | 'CLEAR';

/** A local calendar date, `YYYY-MM-DD`. These sort and compare as text. */
export type DateKey = string;

/** A calendar month, `YYYY-MM`. */
export type MonthKey = string;

/** Both ends are included. */
export interface DateRange {
  start: DateKey;
  end: DateKey;
}

export interface DayEntry {
  date: DateKey;
  status: Status;
  note?: string;
  createdAt: string;
  updatedAt: string;
}

type MonthEntries = Readonly<Record<DateKey, DayEntry>>;

export type Log = Readonly<Record<MonthKey, MonthEntries>>;

/** What each date becomes; null clears it. */
export type Changes = Readonly<Record<DateKey, DayEntry | null>>;

export type StatusCounts = Record<Status, number>;

export interface OfficeTarget {
  unit: 'daysPerWeek' | 'percent';
  value: number;
}

export interface Settings {
  themeMode: 'system' | 'light' | 'dark';
  accent: string;
  statusColors: Readonly<Record<Status, string>>;
  firstDayOfWeek: 0 | 1;
  /** 0 is Sunday. Never empty. */
  workdays: readonly number[];
  reminderEnabled: boolean;
  /** `HH:mm`, local. */
  reminderTime: string;
  reminderWeekdaysOnly: boolean;
  hapticsEnabled: boolean;
  officeTarget?: OfficeTarget;
  onboardingDone: boolean;
  schemaVersion: number;
}

/** All that the user has entered. */
export interface Contents {
  log: Log;
  settings: Settings;
}

export interface Reminder {
  day: DateKey;
  at: Date;
}
