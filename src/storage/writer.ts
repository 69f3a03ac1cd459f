import { ROLLBACK_KEY, SETTINGS_KEY } from '../core/formats/records';
import { Refusal, UPDATE_NEEDED } from '../core/refusal';
import { isBackup } from './exportFolder';
import { isTemporary } from './fileWrites';
import type { PendingRecord, PendingWork } from './journal';
import type { Places } from './places';
import { succeeds } from './queue';

/** Brings storage up to date with memory. What cannot be written waits in the journal. */
export function createWriter({ memory, records, journal, safetyFile, exportFolder }: Places) {
  let chores: Omit<PendingWork, 'records'> = {};

  /** Until the settings have named the format, what looks damaged may only be newer. */
  const isWritable = ({ whole, damagedText }: PendingRecord) =>
    whole && (damagedText === undefined || memory.isWhole(SETTINGS_KEY));

  async function write(record: PendingRecord) {
    const { key, text } = record;
    if (!journal.allows(record)) throw new Error(`The journal holds an older ${key}`);
    if (record.damagedText !== undefined) await records.setAside(key, record.damagedText);
    record.damagedText = undefined;
    memory.forgetDamagedText(key);
    await records.write(key, text);
  }

  /** Tries each, and takes those written out of `left`. One may make room for another. */
  async function writeAll(left: Set<PendingRecord>, isDue: (record: PendingRecord) => boolean) {
    const due = [...left].filter((record) => isWritable(record) && isDue(record));
    const errors: unknown[] = [];
    for (const record of due) {
      await write(record).then(
        () => left.delete(record),
        (error) => errors.push(error),
      );
    }
    if (errors.length === 0) return;
    if (errors.length === due.length) throw errors[0];
    await writeAll(left, isDue);
  }

  async function carryOut(left: Set<PendingRecord>) {
    const { erasing, unusedBackup } = chores;
    if (unusedBackup !== undefined) {
      await succeeds(exportFolder.removeWhere((name) => name === unusedBackup));
      chores = { erasing };
    }
    if (!(await records.canWriteBeside(memory.snapshot().unreadable))) return;
    if (erasing) {
      // Copies go first: one that outlived the records would be offered back.
      await safetyFile.clear();
      await exportFolder.removeWhere((name) => isBackup(name) || isTemporary(name));
      await writeAll(left, ({ text }) => text === null);
      chores = {};
    }
    await writeAll(left, ({ key }) => key !== ROLLBACK_KEY);
    // No month is in doubt any longer.
    await writeAll(left, () => true);
  }

  return {
    isErasing: () => chores.erasing === true,

    owe({ erasing, unusedBackup }: Partial<PendingWork>) {
      chores = { erasing, unusedBackup };
    },

    /** Rejects unless everything is now in its record. */
    async flush() {
      if (memory.snapshot().newerFormat) throw new Refusal(UPDATE_NEEDED);
      const left = new Set(memory.takeUnsaved());
      const keepLeft = () =>
        journal.write({ ...chores, records: [...left].map((record) => ({ ...record })) });
      const errors: unknown[] = [];
      // One record is written in one step. More can be cut short, so they are noted first.
      if (left.size > 1 || chores.erasing || !journal.isEmpty()) await succeeds(keepLeft());
      await carryOut(left).catch((error) => errors.push(error));
      memory.markUnsaved([...left].map(({ key }) => key));
      await keepLeft().catch((error) => errors.push(error));
      const saveFailed = errors.length > 0;
      if (saveFailed !== memory.snapshot().saveFailed) memory.update({ saveFailed });
      if (saveFailed) throw errors[0];
      if (left.size > 0 || chores.erasing) throw new Error('Changes wait for a record to be read');
    },
  };
}

export type Writer = ReturnType<typeof createWriter>;
