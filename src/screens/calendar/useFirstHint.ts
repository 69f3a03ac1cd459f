import { useState } from 'react';
import { useAppState } from '../../hooks/useAppStore';
import { hasNoEntries } from '../../storage/snapshot';

const HINTS = {
  empty: { text: 'Tap a mode to log today', tone: 'accent' },
  begun: { text: 'Tap any day to edit it', tone: 'muted' },
} as const;

/** Once shown a hint keeps its line, so that the first mark does not move the buttons under the finger. */
export function useFirstHint() {
  const empty = useAppState(hasNoEntries);
  const [shown, setShown] = useState(empty);
  if (empty && !shown) setShown(true);
  return shown ? HINTS[empty ? 'empty' : 'begun'] : undefined;
}
