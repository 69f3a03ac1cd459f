import { StyleSheet, View } from 'react-native';
import { Icon, type IconName } from '../../components/basics/Icon';
import { Tappable } from '../../components/controls/Tappable';
import { filledWith } from '../../theme/cachedStyle';
import { textOn } from '../../theme/color';
import { RADIUS, SIZE } from '../../theme/scales';

interface Props {
  name: string;
  color: string;
  /** How many swatches share a row. */
  columns: number;
  selected: boolean;
  /** Shown while not selected. */
  icon?: IconName;
  onPress(): void;
}

export function Swatch({ name, color, columns, selected, icon, onPress }: Props) {
  const mark = selected ? 'checkmark' : icon;
  return (
    <Tappable
      aria-label={name}
      selected={selected}
      onPress={onPress}
      style={[styles.target, { flexBasis: `${99 / columns}%` }]}
    >
      <View
        collapsable={false}
        style={[styles.ring, selected && [styles.selected, { borderColor: color }]]}
      >
        <View style={[styles.disc, filledWith(color)]}>
          {mark && <Icon name={mark} size={18} color={textOn(color)} />}
        </View>
      </View>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  target: { flexGrow: 1, alignItems: 'center' },
  ring: { width: SIZE.touch, height: SIZE.touch, padding: 3, borderRadius: RADIUS.round },
  selected: { padding: 2, borderWidth: 2 },
  disc: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.round },
});
