import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import type { IconName } from '../../components/basics/Icon';
import { IconCircle } from '../../components/basics/IconCircle';
import { Text } from '../../components/basics/Text';
import { Card } from '../../components/layout/Card';
import { useLayout } from '../../hooks/useLayout';
import { SPACE } from '../../theme/scales';
import type { HueName } from '../../theme/types';

interface Props {
  testID: string;
  icon: IconName;
  hue: HueName;
  label: string;
  spokenLabel?: string;
  /** Undefined while it depends on a day that is unknown. */
  value: number | undefined;
  unit: string | undefined;
  caption?: string;
}

export const Figure = memo(function Figure({
  testID,
  icon,
  hue,
  label,
  spokenLabel = label,
  value,
  unit,
  caption,
}: Props) {
  const { narrow } = useLayout();
  return (
    <Card
      dense
      testID={testID}
      accessible
      role="group"
      aria-label={`${spokenLabel}: ${value === undefined ? 'unknown' : `${value} ${unit}`}${caption ? `. ${caption}` : ''}`}
      style={[styles.card, narrow && styles.narrowCard]}
    >
      <View style={[styles.row, narrow && styles.narrowRow]}>
        <IconCircle icon={icon} hue={hue} />
        <View style={styles.words}>
          <Text variant="caption" tone="muted" growth="large">
            {label}
          </Text>
          <Text variant="caption" tone="muted" growth="large">
            <Text variant="heading">{value ?? '—'}</Text> {unit}
          </Text>
        </View>
      </View>
      {caption !== undefined && (
        <Text variant="caption" tone="muted" growth="large">
          {caption}
        </Text>
      )}
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { flexGrow: 1, flexBasis: '45%', gap: SPACE.xs, paddingLeft: 10, paddingRight: 0 },
  row: { flexDirection: 'row', alignItems: 'center', columnGap: SPACE.sm },
  narrowCard: { paddingLeft: 6 },
  narrowRow: { columnGap: 6 },
  words: { flexShrink: 1 },
});
