import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { useActions, useAppState } from '../hooks/useAppStore';
import { usePainted } from '../hooks/usePainted';
import { MINUTE_MS } from '../store/clock';

/** Tells the store about time passing, and the app coming and going. */
export function Lifecycle() {
  const actions = useActions();
  const painted = usePainted();
  useAnnouncement(useAppState((state) => state.message?.text));

  useEffect(() => {
    if (painted) void actions.enterForeground();
  }, [actions, painted]);

  useEffect(() => {
    const timer = setInterval(actions.refreshToday, MINUTE_MS);
    const appState = AppState.addEventListener('change', (status) => {
      void (status === 'active' ? actions.enterForeground() : actions.leaveForeground());
    });
    return () => {
      clearInterval(timer);
      appState.remove();
    };
  }, [actions]);

  return null;
}
