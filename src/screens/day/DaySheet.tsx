import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { useState } from 'react';
import { Caption } from '../../components/basics/Caption';
import { Text } from '../../components/basics/Text';
import { Button } from '../../components/controls/Button';
import { StatusButtons } from '../../components/controls/StatusButtons';
import { TextField } from '../../components/controls/TextField';
import { UnderSave } from '../../components/layout/Sheet';
import { MAX_NOTE_LENGTH } from '../../constants/limits';
import { dayOn } from '../../core/day';
import { cleanNote, joinNotes } from '../../core/notes';
import { dotted, formatDate, weekdayName } from '../../core/wording';
import { useActions, useAppState } from '../../hooks/useAppStore';
import { useLayout } from '../../hooks/useLayout';
import type { Status } from '../../types/model';
import type { StackRoutes } from '../../types/routes';
import { DeleteNotesDialog } from '../shared/DeleteNotesDialog';
import { SheetScreen } from '../shared/SheetScreen';
import { useFinish } from '../shared/useFinish';

export function DaySheet({ route }: NativeStackScreenProps<StackRoutes, 'Day'>) {
  const { date } = route.params;
  const { saveDay, deleteDay } = useActions();
  const { compact } = useLayout();
  const { entry, known, holiday, usual, weekday } = useAppState((state) => dayOn(state, date));
  // Only the edits are held here, so an entry that is read while the sheet is open shows through.
  const [editedStatus, setStatus] = useState<Status>();
  const [typed, setTyped] = useState<{ text: string; over: string | undefined }>();
  const [deleting, setDeleting] = useState(false);
  const { finished, finish } = useFinish();
  const status = editedStatus ?? entry?.status;
  const note =
    typed && typed.over === entry?.note ? typed.text : joinNotes(entry?.note, typed?.text);
  const edited = status !== entry?.status || cleanNote(note) !== entry?.note;

  const remove = () => finish(() => deleteDay(date));

  return (
    <SheetScreen
      title={weekdayName(weekday)}
      subtitle={dotted(formatDate(date), holiday)}
      unsaved={edited && !finished && 'Your changes to this day are not saved.'}
      footer={
        <>
          <Button
            label="Save"
            disabled={!status}
            onPress={() => status && finish(() => saveDay(date, status, note))}
          />
          <UnderSave>
            {entry && (
              <Button
                label="Delete entry"
                icon="trash-outline"
                look="plain"
                hue="danger"
                onPress={entry.note ? () => setDeleting(true) : remove}
              />
            )}
            {!status && edited && (
              <Caption growth="large" centered>
                Pick a status to save this note
              </Caption>
            )}
          </UnderSave>
        </>
      }
    >
      {!known && (
        <Text variant="caption" tone="danger">
          This day has not been read, so it may already be marked. Any note that it has is kept.
        </Text>
      )}
      <StatusButtons
        name="sheet"
        value={status}
        usual={status ? undefined : usual}
        onPress={setStatus}
      />
      <TextField
        testID="note-input"
        label="Note"
        placeholder="Client visit, dentist, team day…"
        multiline
        // A phone cuts the text to this, and two joined notes can be longer than one may be.
        maxLength={Math.max(MAX_NOTE_LENGTH, note.length)}
        value={note}
        onChangeText={(text) => setTyped({ text, over: entry?.note })}
        style={{ height: compact ? 75 : 96 }}
      />
      {deleting && !finished && (
        <DeleteNotesDialog dates={[date]} onCancel={() => setDeleting(false)} onConfirm={remove} />
      )}
    </SheetScreen>
  );
}
