import type { AutoBackup, DateKey, Settings } from '../types/model';
import { shiftDate } from './dates';
import type { DaySource } from './day';
import { countEntries } from './log';
import { best } from './numbers';
import { formatDate } from './wording';

const ENTRIES_WORTH_SAVING = 20;
const DAYS_BETWEEN_BACKUPS = 60;
const DAYS_PUT_OFF = 14;
const DAYS_KEPT = 7;

export function isBackupDue({ log, settings, today }: DaySource): boolean {
  const { autoBackup, lastShared, backupAdvice } = settings;
  const isRecent = (date: DateKey | undefined, days: number) =>
    date !== undefined && date > shiftDate(today, -days);
  return (
    backupAdvice !== 'off' &&
    !autoBackup?.enabled &&
    !isRecent(backupAdvice, DAYS_PUT_OFF) &&
    !isRecent(lastShared, DAYS_BETWEEN_BACKUPS) &&
    !isRecent(autoBackup?.files.at(-1)?.date, DAYS_BETWEEN_BACKUPS) &&
    // Every month in the log has an entry, which spares a long one the count.
    (Object.keys(log).length >= ENTRIES_WORTH_SAVING || countEntries(log) >= ENTRIES_WORTH_SAVING)
  );
}

export function describeLastBackup({ autoBackup, lastShared }: Settings): string {
  const written = autoBackup?.files.at(-1)?.date;
  if (lastShared && lastShared > (written ?? '')) return `Last shared: ${formatDate(lastShared)}`;
  return `Last backup: ${written ? formatDate(written) : 'never'}`;
}

/** The latest of each of the last seven days that have one, and the one with the most days. */
export function backupsToKeep(files: AutoBackup['files']) {
  const daily = files
    .filter((file) => file === files.findLast(({ date }) => date === file.date))
    .slice(-DAYS_KEPT);
  const fullest = best([...files].reverse(), ({ days }) => days);
  return files.filter((file) => file === fullest || daily.includes(file));
}
