import type { DateKey, DateRange, DayEntry, Log, Settings, Status } from './model';

/** Long work. It yields the share that is done, so that its caller can let the screen paint. */
export type Work<Result> = Generator<number, Result, void>;

export interface ExportOptions {
  format: 'json' | 'csv';
  /** Everything, when absent. */
  range?: DateRange;
  includeNotes: boolean;
}

export interface ImportSource {
  name: string;
  text: string;
  /** One of the app's own backups, which may hold no days. */
  isBackup?: boolean;
}

export type DateOrder = 'dayFirst' | 'monthFirst';

/** A status stands for a column of ticks for it, and `tick` for one whose heading is the word to match. */
export type Role = 'date' | 'endDate' | 'status' | 'note' | 'tick' | Status | 'ignore';

/** What the user has said about a file. Each outranks what the file suggests. */
export interface ImportChoices {
  /** One for each column. */
  roles?: readonly Role[];
  dateOrder?: DateOrder;
  /** For dates without one. */
  year?: number;
  /** For rows without one. */
  status?: Status;
  /** By `UnknownWord.key`. */
  words?: ReadonlyMap<string, Status | undefined>;
}

export interface ImportRow {
  /** A CSV line, or a place in the JSON list, counted from 1. */
  line: number;
  date: DateKey;
  status: Status;
  /** Absent when the file has no notes at all, which keeps the existing ones. */
  note?: string;
  /** What the app's own export holds of a note past the limit. */
  noteRest?: string;
  createdAt?: string;
  updatedAt?: string;
}

export interface SkippedRow {
  line: number;
  reason: string;
}

export interface UnknownWord {
  key: string;
  word: string;
  rows: number;
}

export interface Column {
  name: string;
  isHeaded: boolean;
  /** Its first text, or empty if it has none. */
  example: string;
  role: Role;
}

/** What a file holds, read under the user's choices. Each line is in `rows`, `headings` or `skipped`. */
export interface ParsedImport {
  format: ExportOptions['format'];
  rows: ImportRow[];
  headings: { line: number; text: string }[];
  skippedCount: number;
  /** The first of the skipped rows. */
  skipped: SkippedRow[];
  /** Whether a skipped row may have meant this date. */
  wasSkipped(date: DateKey): boolean;
  notesShortened: number;
  unknownWords: UnknownWord[];
  /** Why nothing can be imported, where no answer would help. */
  problem?: string;
  columns?: Column[];
  /** A date that was spelled another way, and what it became. */
  dateExample?: { text: string; date: DateKey };
  /** A date whose day and month are both numbers, and the order in use, if any. */
  order?: { text: string; value: DateOrder | undefined };
  /** A date that has no year. */
  yearless?: string;
  rowsWithoutStatus: number;
  rangesFilled?: number;
  /** The first line whose quoted text takes in lines that look like rows. */
  suspectQuoteLine?: number;
  settings?: Partial<Settings>;
  hadReminder?: boolean;
}

export type ImportMode = 'merge' | 'replace';

export interface Conflict {
  before: DayEntry;
  after: DayEntry;
}

export interface ImportPlan {
  from: Log;
  to: Log;
  /** Set where they would change anything. */
  settings?: Partial<Settings>;
  conflicts: Conflict[];
  /** Days that Replace all keeps, because their rows were only skipped. */
  daysSpared: number;
  daysRemoved: number;
  notesLost: number;
  keepsBackup: boolean;
  tooLarge: boolean;
}

export type ImportDetails = Pick<ParsedImport, 'format' | 'headings' | 'skipped' | 'skippedCount'> &
  Pick<ImportPlan, 'conflicts'>;
