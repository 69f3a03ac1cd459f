import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Tappable } from '../../components/Tappable';
import { Text } from '../../components/Text';
import { SIZE } from '../../constants/scales';
import { weekOrder } from '../../core/dates';
import { weekdayName } from '../../core/wording';
import { useActions, useSetting } from '../../hooks/useAppStore';
import type { MonthKey, Status } from '../../types/model';

const HEIGHT = 26;

/** The weekday names. Given Quick fill's status and month, each is a button that fills its column. */
export const WeekdayRow = memo(function WeekdayRow({
  status,
  month,
}: {
  status?: Status;
  month?: MonthKey;
}) {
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
            hitSlop={{ top: SIZE.touch - HEIGHT }}
            onPress={() => fillWeekday(month, weekday, status)}
            style={styles.day}
          >
            {name}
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

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  day: { flex: 1, height: HEIGHT, alignItems: 'center', justifyContent: 'center' },
});
