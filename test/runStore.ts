import { recordsFor } from '../dev/sampleData';
import { allEntries } from '../src/core/log';
import { planImport } from '../src/core/transfer/importPlan';
import { readImport } from '../src/core/transfer/readImport';
import { createAppStore } from '../src/store/appStore';
import { sourceOf } from './entries';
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

export const parse = (text, choices = {}, settings = {}) =>
  finish(readImport({ text }, choices, sourceOf([], '2027-03-18', settings)));

export const planFor = (entries, parsed, mode = 'merge', withSettings = false) =>
  finish(
    planImport(
      sourceOf(entries, '2027-03-18'),
      parsed,
      { mode, withSettings },
      new Date().toISOString(),
    ),
  );

export const phoneWith = (entries = [], settings = {}) =>
  createPhone(recordsFor(entries, settings));

/** Launches the app without its screens, and waits for nothing. */
export function launchStore(phone) {
  const { state, actions } = createAppStore(phone.launch());

  /** Gives what Confirm would do. */
  function preview(text, mode = 'merge', withSettings = false) {
    const parsed = finish(readImport({ text }, {}, state.getState()));
    const plan = finish(
      planImport(state.getState(), parsed, { mode, withSettings }, new Date().toISOString()),
    );
    return () => actions.applyImport(plan, () => undefined);
  }

  return {
    ...actions,
    preview,
    subscribe: state.subscribe,
    state: state.getState,
    entries: () => allEntries(state.getState().log),
    importText: (...args) => outcomeOf(preview(...args)()),
  };
}

/** Starts the app without its screens, and lets it read its history. */
export async function runStore(phone) {
  const app = launchStore(phone);
  await settle();
  await outcomeOf(app.enterForeground());
  return app;
}

/** The entries that a restart would find. */
export const afterRestart = async (phone) => (await runStore(phone)).entries();
