import { useState } from 'react';
import { Button } from '../../components/controls/Button';
import { Segmented } from '../../components/controls/Segmented';
import { Card } from '../../components/layout/Card';
import {
  asNamedPeriod,
  rangeError,
  stepPeriod,
  supportedPart,
  type NamedPeriod,
  type Period,
} from '../../core/periods';
import { useActions, useSetting } from '../../hooks/useAppStore';
import type { DateRange } from '../../types/model';
import { PERIOD_OPTIONS, PeriodStepper } from '../shared/PeriodStepper';
import { RangeFields } from '../shared/RangeFields';

interface Props {
  period: Period;
  range: DateRange;
  onChange(period: Period): void;
}

const OPTIONS = [...PERIOD_OPTIONS, { value: 'custom', label: 'Custom' } as const];

export function PeriodPicker({ period, range, onChange }: Props) {
  const { updateSettings } = useActions();
  const remembered = useSetting('customRange');
  /** The custom range being edited. The figures keep their period until Apply. */
  const [draft, setDraft] = useState<DateRange>();
  const error = draft && rangeError(draft);
  const isCustom = period.unit === 'custom';

  function show(next: Period) {
    setDraft(undefined);
    onChange(next);
  }

  function choose(choice: NamedPeriod | 'custom') {
    if (choice !== 'custom') show(choice);
    else setDraft(draft ?? (isCustom ? range : (remembered ?? supportedPart(range))));
  }

  function apply(customRange: DateRange) {
    void updateSettings({ customRange });
    show({ unit: 'custom', range: customRange });
  }

  return (
    <>
      <Segmented
        label="Period"
        options={OPTIONS}
        columns={3}
        value={draft || isCustom ? 'custom' : asNamedPeriod(period)}
        onChange={choose}
      />
      {draft && (
        <Card dense>
          <RangeFields range={draft} error={error} onChange={setDraft} />
          <Button label="Apply" disabled={error !== undefined} onPress={() => apply(draft)} />
        </Card>
      )}
      <PeriodStepper range={range} onStep={(step) => show(stepPeriod(period, step))} />
    </>
  );
}
