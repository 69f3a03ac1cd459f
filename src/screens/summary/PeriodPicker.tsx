import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { IconButton } from '../../components/IconButton';
import { RangeFields } from '../../components/RangeFields';
import { Segmented } from '../../components/Segmented';
import { Text } from '../../components/Text';
import { FIRST_DATE, LAST_DATE } from '../../constants/limits';
import { SPACE } from '../../constants/scales';
import {
  CUSTOM_PERIOD,
  NAMED_PERIODS,
  nameOfPeriod,
  rangeError,
  stepPeriod,
  supportedPart,
  type Period,
} from '../../core/periods';
import { formatRange } from '../../core/wording';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import type { DateRange } from '../../types/model';

interface Props {
  period: Period;
  range: DateRange;
  onChange(period: Period): void;
}

const OPTIONS = [...NAMED_PERIODS.map(({ name }) => name), CUSTOM_PERIOD].map((name) => ({
  value: name,
  label: name,
}));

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

  function choose(name: string) {
    const named = NAMED_PERIODS.find((candidate) => candidate.name === name);
    if (named) show(named);
    else setDraft(draft ?? supportedPart(range));
  }

  return (
    <>
      <Segmented
        label="Period"
        options={OPTIONS}
        columns={3}
        value={draft ? CUSTOM_PERIOD : nameOfPeriod(period)}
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
