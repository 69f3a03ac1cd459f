import { StyleSheet } from 'react-native';
import { cachedStyle, colored } from '../../theme/cachedStyle';
import { RADIUS, SPACE } from '../../theme/scales';
import type { HueName } from '../../theme/types';
import { useTheme } from '../../theme/useTheme';
import { Icon, type IconName } from '../basics/Icon';
import { Text } from '../basics/Text';
import { Tappable } from './Tappable';

interface Props {
  icon: IconName;
  label: string;
  spokenLabel?: string;
  hue: HueName;
  height: number;
  selected: boolean;
  /** By default only the selected tile is filled with its colour. */
  filled?: boolean;
  /** Outlined, as the likely choice. */
  suggested?: boolean;
  onPress(): void;
  testID?: string;
}

/** A large choice: an icon over a word. Tiles share their row equally. */
export function Tile(props: Props) {
  const {
    icon,
    label,
    spokenLabel,
    hue,
    height,
    selected,
    filled = selected,
    suggested,
    ...rest
  } = props;
  const { fill, onFill, tint, ink, glow } = useTheme().hues[hue];
  return (
    <Tappable
      aria-label={spokenLabel ?? label}
      selected={selected}
      style={[
        styles.tile,
        face(
          height,
          filled ? fill : tint,
          selected ? glow : suggested ? `inset 0 0 0 2px ${fill}` : undefined,
        ),
      ]}
      {...rest}
    >
      <Icon name={icon} size={height > 64 ? 24 : 20} color={filled ? onFill : ink} />
      <Text
        variant={height > 56 ? 'strong' : 'label'}
        growth="boxed"
        style={filled && colored(onFill)}
      >
        {label}
      </Text>
      {selected && <Icon name="checkmark-circle" size={15} color={onFill} style={styles.check} />}
    </Tappable>
  );
}

const face = cachedStyle((minHeight: number, backgroundColor: string, boxShadow?: string) => ({
  minHeight,
  backgroundColor,
  boxShadow,
}));

const styles = StyleSheet.create({
  tile: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    paddingVertical: SPACE.xs,
    borderRadius: RADIUS.button,
  },
  check: { position: 'absolute', top: SPACE.xs, right: SPACE.xs },
});
