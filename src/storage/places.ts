import type { Services } from '../types/services';
import { createExportFolder } from './exportFolder';
import { createJournal } from './journal';
import { createMemory, type MemoryListener } from './memory';
import { createPrivateText } from './privateText';
import { createRecordStore } from './recordStore';

/** Everywhere that data lives. Calls on these must not overlap; logbook.ts queues them. */
export const createPlaces = (
  { storage, files }: Pick<Services, 'storage' | 'files'>,
  listener: MemoryListener,
) => ({
  memory: createMemory(listener),
  records: createRecordStore(storage),
  journal: createJournal(files.recovery),
  safetyFile: createPrivateText(files.safety),
  exportFolder: createExportFolder(files.exports),
});

export type Places = ReturnType<typeof createPlaces>;
