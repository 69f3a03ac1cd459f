import { SCHEMA_VERSION } from '../../constants/limits';
import type { DayEntry, Log, Settings } from '../../types/model';
import { isObject, parseJson } from '../json';
import { toLog } from '../log';
import { readStoredEntry } from '../records';
import { guard } from './formulaGuard';

export const APP_ID = 'work-mode-tracker';

/** Excel reads a CSV as UTF-8 only when it starts with this. */
const BYTE_ORDER_MARK = '\uFEFF';

export function toCsv(entries: readonly DayEntry[], includeNotes: boolean): string {
  const quoted = (note = '') => `"${guard(note).replaceAll('"', '""')}"`;
  const lines = includeNotes
    ? [
        'date,status,note',
        ...entries.map(({ date, status, note }) => `${date},${status},${quoted(note)}`),
      ]
    : ['date,status', ...entries.map(({ date, status }) => `${date},${status}`)];
  return `${BYTE_ORDER_MARK}${lines.join('\r\n')}\r\n`;
}

/** Not indented, so that the largest log that can be stored stays under the import limit. */
export const toJson = (entries: readonly DayEntry[], exportedAt: string, settings?: Settings) =>
  JSON.stringify({ app: APP_ID, schemaVersion: SCHEMA_VERSION, exportedAt, settings, entries });

/** The log in an automatic backup, exactly as it was stored. Undefined if the file is broken. */
export function readBackup(bytes: Uint8Array): Log | undefined {
  const file = parseJson(new TextDecoder().decode(bytes));
  if (!isObject(file) || !Array.isArray(file.entries)) return undefined;
  return toLog(file.entries.flatMap((entry) => readStoredEntry(entry) ?? []));
}
