import type { Role } from '../../types/transfer';
import { isStatus } from '../entries';
import { unguard } from '../formats/formulaGuard';
import { isMidnight, readDateCell, type SpelledDate } from './csvDates';
import type { CsvRow } from './csvRows';
import { quoted } from './rowCollector';
import { readTick } from './statusWords';

/** What a row says, before its dates are settled. */
export interface RowFields {
  line: number;
  start: SpelledDate;
  end: SpelledDate | undefined;
  /** The end is a midnight, so its date is not one of the days. */
  endsAtMidnight: boolean;
  word: string;
  note: string;
  /** Why it cannot be a day, whatever its dates turn out to be. */
  fault: string | undefined;
}

export function whyNoDate(cell: string): string {
  if (!cell) return 'It has no date';
  // Spreadsheets count such numbers from different days, so reading one would be a guess.
  if (/^\d{5}$/.test(cell)) return `${cell} is a number; format the column as dates`;
  return `${quoted(cell)} can't be read as a date such as 2026-03-02`;
}

/** Reads rows by their columns' roles. A row without a date gives undefined. */
export function createFieldReader(roles: readonly Role[], header: readonly string[]) {
  const columnsOf = (test: (role: Role) => boolean) =>
    roles.flatMap((role, column) => (test(role) ? column : []));
  const [date, end, status] = [
    roles.indexOf('date'),
    roles.indexOf('endDate'),
    roles.indexOf('status'),
  ];
  const endTime = header.findIndex((name) => /^end\W?time$/i.test(name));
  const notes = columnsOf((role) => role === 'note');
  const ticks = columnsOf((role) => role === 'tick' || isStatus(role));

  return ({ line, cells, unclosedQuote }: CsvRow): RowFields | undefined => {
    const cell = (column: number) => cells[column]?.trim() ?? '';
    const start = readDateCell(cell(date));
    if (!start) return undefined;
    const last = readDateCell(cell(end));
    const words = ticks
      .filter((column) => readTick(cell(column)))
      .map((column) => (roles[column] === 'tick' ? header[column] : roles[column]));
    const notTick = ticks.map(cell).find((text) => readTick(text) === undefined);

    function faultOf() {
      if (unclosedQuote) return 'A quote is opened and never closed';
      if (cell(end) && !last) return whyNoDate(cell(end));
      if (notTick) return `${quoted(notTick)} is not a tick`;
      return words.length > 1 ? 'It has more than one tick' : undefined;
    }

    return {
      line,
      start,
      end: last,
      endsAtMidnight: isMidnight(cell(end)) || isMidnight(cell(endTime)),
      word: words[0] ?? cell(status),
      note: notes.flatMap((column) => unguard(cells[column] ?? '') || []).join(', '),
      fault: faultOf(),
    };
  };
}
