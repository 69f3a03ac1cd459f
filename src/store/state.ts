import { createStore, type StoreApi } from 'zustand';
import { toDateKey } from '../core/dates';
import { FIRST_SNAPSHOT, type Snapshot } from '../storage/snapshot';
import type { DateKey, FillMode } from '../types/model';

/** What the snackbar says, and offers. A new object each time. */
export interface Message {
  text: string;
  action?: 'undo' | 'redo';
  expiresAt: number;
}

export interface AppState extends Snapshot {
  today: DateKey;
  /** The start of the minute in which the clock was last read, in ms. */
  minute: number;
  message: Message | null;
  /** Quick fill has a gesture that can be taken back. */
  canStepBack: boolean;
  /** The days under a Quick fill drag that has not ended. */
  fillPreview: { dates: readonly DateKey[]; mode: FillMode } | null;
  permissionDenied: boolean;
  /** A restored backup had the reminder on. */
  reminderOffered: boolean;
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
    ...FIRST_SNAPSHOT,
    ...readClock(),
    message: null,
    canStepBack: false,
    fillPreview: null,
    permissionDenied: false,
    reminderOffered: false,
    openedReminder: null,
  }));

/** Reads the clock afresh, and gives today's date. */
export function refreshToday(state: StateStore) {
  const clock = readClock();
  const { today, minute } = state.getState();
  if (clock.today !== today || clock.minute !== minute) state.setState(clock);
  return clock.today;
}
