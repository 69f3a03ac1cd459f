import { FIRST_YEAR, LAST_YEAR, MAX_NOTE_LENGTH } from '../../constants/limits';
import type { DateKey, DateRange, Status } from '../../types/model';
import type {
  ImportChoices,
  ImportRow,
  ParsedImport,
  SkippedRow,
  UnknownWord,
} from '../../types/transfer';
import { isWithin } from '../dates';
import { cleanNote, shortenNote, withEllipsis } from '../notes';
import { keyOfWord } from './statusWords';

/** How many rows long work handles between two yields. */
export const ROWS_PER_STEP = 250;
export const ROWS_LISTED = 1000;

const WORDS_OFFERED = 20;
const WORDS_COUNTED = 5000;
const QUOTED_LENGTH = 30;

export const quoted = (text: string) => `“${withEllipsis(text, QUOTED_LENGTH)}”`;

export const rowName = (format: ParsedImport['format'], line: number) =>
  `${format === 'csv' ? 'Line' : 'Entry'} ${line}`;

export const describeUnsupported = (date: DateKey) =>
  `${date} is outside ${FIRST_YEAR}–${LAST_YEAR}`;

export const unreadable = (format: ParsedImport['format'], problem: string): ParsedImport => ({
  ...createRowCollector(format, {}).finish(),
  problem,
});

/** The validation that CSV and JSON rows share. Each row ends up with a day, or is skipped. */
export function createRowCollector(format: ParsedImport['format'], choices: ImportChoices) {
  const rows = new Map<DateKey, ImportRow>();
  /** How many days each line still has, since later lines can take them. */
  const daysOfLine = new Map<number, number>();
  const unknownWords = new Map<string, UnknownWord>();
  const skipped: SkippedRow[] = [];
  const skippedDates = new Set<string>();
  const skippedRanges = new Map<string, DateRange>();
  let skippedCount = 0;
  let rowsWithoutStatus = 0;

  /** The reason is worded only if it will be listed; a file of junk has millions. */
  function skip(line: number, reason: () => string, meant: readonly (string | DateRange)[] = []) {
    skippedCount += 1;
    if (skipped.length < ROWS_LISTED) skipped.push({ line, reason: reason() });
    for (const days of meant) {
      if (typeof days === 'string') skippedDates.add(days);
      else skippedRanges.set(days.start + days.end, days);
    }
  }

  function matchWord(word: string): Status | undefined {
    if (!word) {
      rowsWithoutStatus += 1;
      return choices.status;
    }
    const key = keyOfWord(word);
    const known = unknownWords.get(key);
    if (known) known.rows += 1;
    else if (unknownWords.size < WORDS_COUNTED) unknownWords.set(key, { key, word, rows: 1 });
    return choices.words?.get(key);
  }

  /** `word` is the status as the file writes it, and `known` the status if it is one of ours. */
  function add(
    row: Omit<ImportRow, 'date' | 'status'>,
    dates: readonly DateKey[],
    word: string,
    known: Status | undefined,
  ) {
    const { line } = row;
    const status = known ?? matchWord(word);
    if (!status) {
      skip(line, () => (word ? `${quoted(word)} is not a status` : 'It has no status'), dates);
      return false;
    }
    const note = row.note && (cleanNote(row.note) ?? '');
    if (dates.length > 1) daysOfLine.set(line, dates.length);
    for (const date of dates) {
      const earlier = rows.get(date)?.line;
      rows.set(date, { ...row, date, status, note });
      if (earlier === undefined) continue;
      const left = (daysOfLine.get(earlier) ?? 1) - 1;
      if (left > 0) daysOfLine.set(earlier, left);
      else skip(earlier, () => `${rowName(format, line)} has the same date`);
    }
    return true;
  }

  function finish(): ParsedImport {
    const kept = [...rows.values()];
    const ranges = [...skippedRanges.values()];
    const wasMeant = (day: string) =>
      skippedDates.has(day) || ranges.some((range) => isWithin(day, range));
    const long = kept.filter(({ note = '' }) => note.length > MAX_NOTE_LENGTH);
    for (const row of long) row.note = shortenNote(row.note ?? '');
    for (const row of kept) if (row.noteRest) row.note += row.noteRest;
    return {
      format,
      rows: kept,
      headings: [],
      skipped: skipped.sort((a, b) => a.line - b.line),
      skippedCount,
      wasSkipped: (date) => wasMeant(date) || wasMeant(date.slice(5)),
      rowsWithoutStatus,
      notesShortened: long.length,
      unknownWords: [...unknownWords.values()]
        .sort((a, b) => b.rows - a.rows)
        .slice(0, WORDS_OFFERED),
    };
  }

  return { add, skip, finish };
}
