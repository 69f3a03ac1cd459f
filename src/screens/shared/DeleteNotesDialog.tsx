import { ConfirmDialog } from '../../components/feedback/ConfirmDialog';
import { entryOn } from '../../core/log';
import { formatFullDate, plural } from '../../core/wording';
import { useAppState } from '../../hooks/useAppStore';
import type { DateKey } from '../../types/model';

interface Props {
  /** The days about to be cleared, of which at least one has a note. */
  dates: readonly DateKey[];
  onConfirm(): void;
  onCancel(): void;
}

export function DeleteNotesDialog({ dates, ...answers }: Props) {
  const log = useAppState((state) => state.log);
  const noted = dates.filter((date) => entryOn(log, date)?.note);
  const [first] = noted;
  return (
    <ConfirmDialog
      title={`Delete the ${plural(noted.length, 'note')} too?`}
      message={
        first && noted.length === 1
          ? `${formatFullDate(first)} has a note. Clearing the day deletes both.`
          : `${noted.length} of these days have notes. Clearing the days deletes them.`
      }
      confirmLabel="Delete"
      {...answers}
    />
  );
}
