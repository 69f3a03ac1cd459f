import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { colored, filledWith } from '../../theme/cachedStyle';
import { RADIUS, SIZE, SPACE } from '../../theme/scales';
import { useTheme } from '../../theme/useTheme';
import { Icon, type IconName } from '../basics/Icon';
import { Text } from '../basics/Text';
import { Tappable } from './Tappable';

interface Props {
  label: string;
  onPress(): void;
  icon?: IconName;
  /** For one of a set of choices. */
  selected?: boolean;
  filled?: boolean;
  testID?: string;
}

/** A small action in a title row, a card's header or a banner. */
export const PillButton = memo(function PillButton(props: Props) {
  const { label, icon, filled = props.selected, ...rest } = props;
  const { accent } = useTheme().hues;
  const color = filled ? accent.onFill : accent.ink;
  return (
    <Tappable style={styles.target} {...rest}>
      <View style={[styles.pill, filledWith(filled ? accent.fill : accent.tint)]}>
        {icon && <Icon name={icon} size={15} color={color} />}
        <Text variant="label" growth="boxed" style={colored(color)}>
          {label}
        </Text>
      </View>
    </Tappable>
  );
});

const styles = StyleSheet.create({
  target: { minWidth: SIZE.touch, minHeight: SIZE.touch, justifyContent: 'center' },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 14,
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS.round,
  },
});
