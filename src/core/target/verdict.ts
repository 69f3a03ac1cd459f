import { earlierOf } from '../dates';
import type { DaySource } from '../day';
import { unknownMonthIn } from '../summary';
import { countWindow } from './count';
import { judgeRun } from './rolling';
import { runOf, type TargetWindow } from './windows';

type Outcome = 'nothingNeeded' | 'met' | 'onTrack' | 'open' | 'short' | 'partWay';

/** A month that this window's verdict needs and memory lacks. */
export const unknownMonthFor = (source: DaySource, window: TargetWindow) =>
  window.unknown ?? unknownMonthIn(source, runOf(window.target, window));

export function judgeWindow(source: DaySource, window: TargetWindow) {
  const count = countWindow(source, window);
  const { needed, done, planned, daysLeft, cut } = count;
  const run = window.target.window === 'rolling' ? judgeRun(source, window) : undefined;
  const gap = run?.gap ?? Math.max(0, needed - done);
  const ended = earlierOf(window.end, window.applies.end) < source.today;
  const reachable = run?.reachable ?? true;

  function outcomeOf(): Outcome {
    if (!run && needed + done === 0) return 'nothingNeeded';
    if (gap === 0) return 'met';
    if (reachable && gap <= daysLeft) return planned >= gap ? 'onTrack' : 'open';
    if (cut) return 'partWay';
    return ended || run ? 'short' : 'open';
  }

  return {
    ...count,
    window,
    gap,
    ended,
    reachable,
    outcome: outcomeOf(),
    assumes: run?.assumes === true,
  };
}

export type Verdict = ReturnType<typeof judgeWindow>;

/** A tally leaves out windows that have not ended, need nothing or are cut. */
export const isTallied = ({ ended, cut, needed, gap }: Verdict) =>
  ended && !cut && needed + gap > 0;
