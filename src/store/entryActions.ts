import { UNDO_MS } from '../constants/limits';
import { STATUS_INFO } from '../constants/statuses';
import { daysOfMonth, monthOf } from '../core/dates';
import { editEntry, hasSameContent } from '../core/entries';
import { applyChanges, changesFor, entryOn } from '../core/log';
import { keyOfMonth } from '../core/records';
import { capitalize, counted, formatRelativeDay } from '../core/wording';
import type { Changes, DateKey, MonthKey, Status, UndoAction } from '../types/model';
import type { Device } from '../types/services';
import type { Persistence } from './persistence';
import type { StateStore } from './state';

export function createEntryActions(state: StateStore, persistence: Persistence, device: Device) {
  let undoTimer: ReturnType<typeof setTimeout> | undefined;
  const entryAt = (date: DateKey) => entryOn(state.getState().log, date);
  const nameOf = (date: DateKey) => formatRelativeDay(date, state.getState().today);
  const markedAs = (subject: string, status: Status) =>
    `${capitalize(subject)} marked as ${STATUS_INFO[status].words}`;

  function commit(changes: Changes, undo: UndoAction | null) {
    state.setState(({ log }) => ({ log: applyChanges(log, changes), undo }));
    void persistence.save(Object.keys(changes).map((date) => keyOfMonth(monthOf(date))));
  }

  /** One gesture is one change, with one Undo that replaces the one before. */
  function change(changes: Changes, message: string) {
    const previous = changesFor(Object.keys(changes), entryAt);
    const undo = { message, previous, expiresAt: Date.now() + UNDO_MS };
    commit(changes, undo);
    clearTimeout(undoTimer);
    undoTimer = setTimeout(() => state.setState({ undo: null }), UNDO_MS);
    if (state.getState().settings.hapticsEnabled) device.tapFeedback();
  }

  /** Sets days and keeps their notes. Never clears one. */
  function markDays(dates: readonly DateKey[], status: Status) {
    const differing = dates.filter((date) => entryAt(date)?.status !== status);
    const [first] = differing;
    if (!first) return;
    const now = new Date().toISOString();
    change(
      changesFor(differing, (date) => editEntry(entryAt(date), { date, status }, now)),
      markedAs(differing.length === 1 ? nameOf(first) : counted(differing.length, 'day'), status),
    );
  }

  return {
    markDays,

    /** Sets a day, or clears it if it has that status. A day with a note is never cleared here. */
    toggleDay(date: DateKey, status: Status): 'done' | 'hasNote' {
      const entry = entryAt(date);
      if (entry?.status !== status) markDays([date], status);
      else if (entry.note) return 'hasNote';
      else change({ [date]: null }, `${capitalize(nameOf(date))} cleared`);
      return 'done';
    },

    fillWeekday(month: MonthKey, weekday: number, status: Status) {
      const unmarked = daysOfMonth(month).filter(
        (day) => day.weekday === weekday && !entryAt(day.date),
      );
      markDays(
        unmarked.map(({ date }) => date),
        status,
      );
    },

    saveDay(date: DateKey, status: Status, note: string) {
      const existing = entryAt(date);
      const entry = editEntry(existing, { date, status, note }, new Date().toISOString());
      if (existing && hasSameContent(existing, entry)) return;
      const noteOnly = `Note ${entry.note ? 'saved' : 'removed'} for ${nameOf(date)}`;
      change(
        { [date]: entry },
        existing?.status === status ? noteOnly : markedAs(nameOf(date), status),
      );
    },

    deleteDay(date: DateKey) {
      change({ [date]: null }, `Entry deleted for ${nameOf(date)}`);
    },

    undo() {
      const { undo } = state.getState();
      // Timers sleep in the background, so the expiry is checked here too.
      if (undo && Date.now() <= undo.expiresAt) commit(undo.previous, null);
      else state.setState({ undo: null });
    },
  };
}

export type EntryActions = ReturnType<typeof createEntryActions>;
