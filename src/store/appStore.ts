import { monthOf, monthsOf, shiftMonth } from '../core/dates';
import { monthsFrom } from '../core/periods';
import { rangeOfWindow, runOf } from '../core/target/windows';
import { writeDatesFor } from '../core/wording';
import { createLogbook } from '../storage/logbook';
import type { DateKey, MonthKey, Settings } from '../types/model';
import type { Services } from '../types/services';
import { createAutoBackupActions } from './autoBackupActions';
import { createEntryActions } from './entryActions';
import { createFillActions } from './fillActions';
import { createReminders } from './reminders';
import { createReportAction } from './reportAction';
import { createState, refreshToday } from './state';
import { createSteps, type Steps } from './steps';
import { createTransferActions } from './transferActions';

/** This month and the last, and those that the target's card counts. */
function firstMonths({ officeTarget, firstDayOfWeek }: Settings, today: DateKey): MonthKey[] {
  const month = monthsFrom(monthOf(today));
  const months = [monthOf(today), shiftMonth(today, -1)];
  if (!officeTarget) return months;
  const windowOn = (date: DateKey) => rangeOfWindow(officeTarget, date, firstDayOfWeek);
  const counted = runOf(officeTarget, {
    start: windowOn(month.start).start,
    end: windowOn(month.end).end,
  });
  return [...months, ...monthsOf(counted)];
}

/** Builds the app's state and actions on the given services, and starts reading storage. */
export function createAppStore(services: Services) {
  writeDatesFor(services.device.country());
  const state = createState();
  // The one place where storage's results become state.
  const logbook = createLogbook(services, {
    onSnapshot: (snapshot) => state.setState(snapshot),
    onReveal: (stored) => steps.rebase(stored),
    onReplace: () => steps.forget(),
  });
  const steps: Steps = createSteps(state, logbook, services.device);
  const entryActions = createEntryActions(state, steps);
  const reminders = createReminders({
    state,
    logbook,
    steps,
    notifier: services.notifier,
    markDays: entryActions.markDays,
  });

  const autoBackup = createAutoBackupActions(state, logbook, services.backupPlace);

  const actions = {
    ...autoBackup,
    ...entryActions,
    ...createFillActions(state, steps, entryActions),
    ...steps.actions,
    ...reminders.actions,
    ...createTransferActions(state, logbook, services),
    shareReport: createReportAction(state, logbook, services),
    updateSettings: logbook.changeSettings,
    retryStorage: logbook.catchUp,
    giveUpUnreadable: logbook.giveUpUnreadable,
    acknowledgeDamage: logbook.acknowledgeDamage,
    restoreSafetyCopy: logbook.restoreSafetyCopy,
    discardSafetyCopy: logbook.discardSafetyCopy,
    refreshToday: () => refreshToday(state),

    /** Runs once the first screen has painted, and on each return to the app. */
    async enterForeground() {
      refreshToday(state);
      await logbook.catchUp();
      await reminders.refresh();
    },

    leaveForeground: () => logbook.secure().then(autoBackup.runAutoBackup),
  };

  const started = logbook.start((settings) => firstMonths(settings, state.getState().today));
  services.notifier.onResponse(async (response) => {
    await started;
    await reminders.answer(response);
    if (response.inBackground) await actions.leaveForeground();
  });
  return { state, actions, services };
}

export type AppStore = ReturnType<typeof createAppStore>;
