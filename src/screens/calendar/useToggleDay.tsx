import { useCallback, useState } from 'react';
import { ConfirmDialog } from '../../components/feedback/ConfirmDialog';
import { formatWeekdayAndDay } from '../../core/wording';
import { useActions } from '../../hooks/useAppStore';
import type { DateKey, Status } from '../../types/model';

export type ToggleDay = (date: DateKey, status: Status) => void;

/** One tap sets or clears a day. Where clearing would take a note with it, the dialog asks first. */
export function useToggleDay() {
  const actions = useActions();
  const [asking, setAsking] = useState<DateKey>();

  const toggleDay = useCallback<ToggleDay>(
    (date, status) => {
      if (actions.toggleDay(date, status) === 'hasNote') setAsking(date);
    },
    [actions],
  );

  const clearDialog = asking !== undefined && (
    <ConfirmDialog
      title="Delete the note too?"
      message={`${formatWeekdayAndDay(asking)} has a note. Clearing the day deletes both.`}
      confirmLabel="Delete"
      onCancel={() => setAsking(undefined)}
      onConfirm={() => {
        actions.deleteDay(asking);
        setAsking(undefined);
      }}
    />
  );

  return { toggleDay, clearDialog };
}
