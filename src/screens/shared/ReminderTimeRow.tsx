import { useActions, useSetting } from '../../hooks/useAppStore';
import { MomentRow } from './MomentRow';

export function ReminderTimeRow() {
  const { updateSettings } = useActions();
  return (
    <MomentRow
      mode="time"
      title="Time"
      label="Reminder time"
      value={useSetting('reminderTime')}
      onChange={(reminderTime) => updateSettings({ reminderTime })}
    />
  );
}
