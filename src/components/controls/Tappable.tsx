import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { PRESSED_OPACITY } from '../../theme/scales';

interface Props extends Omit<PressableProps, 'style'> {
  /** For a button that is one of a set of choices, or a toggle. */
  selected?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** A button that dims while pressed and tells screen readers whether it is chosen. */
export function Tappable({ selected, style, ...rest }: Props) {
  return (
    <Pressable
      role="button"
      aria-pressed={selected}
      accessibilityState={{ selected }}
      style={({ pressed }) => [style, pressed && styles.pressed, rest.disabled && styles.disabled]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: PRESSED_OPACITY },
  disabled: { opacity: 0.45 },
});
