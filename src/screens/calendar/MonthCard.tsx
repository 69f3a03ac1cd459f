import { useNavigation } from '@react-navigation/native';
import { memo, useCallback } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { Pager } from '../../components/gestures/Pager';
import { isEndOfPan } from '../../components/gestures/pan';
import { Card } from '../../components/layout/Card';
import { LAST_MONTH_INDEX, monthAt, monthIndex } from '../../core/dates';
import { useActions, useAppState } from '../../hooks/useAppStore';
import { useLayout } from '../../hooks/useLayout';
import type { HeldBack } from '../../store/entryActions';
import { SIZE, SPACE } from '../../theme/scales';
import type { DateKey, FillMode, MonthKey } from '../../types/model';
import { MonthGrid } from './MonthGrid';
import { MonthHeader } from './MonthHeader';
import { MonthStrip } from './MonthStrip';
import { useFillDrag } from './useFillDrag';
import { WEEKDAY_HEIGHT, WeekdayRow } from './WeekdayRow';

interface Props {
  month: MonthKey;
  /** Set while Quick fill is on. */
  fillMode: FillMode | undefined;
  gridHeight: number;
  onMonthChange(change: (month: MonthKey) => MonthKey): void;
  onToday(): void;
  onHeldBack(dates: HeldBack): void;
}

export const MonthCard = memo(function MonthCard(props: Props) {
  const { month, fillMode, gridHeight, onMonthChange, onToday, onHeldBack } = props;
  const { fillDay, fillWeekday } = useActions();
  const navigation = useNavigation();
  const layout = useLayout();
  const today = useAppState((state) => state.today);
  const compact = gridHeight < 6 * 38;
  const width = layout.width - 2 * SPACE.sm;
  // The card has one height for every month and for Quick fill, so that the card below never jumps.
  const height = gridHeight - (fillMode ? SIZE.touch - WEEKDAY_HEIGHT : 0);

  const tapDay = useCallback(
    (date: DateKey) =>
      fillMode ? onHeldBack(fillDay(date, fillMode)) : navigation.navigate('Day', { date }),
    [fillDay, fillMode, navigation, onHeldBack],
  );
  const pressDay = useCallback((date: DateKey) => isEndOfPan() || tapDay(date), [tapDay]);

  const fillDrag = useFillDrag({ month, mode: fillMode, width, height, onTap: tapDay, onHeldBack });
  const showPage = useCallback(
    (index: number) => onMonthChange(() => monthAt(index)),
    [onMonthChange],
  );

  return (
    <Card style={[styles.card, compact && styles.compact]}>
      <MonthHeader month={month} onChange={onMonthChange} onToday={onToday} />
      <WeekdayRow
        onPress={fillMode && ((weekday) => onHeldBack(fillWeekday(month, weekday, fillMode)))}
        clears={fillMode === 'CLEAR'}
      />
      <GestureDetector gesture={fillDrag}>
        <View collapsable={false}>
          <Pager
            index={monthIndex(month)}
            lastIndex={LAST_MONTH_INDEX}
            width={width}
            swipeEnabled={!fillMode}
            onChange={showPage}
            renderPage={(index) => (
              <MonthGrid
                month={monthAt(index)}
                height={height}
                today={today}
                small={compact}
                onPress={pressDay}
              />
            )}
          />
        </View>
      </GestureDetector>
      <MonthStrip month={month} />
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { padding: SPACE.sm, paddingBottom: SPACE.xs, gap: 0 },
  compact: { paddingTop: SPACE.xs, paddingBottom: 0 },
});
