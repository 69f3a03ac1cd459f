import { useMemo } from 'react';
import { createPan } from '../../components/gestures/pan';
import { dayAtPoint } from '../../core/monthGrid';
import { useActions, useSetting } from '../../hooks/useAppStore';
import type { HeldBack } from '../../store/entryActions';
import type { DateKey, DateRange, FillMode, MonthKey } from '../../types/model';

/** Less than a scroll view waits for, so that a drag down the grid fills and does not scroll. */
const DRAG_DISTANCE = 6;

interface Drag {
  dayAt(point: { x: number; y: number }): ReturnType<typeof dayAtPoint>;
  preview(range: DateRange | null): void;
  fill(range: DateRange): void;
  tap(date: DateKey): void;
}

const between = (a: DateKey, b: DateKey) => (a < b ? { start: a, end: b } : { start: b, end: a });

function createDrag({ dayAt, preview, fill, tap }: Drag) {
  /** Unset when the finger came down on a blank slot. */
  let first: DateKey | undefined;
  /** Unset until the finger has left the first cell. */
  let last: DateKey | undefined;

  return createPan('fill-drag', {
    onTouch(point) {
      const { date, isBlankSlot } = dayAt(point);
      first = isBlankSlot ? undefined : date;
      last = undefined;
    },
    onMove(point) {
      const { date } = dayAt(point);
      if (!first || date === (last ?? first)) return;
      last = date;
      preview(between(first, last));
    },
    onRelease(_, completed) {
      preview(null);
      if (!completed || !first) return;
      if (last) fill(between(first, last));
      // A finger that only slipped within one cell meant a tap.
      else tap(first);
    },
  }).minDistance(DRAG_DISTANCE);
}

interface Options {
  month: MonthKey;
  mode: FillMode | undefined;
  width: number;
  height: number;
  onTap(date: DateKey): void;
  onHeldBack(dates: HeldBack): void;
}

/** Quick fill's drag across the grid. It is off while there is no mode. */
export function useFillDrag({ month, mode, width, height, onTap, onHeldBack }: Options) {
  const { previewDrag, fillRange } = useActions();
  const firstDay = useSetting('firstDayOfWeek');
  return useMemo(
    () =>
      createDrag({
        dayAt: ({ x, y }) => dayAtPoint(month, firstDay, x / width, y / height),
        preview: (range) => mode && previewDrag(range, mode),
        fill: (range) => mode && onHeldBack(fillRange(range, mode)),
        tap: onTap,
      }).enabled(mode !== undefined),
    [fillRange, firstDay, height, mode, month, onHeldBack, onTap, previewDrag, width],
  );
}
