// Sooner than a scroll view, so that a drag down the grid fills and does not scroll.
import { useRef } from 'react';
import { usePan, type PanSetup } from '../../components/gestures/pan';
import { earlierOf, laterOf } from '../../core/dates';
import { dayAtPoint } from '../../core/monthGrid';
import { useActions, useSetting } from '../../hooks/useAppStore';
import type { HeldBack } from '../../store/entryActions';
import type { DateKey, FillMode, MonthKey } from '../../types/model';

const DRAG: PanSetup = (pan) => pan.withTestId('fill-drag').minDistance(6);

const between = (a: DateKey, b: DateKey) => ({ start: earlierOf(a, b), end: laterOf(a, b) });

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
  /** `first` is unset for a blank slot, and `last` until the finger has left the first cell. */
  const drag = useRef<{ first?: DateKey; last?: DateKey }>({});
  const dayAt = ({ x, y }: { x: number; y: number }) =>
    dayAtPoint(month, firstDay, x / width, y / height);

  return usePan(DRAG, mode !== undefined, {
    onTouch(point) {
      const { date, isBlankSlot } = dayAt(point);
      drag.current = isBlankSlot ? {} : { first: date };
    },
    onMove(point) {
      const { first, last = first } = drag.current;
      const { date } = dayAt(point);
      if (!mode || !first || date === last) return;
      drag.current = { first, last: date };
      previewDrag(between(first, date), mode);
    },
    onRelease(_, completed) {
      const { first, last } = drag.current;
      previewDrag();
      if (!mode || !completed || !first) return;
      if (last) onHeldBack(fillRange(between(first, last), mode));
      // A finger that only slipped within one cell meant a tap.
      else onTap(first);
    },
  });
}
