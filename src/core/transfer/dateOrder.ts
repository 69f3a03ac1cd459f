// What a file's dates, taken together, say about how each is to be read.
import type { DateKey } from '../../types/model';
import type { DateOrder } from '../../types/transfer';
import { isRealDate, isSupportedDate, monthNumberOf, monthOf } from '../dates';
import { sumOf } from '../numbers';
import { dateIn, isAmbiguous, readDateCell, type SpelledDate } from './csvDates';
import { describeUnsupported, quoted } from './rowCollector';

const ORDERS = ['dayFirst', 'monthFirst'] as const;
const LEAP_YEAR = 2000;
const HALF_A_YEAR = 6;

const dateBy = (order: DateOrder) => (date: SpelledDate) =>
  dateIn(date, date.year ?? LEAP_YEAR, order);

/**
 * The order that a file's own dates prove. A few dates could be typos, so they do not settle more
 * than themselves where the other order would keep the rest in fewer months.
 */
export function provenOrder(dates: readonly SpelledDate[]): DateOrder | undefined {
  const ambiguous = dates.filter(isAmbiguous);
  const telling = dates.filter(
    ({ needsOrder, month, day }) => needsOrder && Math.max(month, day) > 12,
  );
  const [first, second] = ORDERS.map((order) => ({
    order,
    proofs: telling.map(dateBy(order)).filter(isRealDate).length,
    months: new Set(ambiguous.map(dateBy(order)).map(monthOf)).size,
  })).sort((a, b) => b.proofs - a.proofs);
  if (!first?.proofs || second?.proofs !== 0) return undefined;
  return first.proofs >= ambiguous.length || first.months <= second.months
    ? first.order
    : undefined;
}

/** Days change more often than years, so `26-03-02`, `26-03-03` cannot be taken as 2002 and 2003. */
function withDoubtfulYear(dates: readonly SpelledDate[]): ReadonlySet<string> {
  const short = dates
    .map(({ text }) => text)
    .filter((cell) => /^\d\d[-/.]\d\d[-/.]\d\d$/.test(cell));
  const variety = (at: number) => new Set(short.map((cell) => cell.slice(at, at + 2))).size;
  return new Set(
    variety(6) > variety(0) && short.every((cell) => Number(cell.slice(3, 5)) <= 12) ? short : [],
  );
}

/** What a date or a range could stand for, as `MM-DD` where it has no year. */
export const possibleDays = (first: SpelledDate, last?: SpelledDate) =>
  ORDERS.map((order) => {
    const read = (date: SpelledDate) => dateBy(order)(date).slice(first.year ? 0 : 5);
    return last ? { start: read(first), end: read(last) } : read(first);
  });

/** The same for a date inside text that could not be read as one. */
export function possibleDaysIn(text: string) {
  const date = readDateCell(/\d+[-/.]\d+[-/.]\d+/.exec(text.slice(0, 100))?.[0] ?? text);
  return date ? possibleDays(date) : [];
}

/** Turns a file's dates, in the file's order, into real ones, or says why not. */
export function createDateReader(
  dates: readonly SpelledDate[],
  order?: DateOrder,
  firstYear?: number,
) {
  const doubtful = withDoubtfulYear(dates);
  let year = firstYear;
  let lastMonth: number | undefined;
  const monthIn = (date: SpelledDate) => monthNumberOf(dateIn(date, LEAP_YEAR, order));
  const months = firstYear ? dates.filter((date) => !date.year).map(monthIn) : [];
  const smallSteps = months
    .map((month, index) => month - (months[index - 1] ?? month))
    .filter((step) => Math.abs(step) < HALF_A_YEAR);
  const direction = sumOf(smallSteps, Math.sign) < 0 ? -1 : 1;

  function yearFor(date: SpelledDate) {
    if (date.year || !year) return date.year;
    // A list without years passes New Year where it leaps against its own direction.
    const month = monthIn(date);
    if (((lastMonth ?? month) - month) * direction > HALF_A_YEAR) year += direction;
    lastMonth = month;
    return year;
  }

  return (spelled: SpelledDate): DateKey | { why: string } => {
    const fault = (words: string) => ({ why: `${quoted(spelled.text)} ${words}` });
    if (doubtful.has(spelled.text)) return fault('needs a year of four digits');
    if (!order && isAmbiguous(spelled)) return fault('could have the day or the month first');
    const itsYear = yearFor(spelled);
    if (!itsYear) return fault('has no year');
    const date = dateIn(spelled, itsYear, order);
    if (!isRealDate(date)) return fault('is not a real date');
    return isSupportedDate(date) ? date : { why: describeUnsupported(date) };
  };
}
