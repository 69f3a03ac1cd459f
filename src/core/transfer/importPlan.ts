import { MAX_LOG_BYTES } from '../../constants/limits';
import type { DateKey, DayEntry, Log } from '../../types/model';
import type { Conflict, ImportMode, ImportPlan, ParsedImport, Work } from '../../types/transfer';
import { editEntry, hasSameContent } from '../entries';
import { monthText } from '../formats/records';
import { byteLength } from '../json';
import { allEntries, applyChanges, entryOn } from '../log';
import { counted } from '../wording';
import { ROWS_PER_STEP } from './rowCollector';

function* isTooLarge(log: Log, limit: number): Work<boolean> {
  const months = Object.keys(log);
  let bytes = 0;
  for (const [index, month] of months.entries()) {
    yield 0.5 + index / months.length / 2;
    bytes += byteLength(monthText(log, month) ?? '');
    if (bytes > limit) return true;
  }
  return false;
}

/** What the log would become, and what that would cost. It changes nothing. */
export function* planImport(
  from: Log,
  { rows, format }: Pick<ParsedImport, 'rows' | 'format'>,
  mode: ImportMode,
  now: string,
): Work<ImportPlan> {
  const changes: Record<DateKey, DayEntry | null> = {};
  const conflicts: Conflict[] = [];
  for (const [index, row] of rows.entries()) {
    if (index % ROWS_PER_STEP === 0) yield index / rows.length / 2;
    const before = entryOn(from, row.date);
    const after = editEntry(before, row, row.updatedAt ?? now);
    if (before && hasSameContent(before, after)) continue;
    if (before) conflicts.push({ before, after });
    changes[row.date] = row.createdAt ? { ...after, createdAt: row.createdAt } : after;
  }

  const imported = new Set(rows.map(({ date }) => date));
  const removed =
    mode === 'replace' ? allEntries(from).filter(({ date }) => !imported.has(date)) : [];
  for (const { date } of removed) changes[date] = null;

  const to = applyChanges(from, changes);
  const changesDays = Object.keys(changes).length > 0;
  return {
    from,
    to,
    conflicts,
    daysRemoved: removed.length,
    notesLost:
      removed.filter(({ note }) => note).length +
      conflicts.filter(({ before, after }) => before.note && before.note !== after.note).length,
    keepsBackup: conflicts.length > 0 || (mode === 'replace' && changesDays),
    tooLarge: changesDays && (yield* isTooLarge(to, MAX_LOG_BYTES[format])),
  };
}

export function describePlan({
  conflicts,
  daysRemoved,
  notesLost,
  keepsBackup,
}: ImportPlan): string {
  return [
    daysRemoved > 0 && `${counted(daysRemoved, 'day')} not in this file will be deleted.`,
    conflicts.length > 0 && `${counted(conflicts.length, 'day')} you already marked will change.`,
    daysRemoved + conflicts.length === 0 && 'No day you already marked will change.',
    notesLost > 0 && `${counted(notesLost, 'note')} will be lost.`,
    keepsBackup && 'A backup is saved first.',
  ]
    .filter(Boolean)
    .join(' ');
}
