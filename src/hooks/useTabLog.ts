import { useState } from 'react';
import { useAppState } from './useAppStore';
import { useIsOpenTab } from './useIsOpenTab';

/** The log, held still while this tab is closed, so that a mark never waits for a hidden screen. */
export function useTabLog() {
  const open = useIsOpenTab();
  const live = useAppState((state) => (open ? state.log : undefined));
  const [held, setHeld] = useState(live ?? {});
  if (live && live !== held) setHeld(live);
  return held;
}
