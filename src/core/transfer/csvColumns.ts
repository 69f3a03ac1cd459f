// Finds the date, status and note columns by their header, else by their content.
import type { Columns } from '../../types/transfer';
import { isStatus } from '../entries';
import { best } from '../numbers';
import { isDateCell } from './csvDates';

export interface ColumnGuess {
  columns: Columns;
  /** Another reading is possible, so the user is asked. */
  unsure: boolean;
}

const NAMES = {
  date: /\bdates?\b/i,
  status: /\b(status|state|mode|location|type|where)\b/i,
  note: /\b(note|comment|remark|description|detail|memo|reason)s?\b/i,
};
const LONGEST_NAME = 60;
/** Numbers, times and weekday names: what an extra column holds, and a note does not. */
const FILLER = /^([-+\d\s.,:%]*|(mon|tues?|wed(nes)?|thu(rs?)?|fri|sat(ur)?|sun)(day)?\.?)$/i;

export function readStatusCell(cell: string) {
  const word = cell.trim().toUpperCase();
  return isStatus(word) ? word : undefined;
}

export const isStatusCell = (cell: string) => readStatusCell(cell) !== undefined;

/** How many of a row's cells read like the name of one of our columns. */
export const namesIn = (cells: readonly string[]) =>
  cells.filter(
    (cell) => cell.length <= LONGEST_NAME && Object.values(NAMES).some((name) => name.test(cell)),
  ).length;

const isWords = (cell: string) => !FILLER.test(cell) && !isDateCell(cell);

export function findColumns(
  header: readonly string[],
  data: readonly string[][],
  width: number,
): ColumnGuess {
  let free = Array.from({ length: width }, (_, column) => column);
  let unsure = false;
  const named = (name: RegExp) => free.filter((column) => name.test(header[column]?.trim() ?? ''));
  const holding = (test: (cell: string) => boolean) => (column: number) =>
    data.filter((cells) => test(cells[column] ?? '')).length;
  const wordy = () => free.filter(holding(isWords));

  function take(column: number | undefined) {
    free = free.filter((other) => other !== column);
    return column;
  }

  /** A column where most cells pass the test; of several, one with a fitting name. */
  function mostly(test: (cell: string) => boolean, name: RegExp) {
    const found = free.filter((column) => holding(test)(column) > data.length / 2);
    if (found.length > 1) unsure = true;
    return (
      named(name).find((column) => found.includes(column)) ??
      found[0] ??
      named(name)[0] ??
      best(free, holding(test))
    );
  }

  const date = take(named(/^date$/i)[0] ?? mostly(isDateCell, NAMES.date));
  const namedNote = take(named(/^notes?$/i)[0] ?? named(NAMES.note)[0]);
  const status = take(
    named(/^status$/i)[0] ??
      mostly(isStatusCell, NAMES.status) ??
      (wordy().length === 1 ? wordy()[0] : undefined),
  );
  if (status === undefined || namedNote !== undefined) {
    return { columns: { date, status, note: namedNote }, unsure: unsure || status === undefined };
  }

  // A column such as "Employee" must not replace anyone's notes unasked, so only a nameless one
  // after the status is taken. A blank one may have its first note after the sample.
  const isBlank = (column: number) => holding(Boolean)(column) === 0;
  const note = [...wordy(), ...[...free, width].filter(isBlank)].find(
    (column) => column > status && !header[column],
  );
  const others = free.filter(
    (column) =>
      column !== note && (holding(isWords)(column) || (header[column] && isBlank(column))),
  );
  // A header in another language rules nothing out, so the likeliest column is the first answer.
  const isForeign = !header.some((name) => NAMES.date.test(name));
  const likely =
    isForeign && !wordy().includes(note ?? -1)
      ? wordy().find((column) => column > status)
      : undefined;
  return { columns: { date, status, note: likely ?? note }, unsure: unsure || others.length > 0 };
}
