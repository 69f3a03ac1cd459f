import { StyleSheet, View } from 'react-native';
import { Caption } from '../../components/basics/Caption';
import type { IconName } from '../../components/basics/Icon';
import { IconCircle } from '../../components/basics/IconCircle';
import { Text } from '../../components/basics/Text';
import { Tappable } from '../../components/controls/Tappable';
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
  /** A figure with one takes a whole row. */
  caption?: string;
  onPress?(): void;
}

export function Figure({
  testID,
  icon,
  hue,
  label,
  spokenLabel = label,
  value,
  unit,
  caption,
  onPress,
}: Props) {
  const { narrow } = useLayout();
  const frame = {
    testID,
    'aria-label': `${spokenLabel}: ${value === undefined ? 'unknown' : `${value} ${unit}`}${caption ? `. ${caption}` : ''}`,
    style: caption ? styles.whole : styles.half,
  };
  const card = (
    <Card dense style={[styles.card, narrow && styles.narrow]}>
      <IconCircle icon={icon} hue={hue} />
      <View style={styles.words}>
        <Caption growth="large">{label}</Caption>
        <Caption growth="large">
          <Text variant="heading">{value ?? '—'}</Text> {unit}
        </Caption>
      </View>
      {caption !== undefined && (
        <Caption growth="large" style={styles.caption}>
          {caption}
        </Caption>
      )}
    </Card>
  );
  return onPress ? (
    <Tappable accessibilityHint="Lists these days" onPress={onPress} {...frame}>
      {card}
    </Tappable>
  ) : (
    <View accessible role="group" {...frame}>
      {card}
    </View>
  );
}

const styles = StyleSheet.create({
  half: { flexGrow: 1, flexBasis: '45%' },
  whole: { width: '100%' },
  card: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: 10,
    paddingRight: 0,
  },
  narrow: { paddingLeft: 6, gap: 6 },
  words: { flexShrink: 1 },
  caption: { flex: 1, paddingRight: SPACE.lg, textAlign: 'right' },
});
