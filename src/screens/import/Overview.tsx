import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { MAX_NOTE_LENGTH } from '../../constants/limits';
import { counted, formatDate, formatRange, plural } from '../../core/wording';
import type { ImportRow, Reading } from '../../types/transfer';

interface Props {
  name: string;
  reading: Reading | undefined;
  conflicts: number;
}

function datesOf(rows: readonly ImportRow[] = []): string | undefined {
  const dates = rows.map(({ date }) => date).sort();
  const [start, end] = [dates[0], dates.at(-1)];
  return start && end && formatRange({ start, end });
}

function Count({ value, label }: { value: number; label: string }) {
  return (
    <View accessible role="group" aria-label={`${value} ${label}`} style={styles.count}>
      <Text variant="title">{value}</Text>
      <Text variant="caption" tone="muted" growth="large">
        {label}
      </Text>
    </View>
  );
}

export const Overview = memo(function Overview({ name, reading, conflicts }: Props) {
  return (
    <Card washed>
      <Row icon="document-text" hue="accent" title={name} caption={datesOf(reading?.rows)} />
      {reading && !reading.problem && (
        <View style={styles.counts}>
          <Count
            value={reading.rows.length}
            label={plural(reading.rows.length, 'entry', 'entries')}
          />
          <Count value={conflicts} label={plural(conflicts, 'conflict')} />
          <Count value={reading.skippedCount} label="skipped" />
        </View>
      )}
      {reading?.dateExample && (
        <Text variant="caption" tone="muted">
          {`Dates such as ${reading.dateExample.text} are read as ${formatDate(reading.dateExample.date)}.`}
        </Text>
      )}
      {reading && reading.notesShortened > 0 && (
        <Text variant="caption" tone="danger">
          {`${counted(reading.notesShortened, 'note')} will be shortened to ${MAX_NOTE_LENGTH} characters.`}
        </Text>
      )}
    </Card>
  );
});

const styles = StyleSheet.create({
  counts: { flexDirection: 'row', flexWrap: 'wrap' },
  count: { flexGrow: 1, minWidth: '30%', alignItems: 'center' },
});
