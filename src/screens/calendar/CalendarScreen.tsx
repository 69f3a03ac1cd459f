import { useCallback, useRef, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { PillButton } from '../../components/controls/PillButton';
import { monthsFrom } from '../../core/periods';
import { useLayout } from '../../hooks/useLayout';
import { TabScreen } from '../shared/TabScreen';
import { TargetCard } from '../shared/TargetCard';
import { MissedDayCard } from './MissedDayCard';
import { MonthCard } from './MonthCard';
import { QuickFillCard } from './QuickFillCard';
import { TodayCard } from './TodayCard';
import { UndoBar } from './UndoBar';
import { useQuickFill } from './useQuickFill';
import { useReminderFocus } from './useReminderFocus';
import { useToggleDay } from './useToggleDay';
import { useVisibleMonth } from './useVisibleMonth';

export function CalendarScreen() {
  const scroll = useRef<ScrollView>(null);
  const { gap } = useLayout();
  const { month, setMonth, showToday } = useVisibleMonth();
  const { fillStatus, setFillStatus, startFill, stopFill } = useQuickFill();
  const { toggleDay, clearDialog } = useToggleDay();
  const [cardsTop, setCardsTop] = useState(0);
  const [buttonsBottom, setButtonsBottom] = useState(0);

  const { highlighted, remindedDay } = useReminderFocus(
    scroll,
    useCallback(() => {
      showToday();
      stopFill();
    }, [showToday, stopFill]),
  );

  return (
    <View style={styles.screen}>
      <TabScreen
        title="Calendar"
        icon="calendar"
        scrollRef={scroll}
        onScrollLayout={({ nativeEvent }) => setCardsTop(nativeEvent.layout.y)}
        actions={
          fillStatus ? (
            <PillButton label="Done" filled onPress={stopFill} />
          ) : (
            <PillButton label="Quick fill" icon="brush" onPress={startFill} />
          )
        }
      >
        <MonthCard
          month={month}
          fillStatus={fillStatus}
          onMonthChange={setMonth}
          onToday={showToday}
          onToggleDay={toggleDay}
        />
        <View
          style={{ gap }}
          onLayout={({ nativeEvent: { layout } }) => setButtonsBottom(layout.y + layout.height)}
        >
          {fillStatus ? (
            <QuickFillCard status={fillStatus} onChange={setFillStatus} />
          ) : (
            <TodayCard highlighted={highlighted} onToggleDay={toggleDay} />
          )}
          {!fillStatus && <MissedDayCard remindedDay={remindedDay} />}
        </View>
        <TargetCard {...monthsFrom(month)} testID="month-target" />
      </TabScreen>
      <UndoBar cardsTop={cardsTop} buttonsBottom={cardsTop + buttonsBottom} />
      {clearDialog}
    </View>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1 } });
