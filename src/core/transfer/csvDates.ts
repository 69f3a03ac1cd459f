import type { DateKey } from '../../types/model';
import type { DateOrder } from '../../types/transfer';
import { makeDate } from '../dates';

/** A cell that is written like a date. It may still name a day that does not exist. */
export interface SpelledDate extends Record<DateOrder, DateKey> {
  /** Set when the numbers allow one order only, which says how the file writes the rest. */
  proves?: DateOrder;
}

const LONGEST = 48;
/** As files spell them, whatever the screens call them. */
const MONTH_WORDS =
  'january february march april may june july august september october november december'.split(
    ' ',
  );
const WEEKDAY = /^(mon|tue|wed|thu|fri|sat|sun)[a-z]*\.?,?\s+/;
/** Any local time, or midnight UTC. Another zoned time could fall on either of two days. */
const TIME = /(t00:00(:00(\.0+)?)?z|(t|,?\s+)\d\d?:\d\d(:\d\d(\.\d+)?)?(\s*[ap]m)?)$/;
const YEAR_FIRST =
  /^(\d{4})\s*[-/.]\s*(\d\d?)\s*[-/.]\s*(\d\d?)\.?$|^((?:19|20)\d\d)([01]\d)([0-3]\d)$/;
const YEAR_LAST = /^(\d\d?)\s*[-/.]\s*(\d\d?)\s*[-/.]\s*(\d{4}|\d\d)\.?$/;
const DAY_THEN_NAME = /^(\d\d?)(?:st|nd|rd|th)?[-/.\s]*([a-z]{3,9})[-/.,\s]*(\d{4}|\d\d)$/;
const NAME_THEN_DAY = /^([a-z]{3,9})[-/.\s]+(\d\d?)(?:st|nd|rd|th)?[-/.,\s]+(\d{4}|\d\d)$/;

function toDate(year = '', month: string | number = '', day = ''): DateKey {
  const century = year.length > 2 ? 0 : Number(year) < 70 ? 2000 : 1900;
  return makeDate(century + Number(year), Number(month), Number(day));
}

const certain = (date: DateKey, proves?: DateOrder) => ({
  dayFirst: date,
  monthFirst: date,
  proves,
});

function withMonthName(year?: string, name = '', day?: string): SpelledDate | undefined {
  const month = MONTH_WORDS.findIndex((word) => word.startsWith(name)) + 1;
  return month > 0 ? certain(toDate(year, month, day)) : undefined;
}

/** Reads the spellings that spreadsheets and people give a date. */
export function readDateCell(cell: string): SpelledDate | undefined {
  if (cell.length < 6 || cell.length > LONGEST) return undefined;
  const text = cell.trim().toLowerCase().replace(WEEKDAY, '').replace(TIME, '');

  const iso = YEAR_FIRST.exec(text);
  if (iso) return certain(toDate(iso[1] ?? iso[4], iso[2] ?? iso[5], iso[3] ?? iso[6]));

  const numeric = YEAR_LAST.exec(text);
  if (numeric) {
    const [, first, second, year] = numeric;
    const dayFirst = toDate(year, second, first);
    const monthFirst = toDate(year, first, second);
    if (Number(first) > 12) return certain(dayFirst, Number(second) > 12 ? undefined : 'dayFirst');
    return Number(second) > 12 ? certain(monthFirst, 'monthFirst') : { dayFirst, monthFirst };
  }

  const dayThenName = DAY_THEN_NAME.exec(text);
  if (dayThenName) return withMonthName(dayThenName[3], dayThenName[2], dayThenName[1]);
  const nameThenDay = NAME_THEN_DAY.exec(text);
  return nameThenDay ? withMonthName(nameThenDay[3], nameThenDay[1], nameThenDay[2]) : undefined;
}

export const isDateCell = (cell: string) => readDateCell(cell) !== undefined;

/** The order that a file's own dates prove, unless they prove both. */
export function provenOrder(dates: readonly SpelledDate[]): DateOrder | undefined {
  const orders = (['dayFirst', 'monthFirst'] as const).filter((order) =>
    dates.some(({ proves }) => proves === order),
  );
  return orders.length === 1 ? orders[0] : undefined;
}

/** Days change more often than years, so `26-03-02`, `26-03-03` cannot be taken as 2002 and 2003. */
export function withDoubtfulYear(cells: readonly string[]): ReadonlySet<string> {
  const short = cells.filter((cell) => /^\d\d[-/.]\d\d[-/.]\d\d$/.test(cell));
  const variety = (at: number) => new Set(short.map((cell) => cell.slice(at, at + 2))).size;
  return new Set(
    variety(6) > variety(0) && short.every((cell) => Number(cell.slice(3, 5)) <= 12) ? short : [],
  );
}
