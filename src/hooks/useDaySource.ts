import { useState } from 'react';
import { useShallow } from 'zustand/react/shallow';
import type { DaySource } from '../core/day';
import { useAppState } from './useAppStore';
import { useIsOpenTab } from './useIsOpenTab';

const sourceOf = ({ log, settings, today, history, unreadMonths }: DaySource): DaySource => ({
  log,
  settings,
  today,
  history,
  unreadMonths,
});

/** What the rules need. It keeps its identity until one of its parts changes. */
export const useDaySource = () => useAppState(useShallow(sourceOf));

/** The same, held still while this tab is closed, so that a mark costs a hidden screen nothing. */
export function useTabDaySource() {
  const open = useIsOpenTab();
  const [held, setHeld] = useState<DaySource>();
  const source = useAppState(useShallow((state) => (open || !held ? sourceOf(state) : held)));
  if (open === (held !== undefined)) setHeld(open ? undefined : source);
  return source;
}
