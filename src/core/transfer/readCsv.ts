import type { ImportChoices, ParsedImport, Work } from '../../types/transfer';
import { isRealDate } from '../dates';
import { unguard } from '../formats/formulaGuard';
import { readStatusCell } from './csvColumns';
import {
  isDateCell,
  provenOrder,
  readDateCell,
  withDoubtfulYear,
  type SpelledDate,
} from './csvDates';
import { findLayout, type CsvLayout } from './csvLayout';
import { csvRows, type CsvRow } from './csvRows';
import { createRowCollector, quoted, ROWS_PER_STEP, unreadable } from './rowCollector';

interface DatedRow {
  line: number;
  text: string;
  spelled: SpelledDate;
  word: string;
  note: string | undefined;
}

/** Splitting the text takes about this share of the time, and checking the rows the rest. */
const SPLITTING = 0.7;

function isHeading({ line, cells }: CsvRow, { header, firstDataLine }: CsvLayout): boolean {
  if (line < firstDataLine) return !cells.some(isDateCell);
  // Files that were joined repeat their header.
  return (
    header.length > 0 &&
    header.every((name, column) => name.toLowerCase() === (cells[column] ?? '').toLowerCase())
  );
}

/** A note may hold such lines, but more often a stray quote has taken in the rows below it. */
const holdsRows = (cell: string, separator: string) =>
  cell.includes('\n') &&
  cell
    .split('\n', 20)
    .some(
      (line, index) =>
        index > 0 && line.includes(separator) && line.split(separator, 20).some(isDateCell),
    );

function whyNoDate(cell: string): string {
  if (!cell) return 'It has no date';
  // Spreadsheets count such numbers from different days, so parsed one would be a guess.
  if (/^\d{5}$/.test(cell)) return `${cell} is a number; format the column as dates`;
  return `${quoted(cell)} can't be read as a date such as 2026-03-02`;
}

export function* readCsv(source: string, choices: ImportChoices): Work<ParsedImport> {
  const text = source.replace(/\r\n?/g, '\n');
  const layout = findLayout(text);
  const columns = choices.columns ?? layout.columns;
  if (columns.date === undefined) {
    return unreadable(
      'csv',
      'No column of dates was found. Each row needs a date, a comma and a status, such as 2026-03-02,WFO.',
    );
  }
  const columnQuestion =
    layout.unsure && layout.names.length > 1 ? { names: layout.names, columns } : undefined;
  if (columns.status === undefined) {
    return { ...unreadable('csv', 'No status column was found.'), columnQuestion };
  }

  const { separator } = layout;
  const openColumn =
    (columns.note ?? 0) >= (layout.header.length || layout.names.length) - 1
      ? columns.note
      : undefined;
  const collector = createRowCollector('csv', choices);
  const found: Partial<ParsedImport> = { columnQuestion };
  const dated: DatedRow[] = [];
  let count = 0;

  for (const row of csvRows(text, { separator, openColumn })) {
    if (count++ % ROWS_PER_STEP === 0) yield (SPLITTING * row.end) / text.length;
    const { line, cells } = row;
    if (cells.some((cell) => holdsRows(cell, separator))) found.suspectQuoteLine ??= line;
    if (cells.length === 0 || isHeading(row, layout)) continue;
    const cell = cells[columns.date]?.trim() ?? '';
    const spelled = readDateCell(cell);
    if (row.unclosedQuote) collector.skip(line, () => 'A quote is opened and never closed');
    else if (!spelled) collector.skip(line, () => whyNoDate(cell));
    else if (!isRealDate(spelled.dayFirst)) collector.skipBadDate(line, cell);
    else {
      const note = columns.note === undefined ? undefined : cells[columns.note];
      dated.push({ line, text: cell, spelled, word: cells[columns.status]?.trim() ?? '', note });
    }
  }

  const proven = provenOrder(dated.filter(({ word }) => word).map(({ spelled }) => spelled));
  const doubtful = withDoubtfulYear(dated.map((row) => row.text));
  const order = proven ?? choices.dateOrder;
  // Empty cells without a header are trailing separators, and must not erase notes.
  const hasNotes = Boolean(layout.header[columns.note ?? -1]) || dated.some(({ note }) => note);
  for (const [index, { line, text: cell, spelled, word, note }] of dated.entries()) {
    if (index % ROWS_PER_STEP === 0) yield SPLITTING + ((1 - SPLITTING) * index) / dated.length;
    if (doubtful.has(cell)) {
      collector.skip(line, () => `${quoted(cell)} needs a year of four digits`);
      continue;
    }
    const { dayFirst, monthFirst } = spelled;
    const ambiguous = dayFirst !== monthFirst;
    if (ambiguous && !proven) found.dateQuestion ??= { text: cell, dayFirst, monthFirst };
    if (ambiguous && !order) {
      collector.skip(line, () => `${quoted(cell)} could have the day or the month first`);
      continue;
    }
    const date = spelled[order ?? 'dayFirst'];
    if (cell !== date) found.dateExample ??= { text: cell, date };
    collector.add(
      { line, date, note: hasNotes ? unguard(note ?? '') : undefined },
      word,
      readStatusCell(word),
    );
  }
  return { ...collector.finish(), ...found };
}
