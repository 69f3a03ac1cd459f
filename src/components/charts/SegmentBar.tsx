import { StyleSheet, View } from 'react-native';
import { filledWith } from '../../theme/cachedStyle';
import { RADIUS } from '../../theme/scales';

/** From this many segments on, gaps would leave only slivers. */
const MOST_APART = 27;

export function SegmentBar({ colors }: { colors: readonly string[] }) {
  const apart = colors.length < MOST_APART;
  const parts = apart ? colors : [...new Set(colors)];
  return (
    <View style={[styles.bar, apart && styles.apart]}>
      {parts.map((color, index) => (
        <View
          key={index}
          style={[
            filledWith(color),
            apart ? styles.segment : { flex: colors.filter((other) => other === color).length },
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: 8, flexDirection: 'row', overflow: 'hidden', borderRadius: RADIUS.round },
  apart: { gap: 3 },
  segment: { flex: 1, borderRadius: RADIUS.round },
});
