import type { Backup } from '../core/formats/jsonFile';
import { isNewerFormat } from '../core/formats/migrations';
import {
  isMonthKey,
  keyOfMonth,
  monthOfKey,
  monthText,
  readMonthText,
  ROLLBACK_KEY,
} from '../core/formats/records';
import { isSameJson, parseJson } from '../core/json';
import { toLog } from '../core/log';
import type { DayEntry } from '../types/model';
import type { PendingRecord, PendingWork } from './journal';
import type { Places } from './places';
import { succeeds } from './queue';

/** Brings storage into memory, starting with whatever the last run left unfinished. */
export function createReader(
  { memory, records, journal, exportFolder }: Places,
  onUnfinished: (work: PendingWork) => void,
) {
  let opened = false;
  /** Months that may hold a mix of the old log and an imported one. */
  let inDoubt: readonly unknown[] = [];

  const unreadKeys = () => records.keys().filter((key) => isMonthKey(key) && !memory.isWhole(key));

  function resume(work: PendingWork) {
    memory.adopt(work.records);
    memory.markUnsaved(work.records.map(({ key }) => key));
    onUnfinished(work);
  }

  /** Release 1.0 had no journal: it named a backup, and went on writing marks beside the mix. */
  async function rollBackTo({ entries, exportedAt }: Backup) {
    const markedSince: DayEntry[] = [];
    for (const key of unreadKeys()) {
      const stored = readMonthText(monthOfKey(key), (await records.read(key)) ?? '').entries;
      markedSince.push(...stored.filter(({ updatedAt }) => updatedAt > exportedAt));
    }
    const log = toLog([...entries, ...markedSince]);
    const keys = new Set([...unreadKeys(), ...Object.keys(log).map(keyOfMonth)]);
    const textOf = (key: string) => monthText(log, monthOfKey(key));
    resume({ records: [...keys].map((key) => ({ key, text: textOf(key), whole: true })) });
    memory.markForRemoval([ROLLBACK_KEY]);
  }

  async function recoverWithoutJournal(rollback: string) {
    const keys = parseJson(rollback);
    const backup = Array.isArray(keys) ? undefined : await exportFolder.openBackup(rollback);
    if (backup) return rollBackTo(backup);
    inDoubt = Array.isArray(keys) ? keys : unreadKeys();
    const gone = inDoubt.map(String).filter((key) => !records.has(key) && !memory.isWhole(key));
    memory.adopt(
      gone.map((key) => ({ key, text: null, whole: true, damagedText: '' })),
      { importCutShort: true },
    );
  }

  /** `givingUp` passes over a journal or a rollback key that cannot be read. */
  async function open(givingUp = false) {
    if (opened) return;
    if (givingUp && !journal.isRead()) await journal.clear();
    if (!journal.isRead()) {
      const { schemaVersion, ...work } = await journal.read();
      if (isNewerFormat(schemaVersion)) memory.update({ newerFormat: true });
      else resume(work);
    }
    await records.list();
    const cutShort = records.has(ROLLBACK_KEY) && !memory.isWhole(ROLLBACK_KEY);
    const rollback = !cutShort ? null : givingUp ? '' : await records.read(ROLLBACK_KEY);
    if (rollback !== null) await recoverWithoutJournal(rollback);
    opened = true;
  }

  async function readRecord(key: string): Promise<PendingRecord> {
    const text = await records.read(key);
    return {
      key,
      text,
      whole: true,
      damagedText: inDoubt.includes(key) ? (text ?? '') : undefined,
    };
  }

  /** Hands records to memory, together with what is still missing after them. */
  function publish(read: readonly PendingRecord[], tried: readonly string[] = []) {
    const before = memory.snapshot();
    const isMissing = (key: string) =>
      !memory.isWhole(key) && !read.some((record) => record.key === key);
    const unreadable = [...new Set([...before.unreadable, ...tried])].filter(isMissing);
    const unread = unreadKeys().filter(isMissing);
    const allTried = unread.every((key) => unreadable.includes(key));
    memory.adopt(read, {
      history: !opened ? 'failed' : allTried ? 'loaded' : 'loading',
      // Lists that did not change keep their identity, so that nothing redraws.
      ...(!isSameJson(unreadable, before.unreadable) && { unreadable }),
      ...(unread.length !== before.unreadMonths.size && {
        unreadMonths: new Set(unread.map(monthOfKey)),
      }),
    });
  }

  return {
    unreadKeys,
    isOpen: () => opened,

    async load(keys: readonly string[]) {
      if (opened && keys.every(memory.isWhole)) return;
      await succeeds(open());
      const wanted = [...new Set(keys)].filter((key) => !memory.isWhole(key));
      const reads = opened ? wanted.map((key) => readRecord(key).catch(() => [])) : [];
      publish((await Promise.all(reads)).flat(), wanted);
    },

    /** Counts what cannot be read as damaged, so that it may be written over. */
    async giveUp() {
      if (!opened) return open().catch(() => open(true));
      const { unreadable } = memory.snapshot();
      publish(unreadable.map((key) => ({ key, text: '', whole: true })));
      // Writing them leaves the trace that keeps the safety copy on offer.
      memory.markUnsaved(unreadable);
    },
  };
}
