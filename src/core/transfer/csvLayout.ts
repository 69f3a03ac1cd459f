// Works out a CSV's separator, header and columns from its first rows.
import type { Columns } from '../../types/transfer';
import { isStatus } from '../entries';
import { isDateCell } from './csvDates';
import { csvRows, type CsvRow } from './csvRows';

export interface CsvLayout {
  separator: string;
  header?: CsvRow;
  /** Rows above this line are titles, unless they hold a date. */
  firstDataLine: number;
  columns: Columns;
  /** The column that a typed note, with its unquoted separators, can spill out of. */
  lastColumn: number;
  /** What to call each column when asking the user. */
  names: string[];
  /** Neither the header nor the content settles every column. */
  unsure: boolean;
}

const SEPARATORS = [',', ';', '\t', '|'];
const SAMPLE_ROWS = 200;

const NAMES = {
  date: /^dates?\b/i,
  status: /^status$/i,
  note: /^(note|comment|remark|description|detail|memo)s?\b/i,
};
const STATUS_SYNONYM = /\b(status|state|mode|location|type|where)\b/i;
/** Numbers, times and weekday names: what an extra column holds, and a note does not. */
const FILLER = /^([-+\d\s.,:%]+|(mon|tues?|wed(nes)?|thu(rs?)?|fri|sat(ur)?|sun)(day)?\.?)$/i;

export function readStatusCell(cell: string) {
  const word = cell.trim().toUpperCase();
  return isStatus(word) ? word : undefined;
}

const isStatusCell = (cell: string) => readStatusCell(cell) !== undefined;
const isWords = (cell: string) => cell.trim() !== '' && !FILLER.test(cell) && !isDateCell(cell);
const isData = ({ cells }: CsvRow) => cells.some(isDateCell) || cells.some(isStatusCell);

const namesIn = ({ cells }: CsvRow) =>
  Object.values(NAMES).filter((name) => cells.some((cell) => name.test(cell.trim()))).length;

/** The first item with the highest score, if any scores at all. */
function best<Item>(items: readonly Item[], score: (item: Item) => number): Item | undefined {
  const scores = items.map(score);
  const top = Math.max(0, ...scores);
  return top > 0 ? items[scores.indexOf(top)] : undefined;
}

function sample(text: string, separator: string) {
  const rows: CsvRow[] = [];
  for (const row of csvRows(text, { separator })) {
    if (rows.push(row) === SAMPLE_ROWS) break;
  }
  return { separator, rows };
}

function findHeader(rows: readonly CsvRow[]): CsvRow | undefined {
  // A title may hold a date, but a row with both a date and a status ends the titles.
  const firstEntry = rows.find(({ cells }) => cells.some(isDateCell) && cells.some(isStatusCell));
  const named = rows.find(
    (row) => row.line < (firstEntry?.line ?? Infinity) && !isData(row) && namesIn(row) >= 2,
  );
  const above = rows.slice(0, Math.max(0, rows.findIndex(isData)));
  const wide = above.filter(({ cells }) => cells.filter(Boolean).length >= 2);
  return named ?? wide.findLast((row) => namesIn(row) > 0) ?? wide.at(-1);
}

function findColumns(
  header: readonly string[],
  data: readonly CsvRow[],
  width: number,
  lastColumn: number,
) {
  const all = Array.from({ length: width }, (_, column) => column);
  const named = (name: RegExp) => all.filter((column) => name.test(header[column]?.trim() ?? ''));
  const holding = (test: (cell: string) => boolean) => (column: number) =>
    data.filter(({ cells }) => test(cells[column] ?? '')).length;

  const date =
    named(/^date$/i)[0] ??
    best(named(NAMES.date), holding(isDateCell)) ??
    best(all, holding(isDateCell));
  const [namedNote] = [...named(/^notes?$/i), ...named(NAMES.note)];
  const wordy = all.filter(
    (column) =>
      column !== date &&
      column !== namedNote &&
      column <= lastColumn &&
      holding(isWords)(column) > 0,
  );
  const status =
    named(NAMES.status)[0] ??
    best(all, holding(isStatusCell)) ??
    named(STATUS_SYNONYM)[0] ??
    (wordy.length === 1 ? wordy[0] : undefined);
  if (status === undefined) return { columns: { date, note: namedNote }, unsure: true };
  if (namedNote !== undefined && namedNote !== status)
    return { columns: { date, status, note: namedNote }, unsure: false };

  const spare = wordy.filter((column) => column !== status);
  // Under an English header, a column such as "Employee" must not replace anyone's notes unasked.
  if (named(NAMES.date).length > 0) return { columns: { date, status }, unsure: spare.length > 0 };
  // The first note may come after the sample.
  const blank = [...all, width].find(
    (column) => column > Math.max(status, date ?? 0) && holding(Boolean)(column) === 0,
  );
  return { columns: { date, status, note: spare[0] ?? blank }, unsure: spare.length > 1 };
}

export function findLayout(text: string): CsvLayout {
  const samples = SEPARATORS.map((separator) => sample(text, separator));
  const { separator, rows } =
    best(
      samples,
      (tried) =>
        tried.rows.filter((row) => row.cells.length > 1 && (isData(row) || namesIn(row) > 1))
          .length,
    ) ?? sample(text, ',');

  const header = findHeader(rows);
  const firstDataLine = header ? header.line + 1 : (rows.find(isData)?.line ?? 1);
  const data = rows.filter(({ line }) => line >= firstDataLine);
  const widths = data.filter(isData).map(({ cells }) => cells.length);
  const width = Math.max(header?.cells.length ?? 0, ...widths);
  // Without a header, the shortest row ends at the note or just before it.
  const lastColumn = (header?.cells.length ?? Math.max(3, Math.min(width, ...widths))) - 1;
  const names = Array.from({ length: Math.min(width, lastColumn + 1) }, (_, column) => {
    const example = data.find(({ cells }) => cells[column])?.cells[column];
    return header?.cells[column] || example || `Column ${column + 1}`;
  });
  return {
    separator,
    header,
    firstDataLine,
    lastColumn,
    names,
    ...findColumns(header?.cells ?? [], data, width, lastColumn),
  };
}
