import { View, type StyleProp, type ViewStyle } from 'react-native';
import { RADIUS, SIZE, SPACE } from '../../theme/scales';
import { themedStyles } from '../../theme/useTheme';
import { Text } from '../basics/Text';
import { Tappable } from './Tappable';

interface Props<Value> {
  label: string;
  options: readonly { value: Value; label: string; spokenLabel?: string }[];
  value: Value | undefined;
  onChange(value: Value): void;
  /** Options in a row; by default, all of them. */
  columns?: number;
  style?: StyleProp<ViewStyle>;
}

export function Segmented<Value>({
  label,
  options,
  value,
  onChange,
  columns = options.length,
  style,
}: Props<Value>) {
  const styles = useStyles();
  return (
    <View role="group" aria-label={label} style={[styles.track, style]}>
      {options.map((option, index) => {
        const selected = option.value === value;
        return (
          <Tappable
            key={index}
            aria-label={option.spokenLabel}
            selected={selected}
            onPress={() => onChange(option.value)}
            style={[styles.option, { flexBasis: `${99 / columns}%` }]}
          >
            {/* Android drops the radius of a flattened view that later gains a background. */}
            <View collapsable={false} style={[styles.face, selected && styles.selected]}>
              <Text
                variant={selected ? 'strong' : 'body'}
                tone={selected ? 'accent' : 'text'}
                growth="large"
                centered
                style={styles.label}
              >
                {option.label}
              </Text>
            </View>
          </Tappable>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles(({ colors, hues, cardShadow }) => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderRadius: RADIUS.button,
    backgroundColor: hues.neutral.tint,
  },
  option: { flexGrow: 1, minHeight: SIZE.touch, padding: 3 },
  face: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingVertical: SPACE.xs,
    borderRadius: RADIUS.cell,
  },
  selected: { backgroundColor: colors.card, boxShadow: cardShadow },
  label: { fontSize: 14, lineHeight: 18 },
}));
