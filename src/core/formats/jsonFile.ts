// The JSON export. Backups and the safety copy are written the same way.
import type { DayEntry, Settings } from '../../types/model';
import { isObject, parseJson, type Fields } from '../json';
import { shortenNote } from '../notes';
import { Refusal, UPDATE_NEEDED } from '../refusal';
import { isNewerFormat, SCHEMA_VERSION } from './migrations';
import { readStoredEntry } from './records';
import { readSettings } from './settingsRecord';

export const APP_ID = 'work-mode-tracker';

/** Two joined notes can pass the limit that an import holds `note` to, so the rest goes beside it. */
function withNoteRest(entry: DayEntry) {
  const { note = '' } = entry;
  const start = shortenNote(note);
  return start === note ? entry : { ...entry, note: start, noteRest: note.slice(start.length) };
}

export const noteRestOf = ({ noteRest }: Fields) =>
  typeof noteRest === 'string' ? noteRest : undefined;

/** Not indented, so that the largest log that can be stored stays under the import limit. */
export const toJson = (entries: readonly DayEntry[], exportedAt: string, settings?: Settings) =>
  JSON.stringify({
    app: APP_ID,
    schemaVersion: SCHEMA_VERSION,
    exportedAt,
    settings,
    entries: entries.map(withNoteRest),
  });

/** What the app itself wrote, exactly as it was stored. Undefined if the text is broken. */
export function readBackup(text: string) {
  const file = parseJson(text);
  if (!isObject(file) || !Array.isArray(file.entries)) return undefined;
  if (isNewerFormat(file.schemaVersion)) throw new Refusal(UPDATE_NEEDED);
  const entries = file.entries.filter(isObject).flatMap((fields) => {
    const { noteRest, note = '', ...entry } = fields;
    return readStoredEntry({ ...entry, note: `${note}${noteRest ?? ''}` }) ?? [];
  });
  return {
    entries,
    settings: isObject(file.settings) ? readSettings(file.settings, file.schemaVersion).valid : {},
    exportedAt: String(file.exportedAt),
  };
}

export type Backup = NonNullable<ReturnType<typeof readBackup>>;
