import { View } from 'react-native';
import { clamp } from '../../core/numbers';
import { RADIUS } from '../../theme/scales';
import { themedStyles, useTheme } from '../../theme/useTheme';
import { Text } from '../basics/Text';

/** A bar filled from the left. Each part is a share of the whole, from 0 to 1. */
export function Meter({ parts }: { parts: readonly { share: number; color: string }[] }) {
  const styles = useStyles();
  return (
    <View style={styles.track}>
      {parts.map(({ share, color }, index) => (
        <View
          key={index}
          style={{ width: `${clamp(share, 0, 1) * 100}%`, backgroundColor: color }}
        />
      ))}
    </View>
  );
}

export function Progress({ label, share }: { label: string; share: number }) {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(share * 100)}
      style={styles.progress}
    >
      <Text variant="label" tone="muted">
        {label}
      </Text>
      <Meter parts={[{ share, color: colors.accent }]} />
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  track: {
    height: 8,
    flexDirection: 'row',
    overflow: 'hidden',
    borderRadius: RADIUS.round,
    backgroundColor: colors.well,
  },
  progress: { gap: 6 },
}));
