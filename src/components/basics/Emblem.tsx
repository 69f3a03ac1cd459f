import { StyleSheet, View } from 'react-native';
import { STATUS_INFO, STATUSES } from '../../constants/statuses';
import { useTheme } from '../../theme/useTheme';
import { Icon } from './Icon';
import { Text } from './Text';

/** The app's emblem: the four statuses, two by two. */
export function Emblem({ size }: { size: number }) {
  const { hues } = useTheme();
  const side = size * 0.48;
  return (
    <View style={[styles.tiles, { width: size, height: size }]}>
      {STATUSES.map((status) => {
        const { fill, onFill, glow } = hues[status];
        return (
          <View
            key={status}
            style={[
              styles.tile,
              {
                width: side,
                height: side,
                borderRadius: side / 4,
                backgroundColor: fill,
                boxShadow: glow,
              },
            ]}
          >
            <Icon name={STATUS_INFO[status].icon} size={Math.round(side * 0.36)} color={onFill} />
            <Text variant="strong" growth="boxed" style={{ color: onFill }}>
              {STATUS_INFO[status].label}
            </Text>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  tiles: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    alignContent: 'space-between',
    transform: [{ rotate: '-4deg' }],
  },
  tile: { alignItems: 'center', justifyContent: 'center', gap: 2 },
});
