import { monthOf } from '../core/dates';
import { hasSameContent, mergeUnseen } from '../core/entries';
import { readBackup, toJson } from '../core/formats/jsonFile';
import { keyOfMonth, originalOfCopy, SAFETY_KEY, SETTINGS_KEY } from '../core/formats/records';
import { changedFromDefault } from '../core/formats/settingsRecord';
import { isSameJson, parseJson } from '../core/json';
import { allEntries, entryOn, isEmpty } from '../core/log';
import type { Contents, DayEntry, Settings } from '../types/model';
import type { Places } from './places';
import { isFullyRead } from './snapshot';
import type { Writer } from './writer';

/** The lost settings, under any that the user has set since. */
const beneath = (current: Settings, lost?: Partial<Settings>) => ({
  ...current,
  ...lost,
  ...changedFromDefault(current),
});

/** A private copy of everything, for the day that the key-value store erases or garbles itself. */
export function createSafetyCopy({ memory, records, safetyFile }: Places, writer: Writer) {
  /** Until this run has looked for them, the copy may be all that is left, and is frozen. */
  let losses: Awaited<ReturnType<typeof findLosses>> | undefined;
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
    const { log, settings, importCutShort } = memory.snapshot();
    const days = (copy?.entries ?? []).flatMap((entry) => {
      if (!isHarmed(keyOfMonth(monthOf(entry.date)))) return [];
      const now = entryOn(log, entry.date);
      if (now?.createdAt !== entry.createdAt) return { entry, altered: undefined };
      // The user's own edits move `updatedAt`. So does an import, but that one never finished.
      const isAltered =
        !hasSameContent(now, entry) && (importCutShort || now.updatedAt === entry.updatedAt);
      return isAltered ? { entry, altered: now as DayEntry | undefined } : [];
    });
    const lostSettings =
      isHarmed(SETTINGS_KEY) && !isSameJson(beneath(settings, copy?.settings), settings);
    return { days, settings: lostSettings ? copy?.settings : undefined };
  }

  async function review() {
    if (losses || !isFullyRead(memory.snapshot()) || writer.isErasing()) return;
    const { days, settings } = (losses = await findLosses());
    if (days.length === 0 && !settings) return;
    memory.update({ safetyOffer: { days: days.length, settings: settings !== undefined } });
  }

  return {
    review,

    /** For a moment at which everything is saved. */
    async refresh() {
      await review();
      const snapshot = memory.snapshot();
      const { log, settings, safetyOffer } = snapshot;
      if (!losses || safetyOffer || !isFullyRead(snapshot)) return;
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
      const { log, settings, safetyOffer } = memory.snapshot();
      if (!safetyOffer || !losses) return;
      const restored = losses.days.map(({ entry, altered }) => {
        const now = entryOn(log, entry.date);
        return [entry.date, now === altered ? entry : mergeUnseen(entry, now)];
      });
      memory.changeDays(Object.fromEntries(restored));
      if (losses.settings) memory.changeSettings(beneath(settings, losses.settings));
      memory.replace({ safetyOffer: null });
    },

    async discard() {
      await safetyFile.clear();
      copied = undefined;
      memory.update({ safetyOffer: null });
    },
  };
}
