import { memo } from 'react';
import { View } from 'react-native';
import { Text } from '../../components/basics/Text';
import { Tappable } from '../../components/controls/Tappable';
import { weekOrder } from '../../core/dates';
import { weekdayName } from '../../core/wording';
import { useSetting } from '../../hooks/useAppStore';
import { RADIUS, SIZE } from '../../theme/scales';
import { themedStyles } from '../../theme/useTheme';

export const WEEKDAY_HEIGHT = 26;

interface Props {
  /** Set in Quick fill, where each name is a button for its column. */
  onPress: ((weekday: number) => void) | undefined;
  clears: boolean;
}

export const WeekdayRow = memo(function WeekdayRow({ onPress, clears }: Props) {
  const styles = useStyles();
  const firstDay = useSetting('firstDayOfWeek');
  return (
    <View style={styles.row}>
      {weekOrder(firstDay).map((weekday) => {
        const name = (
          <Text variant="label" tone={onPress ? 'accent' : 'muted'} growth="boxed">
            {weekdayName(weekday, 'short')}
          </Text>
        );
        return onPress ? (
          <Tappable
            key={weekday}
            aria-label={`${clears ? 'Clear every' : 'Fill every unmarked'} ${weekdayName(weekday)}`}
            onPress={() => onPress(weekday)}
            style={styles.target}
          >
            <View style={[styles.day, styles.pill]}>{name}</View>
          </Tappable>
        ) : (
          <View key={weekday} aria-hidden style={styles.day}>
            {name}
          </View>
        );
      })}
    </View>
  );
});

const useStyles = themedStyles(({ hues }) => ({
  row: { flexDirection: 'row' },
  day: { flex: 1, height: WEEKDAY_HEIGHT, alignItems: 'center', justifyContent: 'center' },
  // Real height: hit slop would reach over the month's arrows.
  target: { flex: 1, height: SIZE.touch, paddingHorizontal: 2, paddingVertical: 7 },
  pill: { borderRadius: RADIUS.round, backgroundColor: hues.accent.tint },
}));
