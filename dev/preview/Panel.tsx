import AsyncStorage from '@react-native-async-storage/async-storage';
import { useStore } from 'zustand';
import { toTimeKey } from '../../src/core/dates';
import { formatWeekdayAndDay } from '../../src/core/wording';
import { removeAll } from '../../src/storage/fileWrites';
import type { AppStore } from '../../src/store/appStore';
import { recordsFor, SAMPLE_SETTINGS, sampleEntries } from '../sampleData';
import { backupFolder, files } from '../standIns/files';
import { fireNext, setAllowed, tray } from '../standIns/notifier';
import { faults } from '../standIns/storage';
import { styles } from './styles';

async function reinstall(records: Record<string, string>) {
  await AsyncStorage.clear();
  for (const [key, text] of Object.entries(records)) await AsyncStorage.setItem(key, text);
  for (const folder of [files.exports, files.recovery, files.safety, backupFolder]) {
    await removeAll(folder, await folder.list());
  }
  setAllowed(undefined);
  location.reload();
}

export function Panel({ store }: { store: AppStore }) {
  const { pending, allowed } = useStore(tray);
  const { failWrites } = useStore(faults);

  function loadSample() {
    const entries = sampleEntries(store.state.getState().today, 450);
    void reinstall(recordsFor(entries, SAMPLE_SETTINGS));
  }

  function revoke() {
    setAllowed(false);
    // On a phone the user would come back to the app from the system settings.
    void store.actions.enterForeground();
  }

  return (
    <aside aria-label="Preview controls" style={{ ...styles.card, width: 250 }}>
      <strong>Dayperch preview</strong>
      <button style={styles.button} onClick={loadSample}>
        Load sample data
      </button>
      <button style={styles.button} onClick={() => reinstall({})}>
        Reset
      </button>
      <label>
        <input
          type="checkbox"
          checked={failWrites}
          onChange={() => faults.setState({ failWrites: !failWrites })}
        />{' '}
        Make writes fail
      </label>
      <strong>Pending reminders: {pending.length}</strong>
      <ol aria-label="Pending reminders" style={styles.list}>
        {pending.map(({ day, at }) => (
          <li key={day}>{`${formatWeekdayAndDay(day, 'short')} ${toTimeKey(at)}`}</li>
        ))}
      </ol>
      {pending.length > 0 && (
        <button style={styles.button} onClick={fireNext}>
          Fire the next
        </button>
      )}
      {allowed && (
        <button style={styles.button} onClick={revoke}>
          Revoke the permission
        </button>
      )}
    </aside>
  );
}
