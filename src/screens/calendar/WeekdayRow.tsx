import { memo } from 'react';
import { View } from 'react-native';
import { Text } from '../../components/basics/Text';
import { Tappable } from '../../components/controls/Tappable';
import { weekOrder } from '../../core/dates';
import { weekdayName } from '../../core/wording';
import { useActions, useSetting } from '../../hooks/useAppStore';
import { RADIUS, SIZE } from '../../theme/scales';
import { themedStyles } from '../../theme/useTheme';
import type { MonthKey, Status } from '../../types/model';

/** The weekday names. Given Quick fill's status and month, each is a button that fills its column. */
export const WeekdayRow = memo(function WeekdayRow({
  status,
  month,
}: {
  status?: Status;
  month?: MonthKey;
}) {
  const styles = useStyles();
  const { fillWeekday } = useActions();
  const firstDay = useSetting('firstDayOfWeek');
  return (
    <View style={styles.row}>
      {weekOrder(firstDay).map((weekday) => {
        const name = (
          <Text variant="label" tone={status ? 'accent' : 'muted'} growth="boxed">
            {weekdayName(weekday, 'short')}
          </Text>
        );
        return status && month ? (
          <Tappable
            key={weekday}
            aria-label={`Fill every unmarked ${weekdayName(weekday)}`}
            onPress={() => fillWeekday(month, weekday, status)}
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
  day: { flex: 1, height: 26, alignItems: 'center', justifyContent: 'center' },
  // Real height: hit slop would reach over the month's arrows.
  target: { flex: 1, height: SIZE.touch, paddingHorizontal: 2, paddingVertical: 7 },
  pill: { borderRadius: RADIUS.round, backgroundColor: hues.accent.tint },
}));
