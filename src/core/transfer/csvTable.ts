// The first stage: how a text splits into rows, and which of them are headings.
import { best, sumOf } from '../numbers';
import { isDateCell, readDateCell } from './csvDates';
import { guessRoles, namesIn } from './csvRoles';
import { csvRows, type CsvRow } from './csvRows';
import { readStatusWord, suggestStatus } from './statusWords';
import { typedRows } from './typedLines';

export interface CsvTable {
  /** Undefined for typed lines. */
  separator: string | undefined;
  /** Empty when the file has none. */
  header: readonly string[];
  /** The first rows that hold a date. */
  sample: readonly (readonly string[])[];
  isHeading(row: CsvRow): boolean;
}

const SEPARATORS = [',', ';', '\t', '|'];
const SAMPLE_ROWS = 200;
const SAMPLE_LENGTH = 65_536;

export const rowsOf = (text: string, separator: string | undefined, openColumn?: number) =>
  separator ? csvRows(text, { separator, openColumn }) : typedRows(text);

const hasDate = ({ cells }: CsvRow) => cells.some(isDateCell);
const hasStatus = ({ cells }: CsvRow) => cells.some(readStatusWord);
const filled = ({ cells }: CsvRow) => cells.filter(Boolean).length;

/** A misspelt date counts too, so that its row is skipped with a reason and never passes for a title. */
const looksLikeDay = (row: CsvRow) =>
  hasDate(row) ||
  row.cells.some((cell) =>
    /^(\d\d?\W{0,2}\p{L}{3}|\d\d?[-–/.]\d|\d+[-/.]\d+[-/.]|\p{L}{3,9}\.? \d\d?\W+\d)/u.test(cell),
  );

function trySplitting(text: string, separator: string | undefined) {
  const rows: CsvRow[] = [];
  for (const row of rowsOf(text.slice(0, SAMPLE_LENGTH), separator)) {
    if (row.cells.length > 0 && rows.push(row) === SAMPLE_ROWS) break;
  }
  // A comma cuts "Dec 17, 2026" in two, so a date without its year counts for little.
  const worth = (row: CsvRow) =>
    row.cells.some((cell) => readDateCell(cell)?.year) || namesIn(row.cells) > 1
      ? 3
      : Number(hasDate(row));
  // Almost any file splits as typed lines, so those must do twice as well as a separator.
  const score =
    sumOf(
      rows.filter(({ cells }) => cells.length > 1),
      worth,
    ) * (separator ? 2 : 1);
  return { separator, rows, score };
}

function findHeader(rows: readonly CsvRow[]): CsvRow | undefined {
  const titlesAbove = (end: CsvRow | undefined) =>
    rows.filter((row) => row.line < (end?.line ?? Infinity) && !looksLikeDay(row));
  // A title may hold a date, but a row with both a date and a status ends the titles.
  const named = titlesAbove(rows.find((row) => hasDate(row) && row.cells.some(suggestStatus))).find(
    ({ cells }) => namesIn(cells) >= 2,
  );
  const widest = Math.max(...rows.filter(hasDate).map(filled));
  const above = titlesAbove(rows.find(hasDate)).filter((row) => filled(row) >= Math.min(2, widest));
  // Unknown words are a header if they name every column, and otherwise a title with a comma in it.
  return (
    named ??
    above.findLast(({ cells }) => namesIn(cells) > 0) ??
    above.findLast((row) => filled(row) >= widest && row.cells.filter(readStatusWord).length !== 1)
  );
}

export function findTable(text: string): CsvTable {
  const tries = [...SEPARATORS, undefined].map((separator) => trySplitting(text, separator));
  const { separator, rows } = best(tries, ({ score }) => score) ?? trySplitting(text, ',');
  const header = findHeader(rows);
  const headerText = header?.cells.join().toLowerCase();
  const firstDataLine = header
    ? header.line + 1
    : (rows.find((row) => looksLikeDay(row) || hasStatus(row))?.line ?? 1);
  return {
    separator,
    header: header?.cells ?? [],
    sample: rows
      .filter((row) => row.line >= firstDataLine && hasDate(row))
      .map(({ cells }) => cells),
    isHeading: (row) =>
      row.line < firstDataLine
        ? !looksLikeDay(row)
        : row.cells.length === header?.cells.length &&
          row.cells.join().toLowerCase() === headerText,
  };
}

/** Equal for two texts to which the same answers about columns and dates apply. */
export function shapeOf(text: string) {
  const table = findTable(text);
  return [table.separator, table.header, guessRoles(table)].join('|');
}
