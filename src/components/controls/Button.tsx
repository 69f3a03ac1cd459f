import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { Button as PaperButton } from 'react-native-paper';
import { usePaperTheme } from '../../theme/paperTheme';
import { RADIUS, SIZE, SPACE, TEXT_GROWTH, TYPE } from '../../theme/scales';
import { useTheme } from '../../theme/useTheme';
import { Icon, type IconName } from '../basics/Icon';

interface Props {
  label: string;
  onPress(): void;
  look?: 'filled' | 'tinted' | 'plain';
  hue?: 'accent' | 'danger';
  icon?: IconName;
  disabled?: boolean;
  testID?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({ label, look = 'filled', hue = 'accent', icon, style, ...rest }: Props) {
  const { fill, onFill, tint, ink } = useTheme().hues[hue];
  return (
    <PaperButton
      theme={usePaperTheme()}
      mode={look === 'plain' ? 'text' : 'contained'}
      buttonColor={{ filled: fill, tinted: tint, plain: undefined }[look]}
      textColor={look === 'filled' ? onFill : ink}
      icon={icon && (({ size, color }) => <Icon name={icon} size={size} color={color} />)}
      maxFontSizeMultiplier={TEXT_GROWTH.large}
      style={[styles.button, style]}
      contentStyle={look === 'plain' ? styles.plain : styles.solid}
      labelStyle={styles.label}
      {...rest}
    >
      {label}
    </PaperButton>
  );
}

const styles = StyleSheet.create({
  button: { borderRadius: RADIUS.button },
  solid: { minHeight: SIZE.button },
  plain: { minHeight: SIZE.touch },
  label: { ...TYPE.cardTitle, marginVertical: SPACE.sm },
});
