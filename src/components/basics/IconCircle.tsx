import { StyleSheet, View } from 'react-native';
import { filledWith } from '../../theme/cachedStyle';
import { RADIUS } from '../../theme/scales';
import type { HueName } from '../../theme/types';
import { useTheme } from '../../theme/useTheme';
import { Icon, type IconName } from './Icon';

interface Props {
  icon: IconName;
  hue: HueName;
  filled?: boolean;
}

export function IconCircle({ icon, hue, filled }: Props) {
  const { tint, ink, fill, onFill } = useTheme().hues[hue];
  return (
    <View style={[styles.circle, filledWith(filled ? fill : tint)]}>
      <Icon name={icon} size={19} color={filled ? onFill : ink} />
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
