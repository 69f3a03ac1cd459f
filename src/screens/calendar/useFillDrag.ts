import { useMemo } from 'react';
import { createPan } from '../../components/gestures/pan';
import { workdaysOf } from '../../core/dates';
import { dateAtPoint } from '../../core/monthGrid';
import { useActions, useSetting } from '../../hooks/useAppStore';
import type { DateKey, MonthKey, Status } from '../../types/model';
import type { ToggleDay } from './useToggleDay';

/** Less than a scroll view waits for, so that a drag down the grid fills and does not scroll. */
const DRAG_DISTANCE = 6;

interface Drag {
  dateAt(point: { x: number; y: number }): DateKey;
  workdays: readonly number[];
  preview(dates: DateKey[] | null): void;
  fill(dates: DateKey[]): void;
  tap(date: DateKey): void;
}

function createDrag({ dateAt, workdays, preview, fill, tap }: Drag) {
  let first = '';
  /** Unset until the finger has left the first cell. */
  let last: DateKey | undefined;
  const workdaysTo = (date: DateKey) =>
    workdaysOf(first < date ? { start: first, end: date } : { start: date, end: first }, workdays);

  return createPan('fill-drag', {
    onTouch(point) {
      first = dateAt(point);
      last = undefined;
    },
    onMove(point) {
      const date = dateAt(point);
      if (date === (last ?? first)) return;
      last = date;
      preview(workdaysTo(date));
    },
    onRelease(_, completed) {
      preview(null);
      if (!completed) return;
      if (last) fill(workdaysTo(last));
      // A finger that only slipped within one cell meant a tap.
      else tap(first);
    },
  }).minDistance(DRAG_DISTANCE);
}

interface Options {
  month: MonthKey;
  status: Status | undefined;
  width: number;
  height: number;
  onTap: ToggleDay;
}

/** Quick fill's drag across the grid. It is off while there is no status. */
export function useFillDrag({ month, status, width, height, onTap }: Options) {
  const { previewFill, markDays } = useActions();
  const firstDay = useSetting('firstDayOfWeek');
  const workdays = useSetting('workdays');
  return useMemo(
    () =>
      createDrag({
        workdays,
        dateAt: ({ x, y }) => dateAtPoint(month, firstDay, x / width, y / height),
        preview: (dates) => previewFill(dates && status ? { dates, status } : null),
        fill: (dates) => status && markDays(dates, status),
        tap: (date) => status && onTap(date, status),
      }).enabled(status !== undefined),
    [firstDay, height, markDays, month, onTap, previewFill, status, width, workdays],
  );
}
