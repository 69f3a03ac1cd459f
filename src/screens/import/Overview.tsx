import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Caption } from '../../components/basics/Caption';
import { Text } from '../../components/basics/Text';
import { StatusKey } from '../../components/charts/StatusKey';
import { Card } from '../../components/layout/Card';
import { Row } from '../../components/layout/Row';
import { Spread } from '../../components/layout/Spread';
import { MAX_NOTE_LENGTH } from '../../constants/limits';
import { STATUSES } from '../../constants/statuses';
import { countStatuses } from '../../core/entries';
import { quoted } from '../../core/transfer/rowCollector';
import { counted, formatDate, formatRange, listed, plural, spokenCounts } from '../../core/wording';
import type { ImportRow, ParsedImport } from '../../types/transfer';

interface Props {
  name: string;
  parsed: ParsedImport | undefined;
  /** Undefined until the file has been compared with the whole log. */
  conflicts: number | undefined;
}

function datesOf(rows: readonly ImportRow[] = []): string | undefined {
  const dates = rows.map(({ date }) => date).sort();
  const [start, end] = [dates[0], dates.at(-1)];
  return start && end && formatRange({ start, end });
}

function Count({ value, label }: { value: number | undefined; label: string }) {
  return (
    <View
      accessible
      role="group"
      aria-label={`${value ?? 'Unknown'} ${label}`}
      style={styles.count}
    >
      <Text variant="title">{value ?? '—'}</Text>
      <Caption growth="large">{label}</Caption>
    </View>
  );
}

export const Overview = memo(function Overview({ name, parsed, conflicts }: Props) {
  const counts = countStatuses(parsed?.rows ?? []);
  const leftOut = (parsed?.columns ?? []).filter(
    ({ role, example }) => role === 'ignore' && example,
  );
  return (
    <Card washed>
      <Row icon="document-text" hue="accent" title={name} caption={datesOf(parsed?.rows)} />
      {parsed && !parsed.problem && (
        <View style={styles.counts}>
          <Count
            value={parsed.rows.length}
            label={plural(parsed.rows.length, 'entry', 'entries')}
          />
          <Count value={conflicts} label={plural(conflicts ?? 0, 'conflict')} />
          <Count value={parsed.skippedCount} label="skipped" />
        </View>
      )}
      {Boolean(parsed?.rows.length) && (
        <Spread testID="import-counts" accessible role="group" aria-label={spokenCounts(counts)}>
          {STATUSES.map((status) => (
            <StatusKey key={status} status={status} count={counts[status]} />
          ))}
        </Spread>
      )}
      {leftOut.length > 0 && (
        <Caption>{`${plural(leftOut.length, 'Column')} left out: ${listed(leftOut.map((column) => quoted(column.name)))}.`}</Caption>
      )}
      {parsed?.rangesFilled !== undefined && (
        <Caption>{`${counted(parsed.rangesFilled, 'range was', 'ranges were')} filled, on workdays only.`}</Caption>
      )}
      {parsed?.dateExample && (
        <Caption>
          {`Dates such as ${parsed.dateExample.text} are read as ${formatDate(parsed.dateExample.date)}.`}
        </Caption>
      )}
      {parsed && parsed.notesShortened > 0 && (
        <Text variant="caption" tone="danger">
          {`${counted(parsed.notesShortened, 'note')} will be shortened to ${MAX_NOTE_LENGTH} characters.`}
        </Text>
      )}
    </Card>
  );
});

const styles = StyleSheet.create({
  counts: { flexDirection: 'row', flexWrap: 'wrap' },
  count: { flexGrow: 1, minWidth: '30%', alignItems: 'center' },
});
