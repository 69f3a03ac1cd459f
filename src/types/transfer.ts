import type { DateKey, DateRange, DayEntry, Log, Settings, Status } from './model';

/** Long work. It yields the share that is done, so that its caller can let the screen paint. */
export type Work<Result> = Generator<number, Result, void>;

export interface ExportOptions {
  format: 'json' | 'csv';
  /** Everything, when absent. */
  range?: DateRange;
  includeNotes: boolean;
}

export type DateOrder = 'dayFirst' | 'monthFirst';

/** Positions in a CSV row. */
export type Columns = Partial<Record<'date' | 'status' | 'note', number>>;

/** What the user has settled about a file that does not settle it itself. */
export interface ImportChoices {
  dateOrder?: DateOrder;
  /** By `UnknownWord.key`. */
  words?: ReadonlyMap<string, Status | undefined>;
  columns?: Columns;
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

/** What a file holds, read under the user's choices. */
export interface ParsedImport {
  format: ExportOptions['format'];
  rows: ImportRow[];
  skippedCount: number;
  /** The first of the skipped rows. */
  skipped: SkippedRow[];
  notesShortened: number;
  unknownWords: UnknownWord[];
  /** Why nothing can be imported. */
  problem?: string;
  /** A date that was spelled another way, and what it became. */
  dateExample?: { text: string; date: DateKey };
  /** A date that can be read in two ways. */
  dateQuestion?: { text: string } & Record<DateOrder, DateKey>;
  columnQuestion?: { names: string[]; columns: Columns };
  /** The first line whose quoted text takes in lines that look like rows. */
  suspectQuoteLine?: number;
  settings?: Partial<Settings>;
}

export type ImportMode = 'merge' | 'replace';

export interface Conflict {
  before: DayEntry;
  after: DayEntry;
}

export interface ImportPlan {
  from: Log;
  to: Log;
  conflicts: Conflict[];
  daysRemoved: number;
  notesLost: number;
  keepsBackup: boolean;
  tooLarge: boolean;
}

export type ImportDetails = Pick<ParsedImport, 'format' | 'skipped' | 'skippedCount'> &
  Pick<ImportPlan, 'conflicts'>;
