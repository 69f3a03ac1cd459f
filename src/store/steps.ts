import { SPOKEN_UNDO_MS, UNDO_MS } from '../constants/limits';
import { describeOverruns } from '../core/allowances';
import { describeUndo } from '../core/changeWording';
import { isSupportedDate } from '../core/dates';
import { mergeUnseen } from '../core/entries';
import { changesFor, entryOn } from '../core/log';
import { UPDATE_NEEDED } from '../core/refusal';
import type { Logbook } from '../storage/logbook';
import type { Changes, DayEntry } from '../types/model';
import type { Device } from '../types/services';
import type { Message, StateStore } from './state';

interface Step {
  text: string;
  before: Changes;
  after: Changes;
}

/** Every change to days passes through here: one gesture is one step, with one message and one Undo. */
export function createSteps(state: StateStore, logbook: Logbook, device: Device) {
  let done: Step[] = [];
  let undone: Step | undefined;
  /** Set during Quick fill, which keeps every step: how many in `done` came before it. */
  let keptFrom: number | undefined;
  let timer: ReturnType<typeof setTimeout> | undefined;

  const canStepBack = () => keptFrom !== undefined && done.length > keptFrom;

  function say(text: string, action?: Message['action']) {
    const lasts = device.hasScreenReader() ? SPOKEN_UNDO_MS : UNDO_MS;
    state.setState({
      message: { text, action, expiresAt: Date.now() + lasts },
      canStepBack: canStepBack(),
    });
    clearTimeout(timer);
    timer = setTimeout(() => state.setState({ message: null }), lasts);
  }

  function take(step: Step) {
    done = keptFrom === undefined ? [step] : [...done, step];
    void logbook.changeDays(step.after);
    say(step.text, 'undo');
  }

  function stepBack() {
    undone = done.pop();
    if (!undone) return;
    keptFrom &&= Math.min(keptFrom, done.length);
    void logbook.changeDays(undone.before);
    say(describeUndo(undone.before, undone.after, state.getState().today), 'redo');
  }

  /** Timers sleep in the background, so the expiry is checked here too. */
  function isOffered(action: Message['action']) {
    const { message } = state.getState();
    if (message && Date.now() > message.expiresAt) state.setState({ message: null });
    return state.getState().message?.action === action;
  }

  function refusalOf(changes: Changes): string | undefined {
    if (state.getState().newerFormat) return UPDATE_NEEDED;
    if (!Object.keys(changes).every(isSupportedDate)) return 'Check the date on your phone';
    return logbook.hasRoomFor(changes) ? undefined : 'Your log is full. Clear some old days first';
  }

  return {
    say,

    change(after: Changes, text: string) {
      const refusal = refusalOf(after);
      if (refusal !== undefined) return say(refusal);
      const { log, settings } = state.getState();
      take({
        text: [text, ...describeOverruns(state.getState(), after)].join('. '),
        after,
        before: changesFor(Object.keys(after), (date) => entryOn(log, date)),
      });
      if (settings.hapticsEnabled) device.tapFeedback();
    },

    /** Undo must bring back the stored day, not the blank that stood in for it. */
    rebase(stored: readonly DayEntry[]) {
      const over = (changes: Changes) =>
        changesFor(Object.keys(changes), (date) =>
          mergeUnseen(
            stored.find((entry) => entry.date === date),
            changes[date],
          ),
        );
      const rebased = (step: Step) => ({
        ...step,
        before: over(step.before),
        after: over(step.after),
      });
      done = done.map(rebased);
      undone &&= rebased(undone);
    },

    forget() {
      done = [];
      undone = undefined;
      keptFrom &&= 0;
      state.setState({ message: null, canStepBack: false });
    },

    actions: {
      undo() {
        if (isOffered('undo')) stepBack();
      },
      redo() {
        if (isOffered('redo') && undone) take(undone);
      },
      stepBack() {
        if (canStepBack()) stepBack();
      },
      keepEveryStep(keep: boolean) {
        keptFrom = keep ? done.length : undefined;
        state.setState({ canStepBack: false });
      },
    },
  };
}

export type Steps = ReturnType<typeof createSteps>;
