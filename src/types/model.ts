export type Status = 'WFH' | 'WFO' | 'LEAVE' | 'OTHER';

/** What Quick fill does to the days that it touches. */
export type FillMode = Status | 'CLEAR';

/** Which days a list shows. Without one, it shows every marked day. */
export type DayFilter = Status | 'UNMARKED';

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

export type MonthEntries = Readonly<Record<DateKey, DayEntry>>;

export type Log = Readonly<Record<MonthKey, MonthEntries>>;

/** What each date becomes; null clears it. */
export type Changes = Readonly<Record<DateKey, DayEntry | null>>;

export type StatusCounts = Record<Status, number>;

export interface OfficeTarget {
  /** Of a rolling target, for one week. */
  amount: number;
  unit: 'days' | 'percent';
  window: 'week' | 'month' | 'quarter' | 'rolling';
  /** Rolling only: the length of the run, and how many of its weeks count. */
  weeks?: number;
  best?: number;
  /** Rolling only: extra days make up for other weeks. On when absent. */
  carryOver?: boolean;
  /** What holidays, Leave and Other do. `lower` when absent. */
  daysOff?: 'lower' | 'office' | 'ignore';
  otherIsOffice?: boolean;
  start?: DateKey;
  /** Set once the setting of that name has changed, since a target keeps its weeks. */
  firstDayOfWeek?: 0 | 1;
}

export interface OwnHoliday {
  date: DateKey;
  name: string;
  everyYear: boolean;
}

export interface Allowance {
  name: string;
  statuses: readonly Status[];
  /** A year. */
  days: number;
  /** `MM-DD` */
  renews: string;
}

export interface AutoBackup {
  enabled: boolean;
  folder: string;
  /** The only files that it may remove: those that it wrote, oldest first. */
  files: readonly { id: string; date: DateKey; days: number }[];
  failed?: boolean;
}

/** The settings that keep their earlier values, so that a change leaves the past alone. */
export type DatedRule = 'workdays' | 'officeTarget' | 'holidayRegion';

export interface EarlierValue<Rule extends DatedRule> {
  /** Its last day. */
  until: DateKey;
  value: NonNullable<Settings[Rule]> | null;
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
  /** Calendar has offered a target, which it does once. */
  targetOffered?: boolean;
  holidayRegion?: string;
  /** Without a date, it is off every year. */
  holidaysOff?: readonly { name: string; date?: DateKey }[];
  ownHolidays?: readonly OwnHoliday[];
  /** Oldest first. */
  earlier?: { [Rule in DatedRule]?: readonly EarlierValue<Rule>[] };
  /** By weekday. */
  usualWeek?: Readonly<Partial<Record<number, Status>>>;
  allowances?: readonly Allowance[];
  /** For reports and the names of files. */
  ownerName?: string;
  /** Summary's last custom range. */
  customRange?: DateRange;
  autoBackup?: AutoBackup;
  /** When a full backup last went to the share sheet, which does not say whether it was sent. */
  lastShared?: DateKey;
  /** The day on which Calendar's advice to back up was last put off. */
  backupAdvice?: DateKey | 'off';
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
