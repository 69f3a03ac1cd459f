import { StyleSheet, View, type ViewProps } from 'react-native';
import { SPACE } from '../../theme/scales';

/** Its children at the two ends of a line, or one under the other where they do not fit. */
export function Spread({ style, ...rest }: ViewProps) {
  return <View style={[styles.spread, style]} {...rest} />;
}

const styles = StyleSheet.create({
  spread: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACE.sm,
  },
});
