// The third stage: rows become days.
import { MAX_LOG_BYTES, MAX_RANGE_DAYS } from '../../constants/limits';
import type { ImportChoices, ParsedImport, Work } from '../../types/transfer';
import { lengthOf, shiftDate } from '../dates';
import { daysIn, type DaySource } from '../day';
import { isAmbiguous } from './csvDates';
import type { RowFields } from './csvFields';
import { createDateReader, possibleDays, provenOrder } from './dateOrder';
import { createRowCollector, ROWS_PER_STEP, unreadable } from './rowCollector';
import { readStatusWord } from './statusWords';

/** The least that a stored day takes. */
const BYTES_A_DAY = 125;
const MOST_DAYS = MAX_LOG_BYTES.csv / BYTES_A_DAY;

type Collector = ReturnType<typeof createRowCollector>;

function rangeOf(
  { start, end }: RowFields,
  endsAtMidnight: boolean,
  read: ReturnType<typeof createDateReader>,
) {
  const first = read(start);
  const last = end ? read(end) : first;
  if (typeof first !== 'string') return first;
  if (typeof last !== 'string') return last;
  if (last < first) return { why: 'It ends before it starts' };
  return { start: first, end: endsAtMidnight && last > first ? shiftDate(last, -1) : last };
}

interface Context {
  choices: ImportChoices;
  source: DaySource;
  collector: Collector;
  /** Without a note column, imported days keep their notes. */
  hasNotes: boolean;
}

export function* collectDays(
  rows: readonly RowFields[],
  { choices, source, collector, hasNotes }: Context,
): Work<ParsedImport> {
  const dates = rows.flatMap(({ start, end }) => (end ? [start, end] : start));
  yield 0;
  const order = choices.dateOrder ?? provenOrder(dates.slice(0, MOST_DAYS));
  yield 0;
  const numeric = dates.find(isAmbiguous) ?? (order && dates.find(({ needsOrder }) => needsOrder));
  const read = createDateReader(dates, order, choices.year);
  const found: Partial<ParsedImport> = {
    order: numeric && { text: numeric.text, value: order },
    yearless: dates.find(({ year }) => !year)?.text,
  };
  // A spreadsheet gives plain dates a time of midnight, and then a single day ends where it starts.
  const timesAreReal = !rows.some(
    ({ start, end, endsAtMidnight }) => endsAtMidnight && start.text === end?.text,
  );
  let daysInRanges = 0;

  for (const [index, row] of rows.entries()) {
    if (index % ROWS_PER_STEP === 0 || row.end) yield index / rows.length;
    const { line, start, word, note, fault } = row;
    const range = rangeOf(row, timesAreReal && row.endsAtMidnight, read);
    if ('why' in range) {
      collector.skip(line, () => fault ?? range.why, possibleDays(start, row.end));
      continue;
    }
    const length = row.end ? lengthOf(range) : 1;
    if (length > 1)
      daysInRanges += (Math.min(length, MAX_RANGE_DAYS) * source.settings.workdays.length) / 7;
    if (daysInRanges > MOST_DAYS)
      return unreadable('csv', 'Its ranges hold more days than can be stored.');
    if (length > MAX_RANGE_DAYS) {
      collector.skip(line, () => `It spans more than ${MAX_RANGE_DAYS} days`, [range]);
      continue;
    }

    const days =
      length === 1
        ? [range.start]
        : daysIn(source, range).flatMap((day) => (day.isWorkday ? day.date : []));
    if (start.text !== range.start) found.dateExample ??= { text: start.text, date: range.start };
    if (fault) collector.skip(line, () => fault, days);
    else if (days.length === 0) collector.skip(line, () => 'Its range has no workday', [range]);
    else if (
      collector.add(
        { line, note: hasNotes ? note : undefined },
        days,
        word,
        readStatusWord(word),
      ) &&
      length > 1
    ) {
      found.rangesFilled = (found.rangesFilled ?? 0) + 1;
    }
  }
  return { ...collector.finish(), ...found };
}
