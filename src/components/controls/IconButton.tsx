import { memo } from 'react';
import { View } from 'react-native';
import { RADIUS, SIZE } from '../../theme/scales';
import { themedStyles, useTheme } from '../../theme/useTheme';
import { Icon, type IconName } from '../basics/Icon';
import { Tappable } from './Tappable';

interface Props {
  icon: IconName;
  label: string;
  onPress(): void;
  disabled?: boolean;
  tinted?: boolean;
  testID?: string;
}

export const IconButton = memo(function IconButton({ icon, label, tinted, ...rest }: Props) {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <Tappable aria-label={label} style={styles.target} {...rest}>
      {tinted && <View style={[styles.disc, styles.tinted]} />}
      <Icon name={icon} size={tinted ? 19 : 21} color={colors.accent} />
    </Tappable>
  );
});

export function CloseButton({ onPress, label = 'Close' }: { onPress(): void; label?: string }) {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <Tappable aria-label={label} onPress={onPress} style={styles.target}>
      <View style={styles.disc}>
        <Icon name="close" size={20} color={colors.muted} />
      </View>
    </Tappable>
  );
}

const useStyles = themedStyles(({ hues }) => ({
  target: { width: SIZE.touch, height: SIZE.touch, alignItems: 'center', justifyContent: 'center' },
  tinted: { position: 'absolute', backgroundColor: hues.accent.tint },
  disc: {
    width: 36,
    height: 36,
    borderRadius: RADIUS.round,
    backgroundColor: hues.neutral.tint,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
