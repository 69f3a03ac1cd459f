import { monthOf } from '../core/dates';
import { isMonthKnown } from '../core/day';
import { entryOn } from '../core/log';
import { planReminders, REMINDER_TEXT } from '../core/reminderPlan';
import type { Logbook } from '../storage/logbook';
import { createQueue, pause, succeeds } from '../storage/queue';
import { areSettingsKnown } from '../storage/snapshot';
import type { Notifier, ReminderResponse } from '../types/services';
import type { EntryActions } from './entryActions';
import type { StateStore } from './state';

interface Parts {
  state: StateStore;
  notifier: Notifier;
  logbook: Logbook;
  markDays: EntryActions['markDays'];
}

/** The one place that applies the reminder plan and answers reminders. */
export function createReminders({ state, notifier, logbook, markDays }: Parts) {
  const enqueue = createQueue();
  /** The plan that the phone is known to hold, as text. */
  let applied: string | undefined;
  let waiting = false;

  function refuse() {
    state.setState({ permissionDenied: true });
    void logbook.changeSettings({ reminderEnabled: false });
  }

  async function applyPlan() {
    const current = state.getState();
    if (current.history !== 'loaded' || !areSettingsKnown(current)) return;
    const plan = planReminders(current, new Date());
    const wanted = JSON.stringify(plan);
    if (wanted !== applied) {
      applied = wanted;
      const results = [await succeeds(notifier.cancelAll())];
      for (const reminder of plan) {
        results.push(await succeeds(notifier.schedule(reminder, REMINDER_TEXT)));
      }
      if (results.includes(false)) applied = undefined;
    }
    await succeeds(notifier.dismissDelivered((day) => Boolean(entryOn(current.log, day))));
  }

  /** Changes that arrive together share one run, which starts after the tap has painted. */
  function replan() {
    if (waiting) return;
    waiting = true;
    void enqueue(async () => {
      await pause();
      waiting = false;
      await applyPlan();
    });
  }

  state.subscribe((now, before) => {
    if (now.settings !== before.settings) applied = undefined;
    const inputs = [
      'log',
      'settings',
      'today',
      'history',
      'unreadable',
      'damaged',
      'safetyOffer',
    ] as const;
    if (inputs.some((input) => now[input] !== before[input])) replan();
  });

  return {
    /** For the start and each return: the zone or the permission may have changed unannounced. */
    async refresh() {
      applied = undefined;
      replan();
      if (!state.getState().settings.reminderEnabled && !state.getState().permissionDenied) return;
      const allowed = await notifier.hasPermission().catch(() => undefined);
      if (allowed) state.setState({ permissionDenied: false });
      else if (allowed === false && state.getState().settings.reminderEnabled) refuse();
    },

    async answer({ day, status }: ReminderResponse) {
      const month = monthOf(day);
      await logbook.loadMonth(month);
      const current = state.getState();
      // A button never overwrites, so a day that cannot be checked is left alone.
      const isUnmarked = !entryOn(current.log, day) && isMonthKnown(current, month);
      if (status && isUnmarked) markDays([day], status);
      state.setState({ openedReminder: { day } });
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
      sendTestReminder: () => notifier.showNow(state.getState().today, REMINDER_TEXT),
      openSystemSettings: () => succeeds(notifier.openSystemSettings()),
      dismissPermissionBanner: () => state.setState({ permissionDenied: false }),
    },
  };
}
