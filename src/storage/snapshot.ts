import type { DaySource } from '../core/day';
import { describeRecords, SETTINGS_KEY } from '../core/formats/records';
import { DEFAULT_SETTINGS } from '../core/formats/settingsRecord';
import { isEmpty } from '../core/log';

/** All that the storage layer tells the rest of the app. */
export interface Snapshot extends Omit<DaySource, 'today'> {
  /** The settings and the months around today have been read, or have failed to. */
  ready: boolean;
  /** Keys of the records whose read failed. They are never written over. */
  unreadable: readonly string[];
  /** Keys of the damaged records that the user has yet to acknowledge. */
  damaged: readonly string[];
  /** The damage is an import that was cut short and could not be rolled back. */
  importCutShort: boolean;
  /** A newer release wrote the data, so nothing is written. */
  newerFormat: boolean;
  saveFailed: boolean;
  /** What the safety copy could bring back. */
  safetyOffer: { days: number; settings: boolean } | null;
}

export const FIRST_SNAPSHOT: Snapshot = {
  ready: false,
  history: 'loading',
  log: {},
  settings: DEFAULT_SETTINGS,
  unreadMonths: new Set(),
  unreadable: [],
  damaged: [],
  importCutShort: false,
  newerFormat: false,
  saveFailed: false,
  safetyOffer: null,
};

export const isFullyRead = ({ history, unreadable }: Snapshot) =>
  history === 'loaded' && unreadable.length === 0;

/** Names what could not be read, or is empty when everything could. */
export const describeUnreadable = ({ history, unreadable }: Snapshot) =>
  history === 'failed' ? 'your saved days' : describeRecords(unreadable);

/** True only once it is certain: an unread month may hold entries. */
export const hasNoEntries = (snapshot: Snapshot) => isFullyRead(snapshot) && isEmpty(snapshot.log);

export const areSettingsUnreadable = ({ unreadable }: Snapshot) =>
  unreadable.includes(SETTINGS_KEY);

/** False while `settings` holds defaults in place of the user's own. */
export const areSettingsKnown = (snapshot: Snapshot) =>
  snapshot.ready &&
  !areSettingsUnreadable(snapshot) &&
  !snapshot.damaged.includes(SETTINGS_KEY) &&
  !snapshot.safetyOffer?.settings;

export const hasStorageFault = (snapshot: Snapshot) =>
  snapshot.saveFailed ||
  snapshot.newerFormat ||
  snapshot.history === 'failed' ||
  snapshot.safetyOffer !== null ||
  snapshot.unreadable.length + snapshot.damaged.length > 0;
