import type { MonthKey } from '../types/model';
import { daysOfMonth, makeDate, monthNumberOf, placeInWeek, yearOf } from './dates';
import { clamp } from './numbers';

/** How many empty cells stand before the 1st. */
export const leadingBlanks = (month: MonthKey, firstDay: number) =>
  placeInWeek(`${month}-01`, firstDay);

/** The day nearest to a point, given as fractions of the grid's width and height. */
export function dayAtPoint(month: MonthKey, firstDay: number, x: number, y: number) {
  const blanks = leadingBlanks(month, firstDay);
  const { length } = daysOfMonth(month);
  const rows = Math.ceil((blanks + length) / 7);
  const cell = clamp(Math.floor(y * rows), 0, rows - 1) * 7 + clamp(Math.floor(x * 7), 0, 6);
  const day = cell - blanks + 1;
  return {
    date: makeDate(yearOf(month), monthNumberOf(month), clamp(day, 1, length)),
    isBlankSlot: day < 1 || day > length,
  };
}
