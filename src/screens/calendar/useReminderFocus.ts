import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useRef, useState, type RefObject } from 'react';
import type { ScrollView } from 'react-native';
import { dayOn } from '../../core/day';
import { useAppState } from '../../hooks/useAppStore';
import { openedReminder } from '../../store/state';

const HIGHLIGHT_MS = 4000;

/** Brings the Today card forward once for each tapped reminder, as soon as nothing covers it. */
export function useReminderFocus(scroll: RefObject<ScrollView | null>, onArrive: () => void) {
  const opened = useAppState(openedReminder);
  const remindedDay = useAppState((state) => {
    const day = opened && opened.day < state.today ? dayOn(state, opened.day) : undefined;
    return day?.known && !day.entry ? day.date : undefined;
  });
  const handled = useRef<typeof opened>(null);
  const [shown, setShown] = useState<typeof opened>(null);

  useFocusEffect(
    useCallback(() => {
      if (opened === handled.current) return;
      handled.current = opened;
      onArrive();
      setShown(opened);
    }, [onArrive, opened]),
  );

  useEffect(() => {
    if (!shown) return undefined;
    // A frame later, the missed-day card has its place.
    const frame = requestAnimationFrame(() => {
      if (remindedDay) scroll.current?.scrollToEnd({ animated: false });
      else scroll.current?.scrollTo({ y: 0, animated: false });
    });
    const timer = setTimeout(() => setShown(null), HIGHLIGHT_MS);
    return () => {
      cancelAnimationFrame(frame);
      clearTimeout(timer);
    };
  }, [remindedDay, scroll, shown]);

  return { highlighted: shown !== null, remindedDay };
}
