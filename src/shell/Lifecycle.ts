import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { useActions, useAppState, useServices } from '../hooks/useAppStore';
import { useSettled } from '../hooks/useSettled';
import { MINUTE_MS } from '../store/state';

/** Tells the store about time passing, the app coming and going, and reminders being tapped. */
export function Lifecycle() {
  const actions = useActions();
  const { notifier } = useServices();
  const painted = useSettled();
  useAnnouncement(useAppState((state) => state.message?.text));

  useEffect(() => {
    if (painted) void actions.enterForeground();
  }, [actions, painted]);

  useEffect(() => {
    const timer = setInterval(actions.refreshToday, MINUTE_MS);
    const appState = AppState.addEventListener('change', (status) => {
      void (status === 'active' ? actions.enterForeground() : actions.leaveForeground());
    });
    const stopListening = notifier.onResponse(actions.answerReminder);
    return () => {
      clearInterval(timer);
      appState.remove();
      stopListening();
    };
  }, [actions, notifier]);

  return null;
}
