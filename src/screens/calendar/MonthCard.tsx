import { useNavigation } from '@react-navigation/native';
import { memo, useCallback, useDeferredValue, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { Pager } from '../../components/gestures/Pager';
import { isEndOfPan } from '../../components/gestures/pan';
import { Card } from '../../components/layout/Card';
import { LAST_MONTH_INDEX, monthAt, monthIndex } from '../../core/dates';
import { useAppState, useSetting } from '../../hooks/useAppStore';
import { useLayout } from '../../hooks/useLayout';
import { SPACE } from '../../theme/scales';
import type { DateKey, MonthKey, Status } from '../../types/model';
import { GridContext } from './DayCell';
import { MonthGrid } from './MonthGrid';
import { MonthHeader } from './MonthHeader';
import { MonthStrip } from './MonthStrip';
import { useFillDrag } from './useFillDrag';
import type { ToggleDay } from './useToggleDay';
import { WeekdayRow } from './WeekdayRow';

interface Props {
  month: MonthKey;
  /** Set while Quick fill is on. */
  fillStatus: Status | undefined;
  onMonthChange(month: MonthKey): void;
  onToday(): void;
  onToggleDay: ToggleDay;
}

export const MonthCard = memo(function MonthCard(props: Props) {
  const { month, fillStatus, onMonthChange, onToday, onToggleDay } = props;
  const navigation = useNavigation();
  const layout = useLayout();
  const today = useAppState((state) => state.today);
  const workdays = useSetting('workdays');
  // The counts follow just after the grid has painted.
  const countedMonth = useDeferredValue(month);
  const { compact } = layout;
  const width = layout.width - 2 * SPACE.sm;
  // Always the height of six rows, so that the Today card never jumps.
  const height = 6 * (compact ? 36 : 44);

  const grid = useMemo(() => {
    function onPress(date: DateKey) {
      if (isEndOfPan()) return;
      if (fillStatus) onToggleDay(date, fillStatus);
      else navigation.navigate('Day', { date });
    }
    return { today, workdays, compact, onPress };
  }, [compact, fillStatus, navigation, onToggleDay, today, workdays]);

  const fillDrag = useFillDrag({ month, status: fillStatus, width, height, onTap: onToggleDay });
  const showPage = useCallback((index: number) => onMonthChange(monthAt(index)), [onMonthChange]);

  return (
    <Card style={[styles.card, compact && styles.compact]}>
      <MonthHeader month={month} onChange={onMonthChange} onToday={onToday} />
      <WeekdayRow status={fillStatus} month={fillStatus && month} />
      <GridContext value={grid}>
        <GestureDetector gesture={fillDrag}>
          <View collapsable={false}>
            <Pager
              index={monthIndex(month)}
              lastIndex={LAST_MONTH_INDEX}
              width={width}
              swipeEnabled={!fillStatus}
              onChange={showPage}
              renderPage={(index) => <MonthGrid month={monthAt(index)} height={height} />}
            />
          </View>
        </GestureDetector>
      </GridContext>
      <MonthStrip month={countedMonth} />
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { padding: SPACE.sm, paddingBottom: SPACE.xs, gap: 0 },
  compact: { paddingTop: SPACE.xs, paddingBottom: 0 },
});
