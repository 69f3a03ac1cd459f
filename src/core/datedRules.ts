// Workdays, the holiday region and the target, with the values that they had before.
import { FIRST_DATE, LAST_DATE } from '../constants/limits';
import type { DatedRule, DateKey, DateRange, EarlierValue, Settings } from '../types/model';
import { earlierOf, shiftDate } from './dates';
import { isSameJson } from './json';

interface RuleSpan<Rule extends DatedRule> extends DateRange {
  value: Settings[Rule];
}

/** Each value with its days, oldest first. Together they cover every supported date. */
export function spansOf<Rule extends DatedRule>(settings: Settings, rule: Rule): RuleSpan<Rule>[] {
  const earlier = [...((settings.earlier?.[rule] ?? []) as readonly EarlierValue<Rule>[])];
  const spans: RuleSpan<Rule>[] = [];
  let start = FIRST_DATE;
  for (const { until, value } of earlier.sort((a, b) => (a.until < b.until ? -1 : 1))) {
    spans.push({ start, end: until, value: (value ?? undefined) as Settings[Rule] });
    start = shiftDate(until, 1);
  }
  return [...spans, { start, end: LAST_DATE, value: settings[rule] }];
}

export function ruleOn<Rule extends DatedRule>(settings: Settings, rule: Rule, date: DateKey) {
  const span = settings.earlier?.[rule] && spansOf(settings, rule).find(({ end }) => date <= end);
  return span ? span.value : settings[rule];
}

/** Neighbours with one value become one span. */
function withSpans<Rule extends DatedRule>(
  settings: Settings,
  rule: Rule,
  spans: readonly Omit<RuleSpan<Rule>, 'start'>[],
): Partial<Settings> {
  const earlier = spans
    .slice(0, -1)
    .filter(({ value }, index) => !isSameJson(value, spans[index + 1]?.value))
    .map(({ end, value }) => ({ until: end, value: value ?? null }));
  const all = Object.entries({ ...settings.earlier, [rule]: earlier }).filter(
    ([, list]) => list?.length,
  );
  return {
    [rule]: spans.at(-1)?.value,
    earlier: all.length > 0 ? Object.fromEntries(all) : undefined,
  };
}

/** The settings that give a rule a new value from a date on, or for all days. */
export function changeRule<Rule extends DatedRule>(
  settings: Settings,
  rule: Rule,
  value: Settings[Rule],
  from: DateKey = FIRST_DATE,
) {
  const before = spansOf(settings, rule)
    .filter(({ start }) => start < from)
    .map((span) => ({ ...span, end: earlierOf(span.end, shiftDate(from, -1)) }));
  return withSpans(settings, rule, [...before, { end: LAST_DATE, value }]);
}

/** Its days take the value that came after it. */
export const removeEarlierValue = (settings: Settings, rule: DatedRule, until: DateKey) =>
  withSpans(
    settings,
    rule,
    spansOf(settings, rule).filter(({ end }) => end !== until),
  );
