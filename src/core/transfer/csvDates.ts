import type { DateOrder } from '../../types/transfer';
import { makeDate } from '../dates';

/** A cell that is written like a date. It may still name a day that does not exist. */
export interface SpelledDate {
  text: string;
  year: number | undefined;
  /** Where both are numbers in no fixed order, these read the day first. */
  month: number;
  day: number;
  needsOrder: boolean;
}

const LONGEST = 48;
/** As files spell them, whatever the screens call them. */
const MONTH_WORDS =
  'january february march april may june july august september october november december'.split(
    ' ',
  );
/** An English weekday, or another language's in two letters or before a comma. */
const WEEKDAY =
  /^((mon|tue|wed|thu|fri|sat|sun)[a-z]*\.?,?|\p{L}{2}\.?|\p{L}+\.?,)\s+|\s*\(\p{L}+\)$/gu;
/** Any local time, or midnight UTC. Another zoned time could fall on either of two days. */
const TIME = /(t00:00(:00(\.0+)?)?z|(t|,?\s+)\d\d?:\d\d(:\d\d(\.\d+)?)?(\s*[ap]m)?)$/;
const YEAR_FIRST =
  /^(\d{4})\s*[-/.]\s*(\d\d?)\s*[-/.]\s*(\d\d?)\.?$|^((?:19|20)\d\d)([01]\d)([0-3]\d)$/;
const YEAR_LAST = /^(\d\d?)\s*[-/.]\s*(\d\d?)\s*[-/.]\s*(\d{4}|\d\d)\.?$/;
/** Not 7.5 or 9-5, which are hours. */
const NO_YEAR = /^(\d\d?)(?:\/|\.(?=\d\d?\.))(\d\d?)\.?$/;
const DAY_THEN_NAME = /^(\d\d?)(?:st|nd|rd|th)?[-/.\s]*([a-z]{3,9})[-/.,\s]*(\d{4}|\d\d)?$/;
/** A year of two digits only as in Mar-3-26: "Aug 3-14" and "Mar 3, 10" are days. */
const NAME_THEN_DAY = /^([a-z]{3,9})[-/.\s]+(\d\d?)(?:st|nd|rd|th)?(?:[-/.,\s]+(\d{4}))?$/;
const NAME_DAY_SHORT_YEAR = /^([a-z]{3,9})[-/](\d\d?)[-/](\d\d)$/;

const fullYear = (digits: string) =>
  Number(digits) + (digits.length > 2 ? 0 : Number(digits) < 70 ? 2000 : 1900);

const monthNamed = (name = '') => MONTH_WORDS.findIndex((word) => word.startsWith(name)) + 1;

/** Reads the spellings that spreadsheets and people give a date. */
export function readDateCell(cell: string): SpelledDate | undefined {
  if (cell.length < 3 || cell.length > LONGEST || !/\d/.test(cell)) return undefined;
  const plain = cell.trim().toLowerCase().replace(WEEKDAY, '').replace(TIME, '');
  const spelled = (year: string | undefined, month: unknown, day: unknown, needsOrder = false) => ({
    text: cell.trim(),
    year: year ? fullYear(year) : undefined,
    month: Number(month),
    day: Number(day),
    needsOrder,
  });

  const iso = YEAR_FIRST.exec(plain);
  if (iso) return spelled(iso[1] ?? iso[4], iso[2] ?? iso[5], iso[3] ?? iso[6]);
  const numeric = YEAR_LAST.exec(plain) ?? NO_YEAR.exec(plain);
  if (numeric) return spelled(numeric[3], numeric[2], numeric[1], true);
  const dayFirst = DAY_THEN_NAME.exec(plain);
  if (dayFirst && monthNamed(dayFirst[2]))
    return spelled(dayFirst[3], monthNamed(dayFirst[2]), dayFirst[1]);
  const nameFirst = NAME_THEN_DAY.exec(plain) ?? NAME_DAY_SHORT_YEAR.exec(plain);
  return nameFirst && monthNamed(nameFirst[1])
    ? spelled(nameFirst[3], monthNamed(nameFirst[1]), nameFirst[2])
    : undefined;
}

export const isDateCell = (cell: string) => readDateCell(cell) !== undefined;

export const isMidnight = (cell = '') =>
  /(^|[\st])(12:00(:00)?\s*am|0?0:00(:00(\.0+)?)?z?)$/i.test(cell);

export const isAmbiguous = ({ needsOrder, month, day }: SpelledDate) =>
  needsOrder && month !== day && month <= 12 && day <= 12;

/** Without an order, the one that the numbers allow. */
export function dateIn({ needsOrder, month, day }: SpelledDate, year: number, order?: DateOrder) {
  const swapped = needsOrder && (order ? order === 'monthFirst' : month > 12);
  return swapped ? makeDate(year, day, month) : makeDate(year, month, day);
}
