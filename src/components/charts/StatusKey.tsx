import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { STATUS_INFO } from '../../constants/statuses';
import { filledWith } from '../../theme/cachedStyle';
import { useTheme } from '../../theme/useTheme';
import type { Status } from '../../types/model';
import { Text } from '../basics/Text';

/** One item of a legend: a status's colour and label, and perhaps its count. */
export const StatusKey = memo(function StatusKey({
  status,
  count,
}: {
  status: Status;
  count?: number;
}) {
  const { hues } = useTheme();
  return (
    <View style={styles.key}>
      <View style={[styles.swatch, filledWith(hues[status].fill)]} />
      <Text variant="caption" tone="muted" growth="boxed">
        {STATUS_INFO[status].label}
        {count !== undefined && <Text variant="strong" growth="boxed">{` ${count}`}</Text>}
      </Text>
    </View>
  );
});

const styles = StyleSheet.create({
  key: { flexDirection: 'row', alignItems: 'center', gap: 4 },
  swatch: { width: 9, height: 9, borderRadius: 3 },
});
