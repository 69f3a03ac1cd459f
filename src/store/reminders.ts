import { STATUS_INFO } from '../constants/statuses';
import { monthOf } from '../core/dates';
import { dayOn } from '../core/day';
import { REMINDER_TEXT } from '../core/reminderPlan';
import { capitalize, formatRelativeDay } from '../core/wording';
import type { Logbook } from '../storage/logbook';
import { succeeds } from '../storage/queue';
import type { DateKey, Status } from '../types/model';
import type { Notifier, ReminderResponse } from '../types/services';
import type { EntryActions } from './entryActions';
import { createReminderSchedule } from './reminderSchedule';
import { refreshToday, type StateStore } from './state';
import type { Steps } from './steps';

interface Parts {
  state: StateStore;
  notifier: Notifier;
  logbook: Logbook;
  steps: Steps;
  markDays: EntryActions['markDays'];
}

/** The reminder's permission, and what its taps and buttons do. */
export function createReminders({ state, notifier, logbook, steps, markDays }: Parts) {
  const schedule = createReminderSchedule(state, logbook, notifier);

  function refuse() {
    state.setState({ permissionDenied: true });
    void logbook.changeSettings({ reminderEnabled: false });
  }

  /** A button never overwrites, so a day that cannot be checked is left alone. */
  async function pressButton(date: DateKey, status: Status) {
    const current = state.getState();
    const { known, entry } = dayOn(current, date);
    const name = capitalize(formatRelativeDay(date, current.today));
    if (!known) return steps.say(`${name} was left as it is, since it couldn't be read`);
    if (!entry) return markDays([date], status);
    steps.say(`${name} is already marked as ${STATUS_INFO[entry.status].words}`);
    // An earlier press may have marked it and failed to save.
    await logbook.save();
  }

  return {
    /** For the start and each return: the zone or the permission may have changed unannounced. */
    async refresh() {
      schedule.applySoon();
      if (!state.getState().settings.reminderEnabled && !state.getState().permissionDenied) return;
      const allowed = await notifier.hasPermission().catch(() => undefined);
      if (allowed) state.setState({ permissionDenied: false });
      else if (allowed === false && state.getState().settings.reminderEnabled) refuse();
    },

    async answer(response: ReminderResponse) {
      const { day, status } = response;
      refreshToday(state);
      // With the app closed nothing else reads the months that the next reminders fall in.
      await logbook.loadMonths([
        monthOf(day),
        ...[...state.getState().unreadMonths].filter((month) => month > day),
      ]);
      if (status) await pressButton(day, status);
      state.setState({ answeredReminder: response });
      await schedule.apply();
    },

    actions: {
      offerReminder: () =>
        state.setState(({ settings }) => ({ reminderOffered: !settings.reminderEnabled })),
      declineReminder: () => state.setState({ reminderOffered: false }),
      async enableReminder() {
        state.setState({ reminderOffered: false });
        if (!(await notifier.requestPermission().catch(() => false))) return refuse();
        state.setState({ permissionDenied: false });
        void logbook.changeSettings({ reminderEnabled: true });
      },
      retryScheduling: schedule.apply,
      sendTestReminder: () => notifier.showNow(state.getState().today, REMINDER_TEXT),
      openSystemSettings: () => succeeds(notifier.openSystemSettings()),
      dismissPermissionBanner: () => state.setState({ permissionDenied: false }),
    },
  };
}
