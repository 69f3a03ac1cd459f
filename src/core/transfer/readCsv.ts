import type { DateOrder, ImportChoices, Reading, Work } from '../../types/transfer';
import { isRealDate } from '../dates';
import { isDateCell, readDateCell, type SpelledDate } from './csvDates';
import { findLayout, readStatusCell, type CsvLayout } from './csvLayout';
import { csvRows, type CsvRow } from './csvRows';
import { unguard } from './formulaGuard';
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
    header?.cells.every(
      (name, column) => name.toLowerCase() === (cells[column] ?? '').toLowerCase(),
    ) ?? false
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

/** The order that the file's own dates prove, unless they prove both. */
function provenOrder(rows: readonly DatedRow[]): DateOrder | undefined {
  const orders = (['dayFirst', 'monthFirst'] as const).filter((order) =>
    rows.some(({ spelled }) => spelled.proves === order),
  );
  return orders.length === 1 ? orders[0] : undefined;
}

export function* readCsv(source: string, choices: ImportChoices): Work<Reading> {
  const text = source.replace(/\r\n?/g, '\n');
  const layout = findLayout(text);
  const columns = choices.columns ?? layout.columns;
  if (columns.date === undefined) {
    return unreadable(
      'csv',
      'No dates were found. Each row needs a date and a status, such as 2026-03-02,WFO.',
    );
  }
  const columnQuestion =
    layout.unsure && layout.names.length > 1 ? { names: layout.names, columns } : undefined;
  if (columns.status === undefined) {
    return { ...unreadable('csv', 'No status column was found.'), columnQuestion };
  }

  const { separator } = layout;
  const openColumn = columns.note === layout.lastColumn ? columns.note : undefined;
  const collector = createRowCollector('csv', choices);
  const found: Partial<Reading> = { columnQuestion };
  const dated: DatedRow[] = [];
  let count = 0;

  for (const row of csvRows(text, { separator, openColumn })) {
    if (count++ % ROWS_PER_STEP === 0) yield (SPLITTING * row.end) / text.length;
    const { line, cells } = row;
    if (cells.some((cell) => holdsRows(cell, separator))) found.suspectQuoteLine ??= line;
    if (isHeading(row, layout)) continue;
    const cell = cells[columns.date]?.trim() ?? '';
    const spelled = readDateCell(cell);
    if (row.unclosedQuote) collector.skip(line, () => 'A quote is opened and never closed');
    else if (!cell) collector.skip(line, () => 'It has no date');
    // Spreadsheets count such numbers from different days, so reading one would be a guess.
    else if (/^\d{5}$/.test(cell))
      collector.skip(line, () => `${cell} is a number; format the column as dates`);
    else if (!spelled || !isRealDate(spelled.dayFirst)) collector.skipBadDate(line, cell);
    else {
      const note = columns.note === undefined ? undefined : cells[columns.note];
      dated.push({ line, text: cell, spelled, word: cells[columns.status]?.trim() ?? '', note });
    }
  }

  const proven = provenOrder(dated);
  const order = proven ?? choices.dateOrder;
  const hasNotes = dated.some(({ note }) => note !== undefined);
  for (const [index, { line, text: cell, spelled, word, note }] of dated.entries()) {
    if (index % ROWS_PER_STEP === 0) yield SPLITTING + ((1 - SPLITTING) * index) / dated.length;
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
