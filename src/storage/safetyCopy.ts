import { monthOf } from '../core/dates';
import { mergeUnseen } from '../core/entries';
import { readBackup, toJson } from '../core/formats/jsonFile';
import { keyOfMonth, originalOfCopy, SAFETY_KEY, SETTINGS_KEY } from '../core/formats/records';
import { changedFromDefault } from '../core/formats/settingsRecord';
import { isSameJson, parseJson } from '../core/json';
import { allEntries, entryOn, isEmpty } from '../core/log';
import type { Contents } from '../types/model';
import type { Places } from './places';
import { isFullyRead } from './snapshot';
import type { Writer } from './writer';

/** A private copy of everything, for the day that the key-value store erases or garbles itself. */
export function createSafetyCopy({ memory, records, safetyFile }: Places, writer: Writer) {
  /** Until this run has looked for losses, the copy may be all that is left, and is frozen. */
  let reviewed = false;
  let copied: Contents | undefined;

  const damagedCopies = () => records.keys().filter(originalOfCopy);

  /** The keys that have come to harm since the copy was made. That shows after a restart too. */
  async function harmedKeys() {
    const known = parseJson((await records.read(SAFETY_KEY)) ?? '');
    if (!Array.isArray(known)) return 'all';
    const newCopies = damagedCopies().filter((key) => !known.includes(key));
    return [...memory.snapshot().damaged, ...newCopies.map(originalOfCopy)];
  }

  /** What the copy holds of the harmed records and memory does not. */
  async function findLosses() {
    const harmed = await harmedKeys();
    const isHarmed = (key: string) => harmed === 'all' || harmed.includes(key);
    const copy = harmed.length > 0 ? readBackup((await safetyFile.read()) ?? '') : undefined;
    const { log, settings } = memory.snapshot();
    const entries = (copy?.entries ?? []).filter(
      ({ date, createdAt }) =>
        isHarmed(keyOfMonth(monthOf(date))) && entryOn(log, date)?.createdAt !== createdAt,
    );
    const restored = { ...settings, ...copy?.settings, ...changedFromDefault(settings) };
    const lostSettings = isHarmed(SETTINGS_KEY) && !isSameJson(restored, settings);
    return { entries, settings: lostSettings ? restored : undefined };
  }

  async function review() {
    if (reviewed || !isFullyRead(memory.snapshot()) || writer.isErasing()) return;
    const { entries, settings } = await findLosses();
    reviewed = true;
    if (entries.length === 0 && !settings) return;
    memory.update({ safetyOffer: { days: entries.length, settings: settings !== undefined } });
  }

  return {
    review,

    /** For a moment at which everything is saved. */
    async refresh() {
      await review();
      const snapshot = memory.snapshot();
      const { log, settings, safetyOffer } = snapshot;
      if (!reviewed || safetyOffer || !isFullyRead(snapshot)) return;
      if (log === copied?.log && settings === copied.settings) return;
      if (isEmpty(log)) return safetyFile.clear();
      const text = toJson(allEntries(log), '', settings);
      // The last run may have ended before it could refresh the copy.
      if (copied || text !== (await safetyFile.read())) await safetyFile.write(text);
      const known = JSON.stringify(damagedCopies());
      if (known !== (await records.read(SAFETY_KEY))) await records.write(SAFETY_KEY, known);
      copied = { log, settings };
    },

    /** Days marked since the loss stay as they are, and get their old notes back. */
    async restore() {
      if (!memory.snapshot().safetyOffer) return;
      const { entries, settings } = await findLosses();
      const { log } = memory.snapshot();
      const merged = entries.map((lost) => [lost.date, mergeUnseen(lost, entryOn(log, lost.date))]);
      memory.changeDays(Object.fromEntries(merged));
      if (settings) memory.changeSettings(settings);
      memory.replace({ safetyOffer: null });
    },

    async discard() {
      await safetyFile.clear();
      copied = undefined;
      memory.update({ safetyOffer: null });
    },
  };
}
