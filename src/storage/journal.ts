import { SCHEMA_VERSION } from '../core/formats/migrations';
import { isObject, isSameJson, parseJson, type Fields } from '../core/json';
import type { Folder } from '../types/services';
import { createPrivateText } from './privateText';

export interface PendingRecord {
  key: string;
  /** Null removes the record. */
  text: string | null;
  /** False when the stored record is unread, and `text` holds only the changes to lay over it. */
  whole: boolean;
  /** What is stored now, if that has to be set aside first. */
  damagedText?: string;
}

/** What storage still owes the user. */
export interface PendingWork {
  records: readonly PendingRecord[];
  /** A Delete all is unfinished. */
  erasing?: boolean;
  /** The backup of an import that did not happen. */
  unusedBackup?: string;
}

const NO_WORK: PendingWork = { records: [] };

const isNoWork = ({ records, erasing, unusedBackup }: PendingWork) =>
  records.length === 0 && !erasing && unusedBackup === undefined;

/**
 * Pending work, in a private file. At a start it outranks the stored records, which is how a waiting
 * mark survives, a cut-short import is rolled back, and a cut-short Delete all finishes.
 */
export function createJournal(folder: Folder) {
  const file = createPrivateText(folder);
  /** Undefined until the file has been read. */
  let held: PendingWork | undefined;

  async function clear() {
    await file.clear();
    held = NO_WORK;
  }

  return {
    clear,
    isRead: () => held !== undefined,
    isEmpty: () => held === NO_WORK,

    /** False if a restart would put something else in this record's place. */
    allows: ({ key, text }: PendingRecord) =>
      held?.records.every((other) => other.key !== key || (other.whole && other.text === text)),

    async read(): Promise<PendingWork & { schemaVersion?: unknown }> {
      const stored = parseJson((await file.read()) ?? '');
      const records = isObject(stored) && stored.records;
      held = Array.isArray(records) ? { ...(stored as Fields), records } : NO_WORK;
      return held;
    },

    async write(work: PendingWork) {
      if (isNoWork(work)) return held && held !== NO_WORK ? clear() : undefined;
      if (!held) throw new Error('The journal has not been read');
      if (isSameJson(work, held)) return;
      await file.write(JSON.stringify({ ...work, schemaVersion: SCHEMA_VERSION }));
      held = work;
    },
  };
}
