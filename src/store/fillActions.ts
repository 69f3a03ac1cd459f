import { STATUS_INFO } from '../constants/statuses';
import { monthOf } from '../core/dates';
import { daysIn, isMonthKnown, monthDays } from '../core/day';
import { entryOn } from '../core/log';
import { formatMonth, weekdayName } from '../core/wording';
import type { DateKey, DateRange, FillMode, MonthKey } from '../types/model';
import type { EntryActions, HeldBack } from './entryActions';
import type { StateStore } from './state';
import type { Steps } from './steps';

/** Quick fill's gestures on many days. One that changes nothing says why. */
export function createFillActions(state: StateStore, { say }: Steps, entries: EntryActions) {
  const statusOn = (date: DateKey) => entryOn(state.getState().log, date)?.status;

  /** In a month that is not in memory, days only look unmarked. */
  function isBlind(month: MonthKey) {
    const current = state.getState();
    if (isMonthKnown(current, month)) return false;
    const why = current.history === 'loading' ? 'is still loading' : "couldn't be read";
    say(`Nothing changed: ${formatMonth(month)} ${why}`);
    return true;
  }

  /** A drag passes over days off, but clears whatever it crosses. */
  const draggedDays = (range: DateRange, mode: FillMode) =>
    daysIn(state.getState(), range).flatMap((day) =>
      mode === 'CLEAR' || day.isWorkday ? day.date : [],
    );

  return {
    previewDrag(range?: DateRange, mode?: FillMode) {
      state.setState({
        fillPreview: range && mode ? { dates: draggedDays(range, mode), mode } : null,
      });
    },

    fillDay(date: DateKey, mode: FillMode): HeldBack {
      if (!isBlind(monthOf(date))) return entries.toggleDay(date, mode, { countReplaced: true });
    },

    /** The range lies in one month. */
    fillRange(range: DateRange, mode: FillMode): HeldBack {
      if (isBlind(monthOf(range.start))) return;
      const dates = draggedDays(range, mode);
      if (mode === 'CLEAR') return entries.clearDays(dates);
      if (dates.length === 0) return say('No workdays there. Tap a day to mark it');
      if (dates.every((date) => statusOn(date) === mode)) {
        return say(`Already marked as ${STATUS_INFO[mode].words}`);
      }
      entries.markDays(dates, mode, { countReplaced: true });
    },

    fillWeekday(month: MonthKey, weekday: number, mode: FillMode): HeldBack {
      if (entries.isSecondTap(`${month} ${weekday} ${mode}`) || isBlind(month)) return;
      const days = monthDays(state.getState(), month).filter((day) => day.weekday === weekday);
      if (mode === 'CLEAR') return entries.clearDays(days.map(({ date }) => date));
      const unmarked = days.flatMap(({ date, entry, holiday }) => (entry || holiday ? [] : date));
      const orHoliday = days.every(({ entry }) => entry) ? '' : ' or a holiday';
      if (unmarked.length === 0)
        return say(`Every ${weekdayName(weekday)} is already marked${orHoliday}`);
      entries.markDays(unmarked, mode);
    },
  };
}
