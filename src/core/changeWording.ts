// What the snackbar says about a change to days.
import { STATUS_INFO } from '../constants/statuses';
import type { Changes, DateKey, Status } from '../types/model';
import { capitalize, counted, formatRelativeDay } from './wording';

/** "Yesterday", "Fri 12 Mar" or "3 days" */
export function nameDays(dates: readonly DateKey[], today: DateKey): string {
  const [only] = dates;
  return only && dates.length === 1 ? formatRelativeDay(only, today) : counted(dates.length, 'day');
}

export const describeMark = (dates: readonly DateKey[], status: Status, today: DateKey) =>
  `${capitalize(nameDays(dates, today))} marked as ${STATUS_INFO[status].words}`;

export function describeUndo(restored: Changes, undone: Changes, today: DateKey): string {
  const dates = Object.keys(restored);
  const days = nameDays(dates, today);
  if (dates.length > 1) return `Undone: ${days} put back`;
  const [status, undoneStatus] = [restored, undone].map((day) => Object.values(day)[0]?.status);
  if (status === undoneStatus) return `Undone: the note for ${days} is as it was`;
  return `Undone: ${days} is ${status ? STATUS_INFO[status].words : 'unmarked'} again`;
}
