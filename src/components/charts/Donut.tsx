import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { donutArcs } from '../../core/donut';
import { counted, plural, spokenCounts } from '../../core/wording';
import { useTheme } from '../../theme/useTheme';
import type { StatusCounts } from '../../types/model';
import { Caption } from '../basics/Caption';
import { Text } from '../basics/Text';

const RING_RADIUS = 42;
const CIRCUMFERENCE = 2 * Math.PI * RING_RADIUS;

export function Donut({ counts, size }: { counts: StatusCounts; size: number }) {
  const { hues } = useTheme();
  const { total, arcs } = donutArcs(counts);
  return (
    <View
      accessible
      role="img"
      aria-label={`${counted(total, 'day')}: ${spokenCounts(counts)}`}
      style={{ width: size, height: size }}
    >
      <Svg width={size} height={size} viewBox="0 0 100 100" style={styles.fromTop}>
        {arcs.map(({ status, start, length }) => (
          <Circle
            key={status}
            cx={50}
            cy={50}
            r={RING_RADIUS}
            fill="none"
            stroke={hues[status].fill}
            strokeWidth={15}
            strokeDasharray={
              length < 1 ? [length * CIRCUMFERENCE, (1 - length) * CIRCUMFERENCE] : undefined
            }
            strokeDashoffset={(1 - start) * CIRCUMFERENCE}
          />
        ))}
      </Svg>
      <View style={[StyleSheet.absoluteFill, styles.middle]}>
        <Text variant="display" growth="boxed">
          {total}
        </Text>
        <Caption growth="boxed">{plural(total, 'day')}</Caption>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fromTop: { transform: [{ rotate: '-90deg' }] },
  middle: { alignItems: 'center', justifyContent: 'center' },
});
