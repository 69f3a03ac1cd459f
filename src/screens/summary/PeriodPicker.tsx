import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../components/basics/Text';
import { Button } from '../../components/controls/Button';
import { IconButton } from '../../components/controls/IconButton';
import { Segmented } from '../../components/controls/Segmented';
import { Card } from '../../components/layout/Card';
import { FIRST_DATE, LAST_DATE } from '../../constants/limits';
import {
  asNamedPeriod,
  NAMED_PERIODS,
  rangeError,
  stepPeriod,
  supportedPart,
  type NamedPeriod,
  type Period,
} from '../../core/periods';
import { formatRange } from '../../core/wording';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { SPACE } from '../../theme/scales';
import type { DateRange } from '../../types/model';
import { RangeFields } from '../shared/RangeFields';

interface Props {
  period: Period;
  range: DateRange;
  onChange(period: Period): void;
}

const OPTIONS: { value: NamedPeriod | 'custom'; label: string }[] = [
  ...NAMED_PERIODS.map((value) => ({ value, label: value.name })),
  { value: 'custom', label: 'Custom' },
];

export function PeriodPicker({ period, range, onChange }: Props) {
  /** The custom range being edited. The figures keep their period until Apply. */
  const [draft, setDraft] = useState<DateRange>();
  const error = draft && rangeError(draft);
  const dates = formatRange(range);
  useAnnouncement(dates);

  function show(next: Period) {
    setDraft(next.unit === 'custom' ? next.range : undefined);
    onChange(next);
  }

  function choose(choice: NamedPeriod | 'custom') {
    if (choice === 'custom') setDraft(draft ?? supportedPart(range));
    else show(choice);
  }

  return (
    <>
      <Segmented
        label="Period"
        options={OPTIONS}
        columns={3}
        value={draft ? 'custom' : asNamedPeriod(period)}
        onChange={choose}
      />
      {draft && (
        <Card dense>
          <RangeFields range={draft} error={error} onChange={setDraft} />
          <Button
            label="Apply"
            disabled={error !== undefined}
            onPress={() => show({ unit: 'custom', range: draft })}
          />
        </Card>
      )}
      <View style={styles.dates}>
        <IconButton
          icon="chevron-back"
          label="Previous period"
          disabled={range.start <= FIRST_DATE}
          onPress={() => show(stepPeriod(period, -1))}
        />
        <Text aria-live="polite" variant="strong" growth="large" centered style={styles.words}>
          {dates}
        </Text>
        <IconButton
          icon="chevron-forward"
          label="Next period"
          disabled={range.end >= LAST_DATE}
          onPress={() => show(stepPeriod(period, 1))}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  dates: { flexDirection: 'row', alignItems: 'center', marginVertical: -SPACE.sm },
  words: { flex: 1 },
});
