import { FIRST_YEAR, LAST_YEAR, MAX_NOTE_LENGTH } from '../../constants/limits';
import type { DateKey, Status } from '../../types/model';
import type {
  ImportChoices,
  ImportRow,
  ParsedImport,
  SkippedRow,
  UnknownWord,
} from '../../types/transfer';
import { isRealDate, isSupportedDate } from '../dates';
import { cleanNote, shortenNote, withEllipsis } from '../notes';

/** How many rows long work handles between two yields. */
export const ROWS_PER_STEP = 250;

const SKIPPED_ROWS_LISTED = 1000;
const WORDS_OFFERED = 20;
const WORDS_COUNTED = 5000;
const QUOTED_LENGTH = 30;

export const quoted = (text: string) => `“${withEllipsis(text, QUOTED_LENGTH)}”`;

export const rowName = (format: ParsedImport['format'], line: number) =>
  `${format === 'csv' ? 'Line' : 'Entry'} ${line}`;

export const unreadable = (format: ParsedImport['format'], problem: string): ParsedImport => ({
  ...createRowCollector(format, {}).finish(),
  problem,
});

/** The validation that CSV and JSON rows share. */
export function createRowCollector(format: ParsedImport['format'], { words }: ImportChoices) {
  const rows = new Map<DateKey, ImportRow>();
  const unknownWords = new Map<string, UnknownWord>();
  const skipped: SkippedRow[] = [];
  let skippedCount = 0;

  /** The reason is worded only if it will be listed; a file of junk has millions. */
  function skip(line: number, reason: () => string) {
    skippedCount += 1;
    if (skipped.length < SKIPPED_ROWS_LISTED) skipped.push({ line, reason: reason() });
  }

  const skipBadDate = (line: number, text: string) =>
    skip(line, () => `${quoted(text)} is not a real date`);

  function matchWord(word: string): Status | undefined {
    const key = word.toLowerCase().replace(/\s+/g, ' ');
    const known = unknownWords.get(key);
    if (known) known.rows += 1;
    else if (unknownWords.size < WORDS_COUNTED) unknownWords.set(key, { key, word, rows: 1 });
    return words?.get(key);
  }

  /** `word` is the status as the file writes it, and `known` the status if it is one of ours. */
  function add(row: Omit<ImportRow, 'status'>, word: string, known: Status | undefined) {
    const { line, date } = row;
    if (!isRealDate(date)) return skipBadDate(line, date);
    if (!isSupportedDate(date))
      return skip(line, () => `${date} is outside ${FIRST_YEAR}–${LAST_YEAR}`);
    if (!word) return skip(line, () => 'It has no status');
    const status = known ?? matchWord(word);
    if (!status) return skip(line, () => `${quoted(word)} is not a status`);
    const earlier = rows.get(date);
    if (earlier) skip(earlier.line, () => `${rowName(format, line)} has the same date`);
    rows.set(date, { ...row, status, note: row.note && (cleanNote(row.note) ?? '') });
  }

  function finish(): ParsedImport {
    const kept = [...rows.values()];
    const long = kept.filter(({ note = '' }) => note.length > MAX_NOTE_LENGTH);
    for (const row of long) row.note = shortenNote(row.note ?? '');
    for (const row of kept) if (row.noteRest) row.note += row.noteRest;
    skipped.sort((a, b) => a.line - b.line);
    const [first] = skipped;
    const cause = first
      ? `Every row was skipped. ${rowName(format, first.line)}: ${first.reason}.`
      : 'It has no entries.';
    return {
      format,
      rows: kept,
      skipped,
      skippedCount,
      notesShortened: long.length,
      unknownWords: [...unknownWords.values()]
        .sort((a, b) => b.rows - a.rows)
        .slice(0, WORDS_OFFERED),
      problem: kept.length === 0 ? cause : undefined,
    };
  }

  return { add, skip, skipBadDate, finish };
}
