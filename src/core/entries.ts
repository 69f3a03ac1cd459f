import { STATUSES } from '../constants/statuses';
import type { DateKey, DayEntry, Status, StatusCounts } from '../types/model';
import { cleanNote, joinNotes } from './notes';

export const isStatus = (value: unknown): value is Status => STATUSES.includes(value as Status);

export const isTimestamp = (value: unknown): value is string =>
  typeof value === 'string' && /^\d{4}-\d\d-\d\dT[\d:.]{5,18}(Z|[+-][\d:]{2,5})?$/.test(value);

/** An empty note is never stored. Fields that this release does not know are kept. */
export function makeEntry({ date, status, note, ...rest }: DayEntry): DayEntry {
  const text = cleanNote(note);
  return text ? { date, status, note: text, ...rest } : { date, status, ...rest };
}

/** Keeps `createdAt`, and keeps the note unless the edit names one. */
export function editEntry(
  existing: DayEntry | undefined,
  edit: { date: DateKey; status: Status; note?: string },
  now: string,
): DayEntry {
  return makeEntry({
    ...existing,
    date: edit.date,
    status: edit.status,
    note: edit.note ?? existing?.note,
    createdAt: existing?.createdAt ?? now,
    updatedAt: now,
  });
}

export const hasSameContent = (a: DayEntry, b: DayEntry) =>
  a.status === b.status && a.note === b.note;

/**
 * Joins a stored entry with one made while its month could not be read. The user never saw the
 * stored one, so its note survives, and clearing the day does not remove it.
 */
export function mergeUnseen(stored?: DayEntry, made?: DayEntry | null): DayEntry | null {
  if (!stored || !made) return made ?? stored ?? null;
  const note = joinNotes(stored.note, made.note);
  return makeEntry({ ...stored, ...made, note, createdAt: stored.createdAt });
}

export function countStatuses(entries: readonly { status: Status }[]): StatusCounts {
  const counts = { WFH: 0, WFO: 0, LEAVE: 0, OTHER: 0 };
  for (const { status } of entries) counts[status] += 1;
  return counts;
}
