import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { useEffect, useState } from 'react';
import { Text } from '../../components/basics/Text';
import { Button } from '../../components/controls/Button';
import { StatusButtons } from '../../components/controls/StatusButtons';
import { TextField } from '../../components/controls/TextField';
import { Sheet } from '../../components/layout/Sheet';
import { MAX_NOTE_LENGTH } from '../../constants/limits';
import { weekdayOf } from '../../core/dates';
import { entryOn } from '../../core/log';
import { cleanNote } from '../../core/notes';
import { formatDate, weekdayName } from '../../core/wording';
import { useActions, useAppState } from '../../hooks/useAppStore';
import { useLayout } from '../../hooks/useLayout';
import type { Status } from '../../types/model';
import type { StackRoutes } from '../../types/routes';
import { DiscardGuard } from '../shared/DiscardGuard';

export function DaySheet({ route, navigation }: NativeStackScreenProps<StackRoutes, 'Day'>) {
  const { date } = route.params;
  const { saveDay, deleteDay } = useActions();
  const { compact } = useLayout();
  const entry = useAppState((state) => entryOn(state.log, date));
  // Only the edits are held here, so an entry that is read while the sheet is open shows through.
  const [editedStatus, setStatus] = useState<Status>();
  const [editedNote, setNote] = useState<string>();
  const [finished, setFinished] = useState(false);
  const status = editedStatus ?? entry?.status;
  const note = editedNote ?? entry?.note ?? '';
  const edited = status !== entry?.status || cleanNote(note) !== entry?.note;

  // Leaves a render after finishing, when the guard has let go.
  useEffect(() => {
    if (finished) navigation.goBack();
  }, [finished, navigation]);

  function finish(change: () => void) {
    if (!finished) change();
    setFinished(true);
  }

  return (
    <Sheet
      title={weekdayName(weekdayOf(date))}
      subtitle={formatDate(date)}
      onClose={navigation.goBack}
      footer={
        <>
          {!status && edited && (
            <Text variant="caption" tone="muted" growth="large" centered>
              Pick a status to save this note
            </Text>
          )}
          <Button
            label="Save"
            disabled={!status}
            onPress={() => status && finish(() => saveDay(date, status, note))}
          />
          {entry && (
            <Button
              label="Delete entry"
              icon="trash-outline"
              look="plain"
              hue="danger"
              onPress={() => finish(() => deleteDay(date))}
            />
          )}
        </>
      }
    >
      <StatusButtons name="sheet" value={status} onPress={setStatus} />
      <TextField
        testID="note-input"
        label="Note"
        placeholder="Client visit, dentist, team day…"
        multiline
        maxLength={MAX_NOTE_LENGTH}
        value={note}
        onChangeText={setNote}
        style={{ height: compact ? 75 : 96 }}
      />
      <DiscardGuard
        active={edited && !finished}
        message="Your changes to this day are not saved."
      />
    </Sheet>
  );
}
