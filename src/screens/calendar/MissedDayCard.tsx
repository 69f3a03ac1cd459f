import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Caption } from '../../components/basics/Caption';
import { Text } from '../../components/basics/Text';
import { PillButton } from '../../components/controls/PillButton';
import { StatusDots } from '../../components/controls/StatusDots';
import { Card } from '../../components/layout/Card';
import { Spread } from '../../components/layout/Spread';
import { missedUsualDays } from '../../core/missedDay';
import { capitalize, counted, formatRelativeDay, formatWeekdayAndDay } from '../../core/wording';
import { useActions, useAppState } from '../../hooks/useAppStore';
import { SPACE } from '../../theme/scales';
import type { DateKey } from '../../types/model';

export const MissedDayCard = memo(function MissedDayCard({ day }: { day: DateKey }) {
  const { markDays, markUsualDays } = useActions();
  const today = useAppState((state) => state.today);
  const usualDays = useAppState((state) => missedUsualDays(state).length);

  return (
    <Card testID="missed-day" style={styles.card}>
      <Spread style={styles.line}>
        <View accessible>
          <Text variant="strong">{capitalize(formatRelativeDay(day, today))}</Text>
          <Caption>is not marked</Caption>
        </View>
        <StatusDots
          name="missed"
          labelOf={(words) => `Mark ${formatWeekdayAndDay(day)} as ${words}`}
          onPress={(status) => markDays([day], status)}
        />
      </Spread>
      {usualDays > 0 && (
        <View style={styles.usual}>
          <PillButton
            icon="repeat"
            label={`Mark ${counted(usualDays, 'day')} as usual`}
            onPress={markUsualDays}
          />
        </View>
      )}
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { gap: 0, paddingVertical: 6, paddingRight: SPACE.sm },
  line: { columnGap: 0 },
  usual: { alignItems: 'flex-start' },
});
