import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconCircle } from '../../components/basics/IconCircle';
import { Text } from '../../components/basics/Text';
import { Tappable } from '../../components/controls/Tappable';
import { TapShield } from '../../components/gestures/TapShield';
import { Card } from '../../components/layout/Card';
import { STATUS_INFO, STATUSES } from '../../constants/statuses';
import { monthOf } from '../../core/dates';
import { latestMissedDay } from '../../core/missedDay';
import { capitalize, formatRelativeDay, formatWeekdayAndDay } from '../../core/wording';
import { useActions, useAppState } from '../../hooks/useAppStore';
import { isMonthKnown } from '../../storage/snapshot';
import { SIZE, SPACE } from '../../theme/scales';
import type { DateKey } from '../../types/model';

/** The day of a reminder that was opened late, or else the latest missed workday. */
export const useMissedDay = (remindedDay: DateKey | undefined) =>
  useAppState((state) => {
    const missed = remindedDay ?? latestMissedDay(state.log, state.today, state.settings.workdays);
    return missed && isMonthKnown(state, monthOf(missed)) ? missed : undefined;
  });

export const MissedDayCard = memo(function MissedDayCard({ day }: { day: DateKey }) {
  const { markDays } = useActions();
  const today = useAppState((state) => state.today);

  return (
    <Card testID="missed-day" style={styles.card}>
      <View accessible style={styles.words}>
        <Text variant="strong">{capitalize(formatRelativeDay(day, today))}</Text>
        <Text variant="caption" tone="muted">
          is not marked
        </Text>
      </View>
      <View style={styles.buttons}>
        {STATUSES.map((status) => (
          <Tappable
            key={status}
            testID={`missed-${status}`}
            aria-label={`Mark ${formatWeekdayAndDay(day)} as ${STATUS_INFO[status].words}`}
            onPress={() => markDays([day], status)}
            style={styles.button}
          >
            <IconCircle icon={STATUS_INFO[status].icon} hue={status} />
          </Tappable>
        ))}
      </View>
      <TapShield key={day} />
    </Card>
  );
});

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: 0,
    paddingVertical: 10,
    paddingRight: SPACE.sm,
  },
  words: { flexGrow: 3 },
  buttons: { flexGrow: 1, flexDirection: 'row', justifyContent: 'space-between' },
  button: { width: SIZE.touch, height: SIZE.touch, alignItems: 'center', justifyContent: 'center' },
});
