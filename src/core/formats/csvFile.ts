import type { DayEntry } from '../../types/model';
import { guard } from './formulaGuard';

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
