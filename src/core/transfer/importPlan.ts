import { MAX_LOG_BYTES } from '../../constants/limits';
import { STATUS_INFO } from '../../constants/statuses';
import type { Contents, DateKey, DayEntry, Log } from '../../types/model';
import type { Conflict, ImportMode, ImportPlan, ParsedImport, Work } from '../../types/transfer';
import { editEntry, hasSameContent } from '../entries';
import { monthText } from '../formats/records';
import { byteLength, isSameJson } from '../json';
import { allEntries, applyChanges, entryOn } from '../log';
import { counted, plural } from '../wording';
import { quoted, ROWS_PER_STEP } from './rowCollector';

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
  { log: from, settings }: Contents,
  { rows, format, wasSkipped, settings: offered }: ParsedImport,
  { mode, withSettings }: { mode: ImportMode; withSettings: boolean },
  now: string,
): Work<ImportPlan> {
  const changes: Record<DateKey, DayEntry | null> = {};
  const conflicts: Conflict[] = [];
  for (const [index, row] of rows.entries()) {
    if (index % ROWS_PER_STEP === 0) yield index / rows.length / 2;
    const before = entryOn(from, row.date);
    // A spreadsheet drops a note's outer spaces.
    const note = row.note?.trim() === before?.note?.trim() ? before?.note : row.note;
    const after = editEntry(before, { ...row, note }, row.updatedAt ?? now);
    if (before && hasSameContent(before, after)) continue;
    if (before) conflicts.push({ before, after });
    changes[row.date] = row.createdAt ? { ...after, createdAt: row.createdAt } : after;
  }

  const imported = new Set(rows.map(({ date }) => date));
  const missing =
    mode === 'replace' ? allEntries(from).filter(({ date }) => !imported.has(date)) : [];
  const removed = missing.filter(({ date }) => !wasSkipped(date));
  for (const { date } of removed) changes[date] = null;

  const to = applyChanges(from, changes);
  const changesDays = Object.keys(changes).length > 0;
  const changesSettings = withSettings && !isSameJson({ ...settings, ...offered }, settings);
  return {
    from,
    to,
    settings: changesSettings ? offered : undefined,
    daysSpared: missing.length - removed.length,
    conflicts,
    daysRemoved: removed.length,
    notesLost:
      removed.filter(({ note }) => note).length +
      conflicts.filter(({ before, after }) => before.note && before.note !== after.note).length,
    keepsBackup: changesSettings || conflicts.length > 0 || (mode === 'replace' && changesDays),
    tooLarge: changesDays && (yield* isTooLarge(to, MAX_LOG_BYTES[format])),
  };
}

export function describePlan({
  conflicts,
  daysRemoved,
  daysSpared,
  notesLost,
  keepsBackup,
}: ImportPlan): string {
  return [
    daysRemoved > 0 && `${counted(daysRemoved, 'day')} not in this file will be deleted.`,
    daysSpared > 0 &&
      `${counted(daysSpared, 'day')} whose ${plural(daysSpared, 'row was', 'rows were')} skipped will be kept.`,
    conflicts.length > 0 && `${counted(conflicts.length, 'day')} you already marked will change.`,
    daysRemoved + conflicts.length === 0 && 'No day you already marked will change.',
    notesLost > 0 && `${counted(notesLost, 'note')} will be lost.`,
    keepsBackup && 'A backup is saved first.',
  ]
    .filter(Boolean)
    .join(' ');
}

const BEFORE_DIFFERENCE = 10;

/** Long notes are quoted from just before the place where they differ. */
export function describeConflict({ before, after }: Conflict): string {
  const [old = [], next = []] = [before, after].map(({ note = '' }) => [...note]);
  const differsAt = [...old, ''].findIndex((letter, index) => letter !== (next[index] ?? ''));
  const from = differsAt > 2 * BEFORE_DIFFERENCE ? differsAt - BEFORE_DIFFERENCE : 0;
  const brief = ({ status }: DayEntry, letters: string[]) =>
    STATUS_INFO[status].label +
    (letters.length > 0 ? ` ${quoted((from > 0 ? '…' : '') + letters.slice(from).join(''))}` : '');
  return `${brief(before, old)} becomes ${brief(after, next)}`;
}
