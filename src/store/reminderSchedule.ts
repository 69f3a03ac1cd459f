import { monthOf, toDateKey } from '../core/dates';
import { isSameJson } from '../core/json';
import { entryOn } from '../core/log';
import { isStillOwed, planReminders, REMINDER_TEXT } from '../core/reminderPlan';
import type { Logbook } from '../storage/logbook';
import { createQueue, succeeds } from '../storage/queue';
import { areSettingsKnown } from '../storage/snapshot';
import type { Notifier } from '../types/services';
import { localNow } from './clock';
import type { StateStore } from './state';

const PATIENCE_MS = 5000;

/** The one place that applies the reminder plan. It follows the state, one run at a time. */
export function createReminderSchedule(state: StateStore, logbook: Logbook, notifier: Notifier) {
  const enqueue = createQueue();
  let timer: ReturnType<typeof setTimeout> | undefined;
  /** After a forced stop Android lists reminders whose alarms are gone, so a start sets them all again. */
  let trustsList = false;

  /** Gives undefined for a call that fails or hangs. One that ends after all may need undoing. */
  const attempt = <Result>(call: Promise<Result>) =>
    new Promise<{ result: Result } | undefined>((resolve) => {
      const limit = setTimeout(() => {
        resolve(undefined);
        void succeeds(call).then(applySoon);
      }, PATIENCE_MS);
      void call
        .then(
          (result) => resolve({ result }),
          () => resolve(undefined),
        )
        .then(() => clearTimeout(limit));
    });

  async function applyPlan() {
    const current = state.getState();
    const now = localNow();
    const waitsForMonths =
      current.history !== 'loaded' &&
      [...current.unreadMonths].some((month) => month >= monthOf(toDateKey(now)));
    if (waitsForMonths || !areSettingsKnown(current)) return;

    const plan = planReminders(current, now);
    const listed = await attempt(notifier.pending());
    const held = new Map(listed?.result.map((reminder) => [reminder.day, reminder]));
    let failed = !listed;
    for (const [day, reminder] of held) {
      if (plan.some((planned) => planned.day === day) || isStillOwed(current, reminder, now))
        continue;
      if (await attempt(notifier.cancel(day))) held.delete(day);
      else failed = true;
    }
    for (const reminder of plan) {
      if (trustsList && held.get(reminder.day)?.at.getTime() === reminder.at.getTime()) continue;
      if (await attempt(notifier.schedule(reminder, REMINDER_TEXT)))
        held.set(reminder.day, reminder);
      else failed = true;
    }
    trustsList ||= !failed;
    const scheduled = [...held.values()].sort((a, b) => a.at.getTime() - b.at.getTime());
    if (!isSameJson([scheduled, failed], [current.scheduled, current.schedulingFailed])) {
      state.setState({ scheduled, schedulingFailed: failed });
    }
  }

  /** A reminder leaves the tray only once its day is safe. */
  async function clearTray() {
    await logbook.whenIdle();
    const { log, saveFailed } = state.getState();
    if (!saveFailed) await attempt(notifier.dismissDelivered((day) => Boolean(entryOn(log, day))));
  }

  const apply = () => enqueue(() => applyPlan().then(clearTray));

  /** Changes that arrive together share one run, which starts after the tap has painted. */
  function applySoon() {
    clearTimeout(timer);
    timer = setTimeout(apply);
  }

  state.subscribe((now, before) => {
    const inputs = [
      'settings',
      'today',
      'history',
      'unreadable',
      'damaged',
      'safetyOffer',
    ] as const;
    const isMark = now.log !== before.log && now.unreadMonths === before.unreadMonths;
    if (isMark || inputs.some((input) => now[input] !== before[input])) applySoon();
  });

  return { apply, applySoon };
}
