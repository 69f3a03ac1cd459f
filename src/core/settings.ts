import { STATUSES } from '../constants/statuses';
import type { Settings, Status } from '../types/model';

export const holderOf = (colors: Settings['statusColors'], color: string) =>
  STATUSES.find((status) => colors[status].toUpperCase() === color);

/** No two statuses share a colour: taking a used one swaps the two. */
export function assignColor(colors: Settings['statusColors'], status: Status, color: string) {
  const holder = holderOf(colors, color);
  return { ...colors, ...(holder && { [holder]: colors[status] }), [status]: color };
}

/** The last workday cannot be switched off. */
export function toggleWorkday(workdays: readonly number[], weekday: number): readonly number[] {
  if (!workdays.includes(weekday)) return [...workdays, weekday].sort();
  return workdays.length > 1 ? workdays.filter((day) => day !== weekday) : workdays;
}
