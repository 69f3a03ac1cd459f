import { recordsFor } from '../dev/sampleData';
import { allEntries } from '../src/core/log';
import { planImport } from '../src/core/transfer/importPlan';
import { readImport } from '../src/core/transfer/readImport';
import { createAppStore } from '../src/store/appStore';
import { createPhone } from './fakePhone';

/** A time without a zone is local. */
export const setClock = (time) => jest.setSystemTime(new Date(time));

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllTimers();
  setClock('2027-03-18T09:00');
});

export const settle = (ms = 50) => jest.advanceTimersByTimeAsync(ms);

/** Lets a promise run its course. Gives its value or its error, or undefined if it never ends. */
export async function outcomeOf(promise) {
  let outcome;
  promise.then(
    (value) => (outcome = value ?? 'done'),
    (error) => (outcome = error),
  );
  await settle();
  return outcome;
}

export function finish(work) {
  let step = work.next();
  while (!step.done) step = work.next();
  return step.value;
}

export const phoneWith = (entries = [], settings = {}) =>
  createPhone(recordsFor(entries, settings));

/** Starts the app without its screens. */
export async function runStore(phone) {
  const { state, actions } = createAppStore(phone.launch());
  await settle();
  await outcomeOf(actions.enterForeground());
  return {
    ...actions,
    state: state.getState,
    entries: () => allEntries(state.getState().log),
    importText(text, mode = 'merge', withSettings = false) {
      const { rows, settings } = finish(readImport(text, {}));
      const plan = finish(planImport(state.getState().log, rows, mode, new Date().toISOString()));
      return outcomeOf(
        actions.applyImport(plan, withSettings ? settings : undefined, () => undefined),
      );
    },
  };
}

/** The entries that a restart would find. */
export const afterRestart = async (phone) => (await runStore(phone)).entries();
