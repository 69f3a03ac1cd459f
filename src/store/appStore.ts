import { SETTINGS_KEY } from '../core/records';
import type { Settings } from '../types/model';
import type { Services } from '../types/services';
import { createEntryActions } from './entryActions';
import { createPersistence } from './persistence';
import { createReminders } from './reminders';
import { createState, readClock, type AppState } from './state';
import { createTransferActions } from './transferActions';

/** Builds the app's state and actions on the given services, and starts reading storage. */
export function createAppStore(services: Services) {
  const state = createState();
  const persistence = createPersistence(state, services);
  const entryActions = createEntryActions(state, persistence, services.device);

  function updateSettings(patch: Partial<Settings>) {
    state.setState(({ settings, damaged }) => ({
      settings: { ...settings, ...patch },
      // Once the user sets them, the settings are theirs again and not stand-ins.
      damaged: damaged.filter((key) => key !== SETTINGS_KEY),
    }));
    return persistence.save([SETTINGS_KEY]);
  }

  function refreshToday() {
    const clock = readClock();
    const { today, minute } = state.getState();
    if (clock.today !== today || clock.minute !== minute) state.setState(clock);
    return clock.today;
  }

  const reminders = createReminders({
    state,
    persistence,
    updateSettings,
    notifier: services.notifier,
    markDays: entryActions.markDays,
  });

  const actions = {
    ...entryActions,
    ...reminders.actions,
    ...createTransferActions({ state, persistence, updateSettings, files: services.files }),
    updateSettings,
    refreshToday,
    answerReminder: reminders.answer,
    retryStorage: persistence.catchUp,

    previewFill: (fillPreview: AppState['fillPreview']) => state.setState({ fillPreview }),

    /** Rewrites the damaged records clean, so that the user is told only once. */
    acknowledgeDamage() {
      void persistence.save(state.getState().damaged);
      state.setState({ damaged: [] });
    },

    /** Runs once the first screen has painted, and on each return to the app. */
    async enterForeground() {
      refreshToday();
      await persistence.catchUp();
      await reminders.refresh();
    },

    leaveForeground: () => persistence.save(),
  };

  void persistence.start();
  return { state, actions, services };
}

export type AppStore = ReturnType<typeof createAppStore>;
