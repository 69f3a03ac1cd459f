import { useState } from 'react';
import { changeRule, spansOf } from '../../core/datedRules';
import type { DaySource } from '../../core/day';
import { isSameJson } from '../../core/json';
import { changeDate } from '../../core/ruleChanges';
import { useActions } from '../../hooks/useAppStore';
import type { DatedRule, DateKey, Settings } from '../../types/model';
import { AppliesFrom } from './AppliesFrom';

interface Change {
  /** The settings before it, so that choosing another date moves the change and adds none. */
  base: Settings;
  from: DateKey | undefined;
  madeOn: DateKey;
  result: unknown;
}

/** For a rule that is saved as it is changed. After a change, `appliesFrom` is the line about its date. */
export function useDatedRule<Rule extends DatedRule>(rule: Rule, source: DaySource) {
  const { settings, today } = source;
  const { updateSettings } = useActions();
  const [last, setLast] = useState<Change>();
  const current =
    last?.madeOn === today && isSameJson(last.result, spansOf(settings, rule)) ? last : undefined;

  function apply(value: Settings[Rule], from: DateKey | undefined) {
    const base = current?.base ?? settings;
    const earlier = { ...settings.earlier, [rule]: base.earlier?.[rule] };
    const patch = changeRule({ ...base, earlier }, rule, value, from);
    setLast({ base, from, madeOn: today, result: spansOf({ ...settings, ...patch }, rule) });
    void updateSettings(patch);
  }

  return {
    change: (value: Settings[Rule]) =>
      apply(value, current ? current.from : changeDate(source, rule)),
    appliesFrom: current && (
      <AppliesFrom from={current.from} onChange={(from) => apply(settings[rule], from)} />
    ),
  };
}
