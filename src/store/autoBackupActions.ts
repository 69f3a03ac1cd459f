import { isSameJson } from '../core/json';
import { isEmpty } from '../core/log';
import { refuse } from '../core/refusal';
import { createAutoBackup } from '../storage/autoBackup';
import type { Logbook } from '../storage/logbook';
import { createQueue } from '../storage/queue';
import { isFullyRead } from '../storage/snapshot';
import type { AutoBackup } from '../types/model';
import type { BackupPlace } from '../types/services';
import type { StateStore } from './state';

export function createAutoBackupActions(state: StateStore, logbook: Logbook, place: BackupPlace) {
  const backUp = createAutoBackup(place);
  const enqueue = createQueue();
  const current = () => state.getState().settings.autoBackup;

  function update(patch: Partial<AutoBackup>) {
    const before = current();
    const autoBackup = before && { ...before, ...patch };
    return isSameJson(autoBackup, before) ? undefined : logbook.changeSettings({ autoBackup });
  }

  /** A backup of less than the whole log would push good ones out. */
  async function run() {
    const now = state.getState();
    const { autoBackup } = now.settings;
    const isWhole = isFullyRead(now) && !isEmpty(now.log) && !now.newerFormat && !now.safetyOffer;
    if (!autoBackup?.enabled || !isWhole) return;
    await backUp(autoBackup, now, new Date()).then(
      (files) => update({ files, failed: undefined }),
      () => update({ failed: true }),
    );
  }

  return {
    runAutoBackup: () => enqueue(run),
    turnOffAutoBackup: () => update({ enabled: false }),

    /** Asks for the folder the first time, and again once that one has failed. */
    async turnOnAutoBackup() {
      const before = current();
      const folder =
        before && !before.failed
          ? before.folder
          : await place.choose().catch(refuse("Couldn't open that folder"));
      if (folder === null) return;
      await enqueue(async () => {
        const files = current()?.folder === folder ? (current()?.files ?? []) : [];
        await logbook.changeSettings({ autoBackup: { enabled: true, folder, files } });
        await run();
      });
    },
  };
}
