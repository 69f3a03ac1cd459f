// The second stage: a first answer to what each column is. The preview shows it, and it can be changed.
import type { Role } from '../../types/transfer';
import { best } from '../numbers';
import { isDateCell } from './csvDates';
import type { CsvTable } from './csvTable';
import { readStatusWord, readTick, suggestStatus } from './statusWords';

const NAMES = {
  date: /\bdates?\b/i,
  status: /\b(status|state|mode|location|type|where)\b/i,
  note: /\b(note|comment|remark|description|detail|memo|reason)s?\b/i,
};
const START_NAME = /^(date[\s_]?)?(start|from|begin|first day|von)s?([\s_]?(date|day|on))?$/i;
const END_NAME =
  /^(date[\s_]?)?(end|until|till|to|through|finish|last day|bis)s?([\s_]?(date|day|on))?$/i;
const LONGEST_NAME = 60;
/** Numbers, times and weekday names: what an extra column holds, and a note does not. */
const FILLER = /^([-+\d\s.,:%]*|(mon|tues?|wed(nes)?|thu(rs?)?|fri|sat(ur)?|sun)(day)?\.?)$/i;

/** How many of a row's cells read like the name of one of our columns. */
export const namesIn = (cells: readonly string[]) =>
  cells.filter(
    (cell) => cell.length <= LONGEST_NAME && Object.values(NAMES).some((name) => name.test(cell)),
  ).length;

const isWords = (cell: string) => !FILLER.test(cell) && !isDateCell(cell);

export function guessRoles({ separator, header, sample }: CsvTable): Role[] {
  if (!separator) return ['date', 'endDate', 'status', 'note'];
  // One to spare, for a note that first appears after the sample.
  const width = Math.max(header.length, ...sample.map(({ length }) => length)) + 1;
  const columns = Array.from({ length: width }, (_, index) => ({
    index,
    name: header[index]?.trim() ?? '',
    cells: sample.map((cells) => cells[index]?.trim() ?? '').filter(Boolean),
    role: 'ignore' as Role,
  }));
  type Candidate = (typeof columns)[number];
  const free = (test: (column: Candidate) => unknown) =>
    columns.filter((column) => column.role === 'ignore' && test(column));
  const named = (pattern: RegExp) => free(({ name }) => pattern.test(name));
  const holding =
    (test: (cell: string) => unknown) =>
    ({ cells }: Candidate) =>
      cells.filter(test).length;
  const mostly = (test: (cell: string) => unknown) =>
    free((column) => holding(test)(column) > sample.length / 2);
  const preferring = (pattern: RegExp, found: Candidate[]) =>
    found.find(({ name }) => pattern.test(name)) ?? found[0];

  function give(role: Role, column: Candidate | undefined) {
    if (column) column.role = role;
    return column?.index ?? width;
  }

  const date = give(
    'date',
    named(START_NAME).find(holding(isDateCell)) ??
      named(/^date$/i)[0] ??
      preferring(NAMES.date, mostly(isDateCell)) ??
      best(columns, holding(isDateCell)),
  );
  const canEnd = ({ name, cells, index }: Candidate) =>
    name
      ? END_NAME.test(name) && (cells.length === 0 || cells.some(isDateCell))
      : index === date + 1 && cells.some((cell) => isDateCell(cell) && !cell.includes(':'));
  give('endDate', free(canEnd)[0]);
  const note = give('note', preferring(/^notes?$/i, named(NAMES.note)));

  const ticks = free(
    ({ name, cells }) =>
      name &&
      cells.every((cell) => readTick(cell) !== undefined) &&
      (cells.some(readTick) || suggestStatus(name)),
  );
  const wordy = free((column) => holding(isWords)(column) && !ticks.includes(column));
  const status = give(
    'status',
    named(/^status$/i).find(holding(readStatusWord)) ??
      preferring(NAMES.status, mostly(readStatusWord)) ??
      named(NAMES.status).find(holding(suggestStatus)) ??
      mostly(suggestStatus)[0] ??
      preferring(/^status$/i, named(NAMES.status)) ??
      (ticks.some(({ name }) => suggestStatus(name))
        ? undefined
        : (best(wordy, holding(suggestStatus)) ?? wordy[0])),
  );
  if (status === width)
    ticks.forEach((column) => give(readStatusWord(column.name) ?? 'tick', column));

  // A column such as "Employee" must not replace anyone's notes unasked. A header in another language
  // rules nothing out.
  const isForeign = namesIn(header) === 0;
  const after = free(({ index }) => index > status && note === width);
  give(
    'note',
    after.find((column) => holding(isWords)(column) && (isForeign || !column.name)) ??
      after.find(({ name, cells }) => !name && cells.length === 0),
  );
  return columns.map(({ role }) => role);
}

/** A typed note may hold the separator. A column of its own has a heading, or a cell in every row. */
export function spillingNote({ header, sample }: CsvTable, roles: readonly Role[]) {
  const last = roles.findLastIndex((role) => role !== 'ignore');
  const widths = new Set(sample.map(({ length }) => length));
  const isEven =
    sample.length > 1 && widths.size === 1 && !widths.has(last + 1) && !widths.has(last);
  const hasWordsAfter = sample.some((cells) => cells.slice(last + 1).some(isWords));
  const hasFigureAlone = sample.some((cells) => !cells[last] && cells[last + 1]);
  return roles[last] === 'note' &&
    header.length <= last + 1 &&
    !hasFigureAlone &&
    (!isEven || hasWordsAfter)
    ? last
    : undefined;
}
