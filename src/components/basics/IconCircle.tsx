import { StyleSheet, View } from 'react-native';
import { RADIUS } from '../../theme/scales';
import type { HueName } from '../../theme/types';
import { useTheme } from '../../theme/useTheme';
import { Icon, type IconName } from './Icon';

export function IconCircle({ icon, hue }: { icon: IconName; hue: HueName }) {
  const { tint, ink } = useTheme().hues[hue];
  return (
    <View style={[styles.circle, { backgroundColor: tint }]}>
      <Icon name={icon} size={19} color={ink} />
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    width: 38,
    height: 38,
    borderRadius: RADIUS.round,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
