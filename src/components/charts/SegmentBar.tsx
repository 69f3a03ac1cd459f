import { StyleSheet, View } from 'react-native';
import { RADIUS } from '../../theme/scales';

/** From this many segments on, gaps would leave only slivers. */
const MOST_APART = 27;

export function SegmentBar({ colors }: { colors: readonly string[] }) {
  const apart = colors.length < MOST_APART;
  return (
    <View style={[styles.bar, apart && styles.apart]}>
      {colors.map((backgroundColor, index) => (
        <View key={index} style={[styles.segment, apart && styles.round, { backgroundColor }]} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: 8, flexDirection: 'row', overflow: 'hidden', borderRadius: RADIUS.round },
  apart: { gap: 3 },
  segment: { flex: 1 },
  round: { borderRadius: RADIUS.round },
});
