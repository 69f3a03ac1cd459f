// Works out a CSV's separator and header from its first rows.
import { best } from '../numbers';
import { findColumns, isStatusCell, namesIn, type ColumnGuess } from './csvColumns';
import { isDateCell } from './csvDates';
import { csvRows, type CsvRow } from './csvRows';

export interface CsvLayout extends ColumnGuess {
  separator: string;
  /** Empty when the file has none. */
  header: string[];
  /** Rows above this line are titles, unless they hold a date. */
  firstDataLine: number;
  /** What to call each column when asking the user. */
  names: string[];
}

const SEPARATORS = [',', ';', '\t', '|'];
const SAMPLE_ROWS = 200;
const SAMPLE_LENGTH = 65_536;

const hasDate = ({ cells }: CsvRow) => cells.some(isDateCell);
const hasStatus = ({ cells }: CsvRow) => cells.some(isStatusCell);
const filled = ({ cells }: CsvRow) => cells.filter(Boolean).length;

function sample(text: string, separator: string) {
  const rows: CsvRow[] = [];
  for (const row of csvRows(text.slice(0, SAMPLE_LENGTH), { separator })) {
    if (row.cells.length > 0 && rows.push(row) === SAMPLE_ROWS) break;
  }
  return { separator, rows };
}

function findHeader(rows: readonly CsvRow[]): CsvRow | undefined {
  const wideRowsAbove = (end: CsvRow | undefined) =>
    rows.filter((row) => row.line < (end?.line ?? Infinity) && filled(row) >= 2 && !hasDate(row));
  // A title may hold a date, but a row with both a date and a status ends the titles.
  const named = wideRowsAbove(rows.find((row) => hasDate(row) && hasStatus(row))).find(
    ({ cells }) => namesIn(cells) >= 2,
  );
  const above = wideRowsAbove(rows.find(hasDate));
  // Unknown words are a header if they name every column, and otherwise a title with a comma in it.
  const widest = Math.max(...rows.filter(hasDate).map(filled));
  return (
    named ??
    above.findLast(({ cells }) => namesIn(cells) > 0) ??
    above.findLast((row) => filled(row) >= widest && !hasStatus(row))
  );
}

export function findLayout(text: string): CsvLayout {
  const isSplitWell = (row: CsvRow) =>
    row.cells.length > 1 && (hasDate(row) || namesIn(row.cells) > 1);
  const { separator, rows } =
    best(
      SEPARATORS.map((tried) => sample(text, tried)),
      (tried) => tried.rows.filter(isSplitWell).length,
    ) ?? sample(text, ',');

  const headerRow = findHeader(rows);
  const header = headerRow?.cells.slice(0, headerRow.cells.findLastIndex(Boolean) + 1) ?? [];
  const firstDataLine = headerRow
    ? headerRow.line + 1
    : (rows.find((row) => hasDate(row) || hasStatus(row))?.line ?? 1);
  const data = rows
    .filter((row) => row.line >= firstDataLine && hasDate(row))
    .map(({ cells }) => cells);

  // Past the header, the shortest row ends at the note or just before it; longer ones spill.
  const widths = data.map((cells) => cells.length);
  const width = Math.max(
    header.length,
    Math.min(Math.max(0, ...widths), Math.max(3, Math.min(...widths))),
  );
  const names = Array.from(
    { length: width },
    (_, column) =>
      header[column] || data.find((cells) => cells[column])?.[column] || `Column ${column + 1}`,
  );
  return { separator, header, firstDataLine, names, ...findColumns(header, data, width) };
}
