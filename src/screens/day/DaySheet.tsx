import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../components/basics/Text';
import { Button } from '../../components/controls/Button';
import { StatusButtons } from '../../components/controls/StatusButtons';
import { TextField } from '../../components/controls/TextField';
import { Sheet } from '../../components/layout/Sheet';
import { MAX_NOTE_LENGTH } from '../../constants/limits';
import { monthOf, weekdayOf } from '../../core/dates';
import { entryOn } from '../../core/log';
import { cleanNote, joinNotes } from '../../core/notes';
import { formatDate, weekdayName } from '../../core/wording';
import { useActions, useAppState } from '../../hooks/useAppStore';
import { useLayout } from '../../hooks/useLayout';
import { isMonthKnown } from '../../storage/snapshot';
import type { Status } from '../../types/model';
import type { StackRoutes } from '../../types/routes';
import { DeleteNotesDialog } from '../shared/DeleteNotesDialog';
import { DiscardGuard } from '../shared/DiscardGuard';

export function DaySheet({ route, navigation }: NativeStackScreenProps<StackRoutes, 'Day'>) {
  const { date } = route.params;
  const { saveDay, deleteDay } = useActions();
  const { compact } = useLayout();
  const entry = useAppState((state) => entryOn(state.log, date));
  const known = useAppState((state) => isMonthKnown(state, monthOf(date)));
  // Only the edits are held here, so an entry that is read while the sheet is open shows through.
  const [editedStatus, setStatus] = useState<Status>();
  const [typed, setTyped] = useState<{ text: string; over: string | undefined }>();
  const [deleting, setDeleting] = useState(false);
  const [finished, setFinished] = useState(false);
  const status = editedStatus ?? entry?.status;
  const note =
    typed && typed.over === entry?.note ? typed.text : joinNotes(entry?.note, typed?.text);
  const edited = status !== entry?.status || cleanNote(note) !== entry?.note;

  // Leaves a render after finishing, when the guard has let go.
  useEffect(() => {
    if (finished) navigation.goBack();
  }, [finished, navigation]);

  function finish(change: () => void) {
    if (!finished) change();
    setFinished(true);
  }

  const remove = () => finish(() => deleteDay(date));

  return (
    <Sheet
      title={weekdayName(weekdayOf(date))}
      subtitle={formatDate(date)}
      onClose={navigation.goBack}
      footer={
        <>
          <Button
            label="Save"
            disabled={!status}
            onPress={() => status && finish(() => saveDay(date, status, note))}
          />
          {/* Always takes its room, so that Save has one place. */}
          <View style={styles.underSave}>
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
              <Text variant="caption" tone="muted" growth="large" centered>
                Pick a status to save this note
              </Text>
            )}
          </View>
        </>
      }
    >
      {!known && (
        <Text variant="caption" tone="danger">
          This day has not been read, so it may already be marked. Any note that it has is kept.
        </Text>
      )}
      <StatusButtons name="sheet" value={status} onPress={setStatus} />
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
      <DiscardGuard
        active={edited && !finished}
        message="Your changes to this day are not saved."
      />
      {deleting && !finished && (
        <DeleteNotesDialog dates={[date]} onCancel={() => setDeleting(false)} onConfirm={remove} />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({ underSave: { height: 48, justifyContent: 'center' } });
