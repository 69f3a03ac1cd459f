// The stored format: which keys exist, and how their text is read and written.
import type { DayEntry, Log, MonthKey } from '../../types/model';
import { isRealDate, monthOf, toMoment } from '../dates';
import { isStatus, isTimestamp, makeEntry } from '../entries';
import { isObject, parseJson } from '../json';
import { counted, formatMonth, listed } from '../wording';
import { migrate } from './migrations';

export const SETTINGS_KEY = 'settings';

/** Exists only while an import rewrites the log, and lists the keys of the months that it touches. */
export const ROLLBACK_KEY = 'rollback';

/** Missing once storage has erased itself. Lists the damaged copies that the safety copy knows of. */
export const SAFETY_KEY = 'safetyCopy';

const MONTH_PREFIX = 'entries:';

export const keyOfMonth = (month: MonthKey) => MONTH_PREFIX + month;
export const isMonthKey = (key: string) => key.startsWith(MONTH_PREFIX);
export const monthOfKey = (key: string): MonthKey => key.slice(MONTH_PREFIX.length);
export const damagedCopyKey = (key: string, copy: number) => `damaged:${key}:${copy}`;
/** Undefined for a key that is not a damaged copy's. */
export const originalOfCopy = (key: string) => /^damaged:(.+):\d+$/.exec(key)?.[1];

/** Null for a month without entries, which has no record. */
export const monthText = (log: Log, month: MonthKey) =>
  log[month] ? JSON.stringify(log[month]) : null;

/** An object with no other inside it: one entry of a record whose outer braces are broken. */
const INNERMOST_OBJECT = /\{(?:[^{}"]|"(?:[^"\\]|\\.)*")*\}/g;

export function readStoredEntry(stored: unknown): DayEntry | undefined {
  const value = isObject(stored) ? migrate('entry', stored) : {};
  if (!isRealDate(value.date) || !isStatus(value.status)) return undefined;
  const { date, status, note } = value;
  const createdAt = isTimestamp(value.createdAt) ? value.createdAt : toMoment(date).toISOString();
  const updatedAt = isTimestamp(value.updatedAt) ? value.updatedAt : createdAt;
  return makeEntry({
    ...value,
    date,
    status,
    note: typeof note === 'string' ? note : '',
    createdAt,
    updatedAt,
  });
}

/** Keeps every entry that is still whole. `damaged` says that the text held something else too. */
export function readMonthText(month: MonthKey, text: string) {
  const record = parseJson(text);
  const values = isObject(record)
    ? Object.values(record)
    : (text.match(INNERMOST_OBJECT) ?? []).map(parseJson);
  const entries = values
    .flatMap((value) => readStoredEntry(value) ?? [])
    .filter(({ date }) => monthOf(date) === month);
  const damaged =
    !isObject(record) ||
    new Set(entries.map(({ date }) => date)).size < values.length ||
    values.some((value) => isObject(value) && typeof (value.note ?? '') !== 'string');
  return { entries, damaged };
}

/** Names records for the user: "your settings, March 2027 and 4 more months". */
export function describeRecords(keys: readonly string[]): string {
  const months = keys.filter(isMonthKey).map(monthOfKey).sort().reverse();
  const names = months.slice(0, 3).map((month) => formatMonth(month));
  if (months.length > 3) names.push(counted(months.length - 3, 'more month'));
  if (keys.includes(SETTINGS_KEY)) names.unshift('your settings');
  return listed(names);
}
