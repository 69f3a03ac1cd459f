// What the target's card says, on screen and in a report.
import type { DateKey, DateRange } from '../../types/model';
import { isWithin } from '../dates';
import { describeUnknown, type DaySource } from '../day';
import { sumOf } from '../numbers';
import {
  counted,
  dotted,
  formatDate,
  formatDay,
  formatPeriod,
  formatShortDay,
  listed,
  plural,
} from '../wording';
import { describeTarget } from './editing';
import { standingIn } from './standing';
import { isTallied, type Verdict } from './verdict';
import { hasWeeks, windowUnit, type TargetWindow } from './windows';

type BarPart = 'done' | 'planned' | 'met' | 'short' | 'empty';

export interface TargetCardText {
  mood: 'good' | 'open' | 'late' | 'neutral';
  headline: string;
  /** The window and the rule. */
  caption: string;
  /** One part for each office day, or for each window. */
  bar: BarPart[];
  detail?: string;
  tally?: string;
  notes?: string[];
}

const MOST_NAMED = 3;

const repeated = (part: BarPart, times: number) => Array<BarPart>(Math.max(0, times)).fill(part);

const dayBar = (needed: number, done: number, planned: number) =>
  [...repeated('done', done), ...repeated('planned', planned), ...repeated('empty', needed)].slice(
    0,
    Math.max(needed, done),
  );

function nameWindow(window: TargetWindow, today: DateKey): string {
  const unit = windowUnit(window.target);
  if (isWithin(today, window)) return `This ${unit}`;
  return unit === 'week'
    ? `Week of ${formatShortDay(window.start, today)}`
    : formatPeriod(window, today);
}

function describeTally(verdicts: readonly Verdict[]): string | undefined {
  const tallied = verdicts.filter(isTallied);
  const [unit, otherUnit] = new Set(tallied.map(({ window }) => windowUnit(window.target)));
  const met = tallied.filter(({ gap }) => gap === 0).length;
  return unit && `${met} of ${counted(tallied.length, otherUnit ? 'window' : unit)} met`;
}

function describeShort(short: readonly TargetWindow[], today: DateKey): string {
  const weekly = short.every(({ target }) => hasWeeks(target));
  const names = short.map((window) =>
    weekly ? formatDay(window.start, 'short') : nameWindow(window, today),
  );
  if (names.length > MOST_NAMED + 1)
    names.splice(MOST_NAMED, Infinity, `${names.length - MOST_NAMED} more`);
  return `Short in ${weekly ? `the ${plural(short.length, 'week')} of ` : ''}${listed(names)}`;
}

function describeVerdict(verdict: Verdict): Omit<TargetCardText, 'caption'> {
  const { outcome, window, gap, done, planned, daysLeft, unmarked, ended, reachable } = verdict;
  const rolling = window.target.window === 'rolling';
  const needed = rolling && reachable ? done + gap : verdict.needed;
  const bar = dayBar(needed, done, planned);
  const progress = dotted(`${done} of ${needed}`, gap > 0 && planned > 0 && `${planned} planned`);
  const left =
    daysLeft === 0
      ? 'no days left'
      : `${daysLeft < gap ? 'only ' : ''}${counted(daysLeft, 'day')} left`;
  const detail = dotted(
    progress,
    !ended && (reachable ? left : "earlier weeks can't be made up"),
    unmarked > 0 && `${counted(unmarked, 'past day')} unmarked`,
  );

  switch (outcome) {
    case 'nothingNeeded':
      return { bar, mood: 'good', headline: 'No office days needed' };
    case 'met':
      return {
        bar,
        mood: 'good',
        headline: 'Target met',
        detail: !rolling
          ? progress
          : ended
            ? counted(done, 'office day')
            : 'No more needed this week',
      };
    case 'onTrack':
      return { bar, mood: 'good', headline: 'On track', detail: progress };
    case 'open':
      return {
        bar,
        detail,
        mood: gap > daysLeft ? 'late' : 'open',
        headline: `${gap} more office ${plural(gap, 'day')}`,
      };
    case 'short':
      return { bar, detail, mood: 'late', headline: `${counted(gap, 'office day')} short` };
    case 'partWay':
      return {
        bar,
        mood: 'neutral',
        headline: 'Started part-way',
        detail:
          verdict.cut === 'start'
            ? `Counting from ${formatDay(window.applies.start)}`
            : `Counted until ${formatDay(window.applies.end)}`,
      };
  }
}

function describeEnded(
  verdicts: readonly Verdict[],
  today: DateKey,
): Omit<TargetCardText, 'caption'> {
  const headline = describeTally(verdicts);
  // With nothing to tally, the last window speaks for the period.
  if (!headline) return describeVerdict(verdicts.at(-1) as Verdict);
  const short = verdicts
    .filter((verdict) => isTallied(verdict) && verdict.gap > 0)
    .map(({ window }) => window);
  return {
    headline,
    mood: short.length > 0 ? 'late' : 'good',
    bar: verdicts.map((verdict) =>
      !isTallied(verdict) ? 'empty' : verdict.gap > 0 ? 'short' : 'met',
    ),
    detail: short.length > 0 ? describeShort(short, today) : undefined,
  };
}

function describeAhead(verdicts: readonly Verdict[]): Omit<TargetCardText, 'caption'> {
  const needed = sumOf(verdicts, (verdict) => Math.max(0, verdict.needed - verdict.done));
  const planned = sumOf(verdicts, (verdict) => verdict.planned);
  return {
    mood: 'open',
    headline: `${needed === 0 ? 'No office days' : counted(needed, 'office day')} needed`,
    // Days planned beyond one window's need do nothing for the next.
    bar: dayBar(
      needed,
      0,
      sumOf(verdicts, (verdict) => Math.min(verdict.planned, verdict.needed)),
    ),
    detail: `${planned} planned`,
  };
}

function notesOn(verdicts: readonly Verdict[], shortWeek?: DateKey) {
  return [
    ...(verdicts.some(({ assumes }) => assumes) ? ['Assuming earlier weeks met it'] : []),
    ...(shortWeek ? [`At this pace the week of ${formatDay(shortWeek, 'short')} falls short`] : []),
  ];
}

/** Undefined where no target was set. */
export function targetCardFor(source: DaySource, period: DateRange): TargetCardText | undefined {
  const standing = standingIn(source, period);
  if (!standing) return undefined;
  const { today } = source;
  const rule = describeTarget(standing.target);
  const caption = dotted(formatPeriod(period, today), rule);

  switch (standing.kind) {
    case 'unknown':
      return {
        caption,
        bar: [],
        mood: 'neutral',
        headline: describeUnknown(source, standing.month),
      };
    case 'notStarted':
      return {
        caption,
        bar: [],
        mood: 'neutral',
        headline: 'No office days needed',
        detail: `Counting from ${formatDate(standing.start)}`,
      };
    case 'ahead':
      return { caption, ...describeAhead(standing.verdicts) };
    case 'tally':
      return {
        caption,
        ...describeEnded(standing.verdicts, today),
        notes: notesOn(standing.verdicts),
      };
    case 'window': {
      const { verdict, others, shortWeek } = standing;
      const tally = describeTally(others);
      return {
        ...describeVerdict(verdict),
        caption: dotted(nameWindow(verdict.window, today), rule),
        tally: tally && `${formatPeriod(period, today)}: ${tally}`,
        notes: notesOn([verdict], shortWeek),
      };
    }
  }
}
