import { DOUBLE_TAP_MS } from '../constants/limits';
import { describeMark, nameDays } from '../core/changeWording';
import { editEntry, hasSameContent } from '../core/entries';
import { changesFor, entryOn } from '../core/log';
import { missedUsualDays } from '../core/missedDay';
import { capitalize, counted } from '../core/wording';
import type { DateKey, FillMode, Status } from '../types/model';
import { refreshToday, type StateStore } from './state';
import type { Steps } from './steps';

/** The days of a clearing that was held back, because it would take notes and the user must agree. */
export type HeldBack = readonly DateKey[] | void;

export function createEntryActions(state: StateStore, steps: Steps) {
  let lastTap: string | undefined;
  let tapTimer: ReturnType<typeof setTimeout> | undefined;
  const entryAt = (date: DateKey) => entryOn(state.getState().log, date);
  const nameOf = (...dates: DateKey[]) => nameDays(dates, state.getState().today);

  function isSecondTap(tap: string) {
    if (tap === lastTap) return true;
    lastTap = tap;
    clearTimeout(tapTimer);
    tapTimer = setTimeout(() => (lastTap = undefined), DOUBLE_TAP_MS);
    return false;
  }

  /** Sets days and keeps their notes. Never clears one. */
  function markDays(dates: readonly DateKey[], status: Status, { countReplaced = false } = {}) {
    const differing = dates.filter((date) => entryAt(date)?.status !== status);
    if (differing.length === 0) return;
    const now = new Date().toISOString();
    const replaced = countReplaced ? differing.filter(entryAt).length : 0;
    steps.change(
      changesFor(differing, (date) => editEntry(entryAt(date), { date, status }, now)),
      describeMark(differing, status, state.getState().today) +
        (replaced > 0 ? `, ${replaced} replaced` : ''),
    );
  }

  function clearDays(dates: readonly DateKey[], { notesToo = false } = {}): HeldBack {
    const marked = dates.filter(entryAt);
    if (!notesToo && marked.some((date) => entryAt(date)?.note)) return marked;
    if (marked.length === 0) return steps.say('Nothing to clear there');
    steps.change(
      changesFor(marked, () => null),
      `${capitalize(nameOf(...marked))} cleared`,
    );
  }

  /** Sets a day, or clears it if it has that status. */
  function toggleDay(date: DateKey, mode: FillMode, { countReplaced = false } = {}): HeldBack {
    if (isSecondTap(date + mode)) return;
    if (mode === 'CLEAR' || entryAt(date)?.status === mode) return clearDays([date]);
    markDays([date], mode, { countReplaced });
  }

  return {
    markDays,
    clearDays,
    toggleDay,
    isSecondTap,

    markToday(status: Status): HeldBack {
      const shown = state.getState().today;
      const today = refreshToday(state);
      if (today === shown) return toggleDay(today, status);
      // Midnight has passed unseen. The buttons showed another day, so the tap cannot mean "clear".
      if (!isSecondTap(today + status)) markDays([today], status);
    },

    markUsualDays() {
      const days = missedUsualDays(state.getState());
      if (days.length === 0) return;
      const now = new Date().toISOString();
      steps.change(
        Object.fromEntries(days.map((day) => [day.date, editEntry(undefined, day, now)])),
        `${counted(days.length, 'day')} marked as usual`,
      );
    },

    saveDay(date: DateKey, status: Status, note: string) {
      const existing = entryAt(date);
      const entry = editEntry(existing, { date, status, note }, new Date().toISOString());
      if (existing && hasSameContent(existing, entry)) return;
      steps.change(
        { [date]: entry },
        existing?.status === status
          ? `Note ${entry.note ? 'saved' : 'removed'} for ${nameOf(date)}`
          : describeMark([date], status, state.getState().today),
      );
    },

    deleteDay(date: DateKey) {
      steps.change({ [date]: null }, `Entry deleted for ${nameOf(date)}`);
    },
  };
}

export type EntryActions = ReturnType<typeof createEntryActions>;
