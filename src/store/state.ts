import { createStore, type StoreApi } from 'zustand';
import { FIRST_SNAPSHOT, type Snapshot } from '../storage/snapshot';
import type { DateKey, FillMode, Reminder } from '../types/model';
import type { ReminderResponse } from '../types/services';
import { readClock } from './clock';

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
  /** What the phone itself says that it will show, soonest first. */
  scheduled: readonly Reminder[];
  schedulingFailed: boolean;
  /** The last reminder that the user answered. A new object for each tap. */
  answeredReminder: ReminderResponse | null;
}

export type StateStore = StoreApi<AppState>;

export const createState = (): StateStore =>
  createStore<AppState>(() => ({
    ...FIRST_SNAPSHOT,
    ...readClock(),
    message: null,
    canStepBack: false,
    fillPreview: null,
    permissionDenied: false,
    reminderOffered: false,
    scheduled: [],
    schedulingFailed: false,
    answeredReminder: null,
  }));

/** Reads the clock afresh, and gives today's date. */
export function refreshToday(state: StateStore) {
  const clock = readClock();
  const { today, minute } = state.getState();
  if (clock.today !== today || clock.minute !== minute) state.setState(clock);
  return clock.today;
}

/** The last reminder, if answering it brought the user into the app. */
export const openedReminder = ({ answeredReminder }: AppState) =>
  answeredReminder?.inBackground ? null : answeredReminder;
