import type { ImportChoices, ParsedImport, Work } from '../../types/transfer';
import type { DaySource } from '../day';
import { isDateCell } from './csvDates';
import { collectDays } from './csvDays';
import { createFieldReader, whyNoDate, type RowFields } from './csvFields';
import { guessRoles, spillingNote } from './csvRoles';
import { findTable, rowsOf } from './csvTable';
import { possibleDaysIn } from './dateOrder';
import { createRowCollector, ROWS_LISTED, ROWS_PER_STEP, unreadable } from './rowCollector';
import { suggestStatus } from './statusWords';

/** Splitting the text is about this much of the work. */
const SPLITTING = 0.7;
const LINES_CHECKED = 10;

/** A stray quote that a later one happens to close takes whole rows into its cell. */
const holdsRows = (cell: string, separator = ',') =>
  cell.includes('\n') &&
  cell
    .split('\n', LINES_CHECKED)
    .slice(1)
    .some((line) => {
      const cells = line.split(separator);
      return cells.some(isDateCell) && (cells.length > 2 || cells.some(suggestStatus));
    });

/** Text to rows, a role for each column, rows to days. */
export function* readCsv(
  original: string,
  choices: ImportChoices,
  source: DaySource,
): Work<ParsedImport> {
  const text = original.replace(/\r\n?/g, '\n');
  const table = findTable(text);
  const { separator, header } = table;
  const roles = choices.roles ?? guessRoles(table);
  const readFields = createFieldReader(roles, header);
  const collector = createRowCollector('csv', choices);
  const headings: ParsedImport['headings'] = [];
  const dated: RowFields[] = [];
  const examples: string[] = [];
  const noteExamples = (cells: readonly string[]) =>
    cells.forEach((cell, column) => (examples[column] ||= cell.trim()));
  const columns = () =>
    Array.from({ length: Math.max(roles.length, examples.length) }, (_, column) => ({
      name: header[column]?.trim() || `Column ${column + 1}`,
      isHeaded: Boolean(header[column]),
      example: examples[column] ?? '',
      role: roles[column] ?? 'ignore',
    }));

  if (!roles.includes('date')) {
    table.sample.forEach(noteExamples);
    const advice = 'Each row needs a date and a status, such as 2026-03-02,WFO.';
    return { ...unreadable('csv', `No column of dates was found. ${advice}`), columns: columns() };
  }

  let suspectQuoteLine: number | undefined;
  let count = 0;
  for (const row of rowsOf(text, separator, spillingNote(table, roles))) {
    if (count++ % ROWS_PER_STEP === 0) yield (SPLITTING * row.end) / text.length;
    const { line, cells } = row;
    if (cells.length === 0) continue;
    if (cells.some((cell) => holdsRows(cell, separator))) suspectQuoteLine ??= line;
    if (headings.length < ROWS_LISTED && table.isHeading(row)) {
      headings.push({ line, text: cells.filter(Boolean).join(', ') });
      continue;
    }
    noteExamples(cells);
    const fields = readFields(row);
    const dateCell = cells[roles.indexOf('date')]?.trim() ?? '';
    if (fields) dated.push(fields);
    else collector.skip(line, () => whyNoDate(dateCell), possibleDaysIn(dateCell));
  }

  // Empty cells without a heading are trailing separators, and must not erase notes.
  const hasNotes =
    roles.some((role, column) => role === 'note' && header[column]) ||
    dated.some(({ note, fault }) => note && !fault);
  const work = collectDays(dated, { choices, source, collector, hasNotes });
  let step = work.next();
  for (; !step.done; step = work.next()) yield SPLITTING + (1 - SPLITTING) * step.value;

  // Our own exports and Excel's end each row with CRLF, and break a note's lines with LF alone.
  if (suspectQuoteLine && original.split('\r\n').length - 1 === count) suspectQuoteLine = undefined;
  return { ...step.value, headings, columns: columns(), suspectQuoteLine };
}
