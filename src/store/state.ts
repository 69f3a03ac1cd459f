import { createStore, type StoreApi } from 'zustand';
import { toDateKey } from '../core/dates';
import { isEmpty } from '../core/log';
import { describeRecords, keyOfMonth, SETTINGS_KEY } from '../core/records';
import { DEFAULT_SETTINGS } from '../core/settings';
import type { DateKey, Log, MonthKey, Settings, Status, UndoAction } from '../types/model';

export interface AppState {
  /** The settings and the months around today have been read, or have failed to. */
  ready: boolean;
  /** Whether `log` holds every month. `failed`: storage could not even be listed. */
  history: 'loading' | 'loaded' | 'failed';
  today: DateKey;
  /** The start of the minute in which the clock was last read, in ms. */
  minute: number;
  log: Log;
  settings: Settings;
  /** Keys of the records whose read failed. They are never written over. */
  unreadable: readonly string[];
  /** Keys of the damaged records that the user has yet to acknowledge. */
  damaged: readonly string[];
  saveFailed: boolean;
  undo: UndoAction | null;
  /** The days under a Quick fill drag that has not ended. */
  fillPreview: { dates: readonly DateKey[]; status: Status } | null;
  permissionDenied: boolean;
  /** The last reminder that the user opened. A new object for each tap. */
  openedReminder: { day: DateKey } | null;
}

export type StateStore = StoreApi<AppState>;

export const MINUTE_MS = 60_000;

export function readClock() {
  const now = new Date();
  return { today: toDateKey(now), minute: Math.floor(now.getTime() / MINUTE_MS) * MINUTE_MS };
}

export const createState = (): StateStore =>
  createStore<AppState>(() => ({
    ready: false,
    history: 'loading',
    ...readClock(),
    log: {},
    settings: DEFAULT_SETTINGS,
    unreadable: [],
    damaged: [],
    saveFailed: false,
    undo: null,
    fillPreview: null,
    permissionDenied: false,
    openedReminder: null,
  }));

/** Names what could not be read, or is empty when everything could. */
export const describeUnreadable = ({ history, unreadable }: AppState) =>
  history === 'failed' ? 'your saved days' : describeRecords(unreadable);

/** In such a month, a day only looks unmarked. */
export const isMonthUnreadable = ({ unreadable }: AppState, month: MonthKey) =>
  unreadable.includes(keyOfMonth(month));

/** True only once it is certain: an unread month may hold entries. */
export const hasNoEntries = (state: AppState) =>
  state.history === 'loaded' && state.unreadable.length === 0 && isEmpty(state.log);

/** False while `settings` holds defaults in place of the user's own. */
export const areSettingsKnown = ({ ready, unreadable, damaged }: AppState) =>
  ready && !unreadable.includes(SETTINGS_KEY) && !damaged.includes(SETTINGS_KEY);
