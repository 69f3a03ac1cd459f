import { useCallback, useRef, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Text } from '../../components/basics/Text';
import { TapShield } from '../../components/gestures/TapShield';
import { latestMissedDay } from '../../core/missedDay';
import { useActions, useAppState } from '../../hooks/useAppStore';
import { useLayout } from '../../hooks/useLayout';
import type { HeldBack } from '../../store/entryActions';
import { SPACE } from '../../theme/scales';
import type { DateKey } from '../../types/model';
import { DeleteNotesDialog } from '../shared/DeleteNotesDialog';
import { TabScreen } from '../shared/TabScreen';
import { UndoBar } from '../shared/UndoBar';
import { BackupAdvice } from './BackupAdvice';
import { MissedDayCard } from './MissedDayCard';
import { MonthCard } from './MonthCard';
import { MonthTarget } from './MonthTarget';
import { QuickFillCard } from './QuickFillCard';
import { TargetOffer } from './TargetOffer';
import { TitleButtons } from './TitleButtons';
import { TodayCard } from './TodayCard';
import { useAdvice } from './useAdvice';
import { useCalendarRoom } from './useCalendarRoom';
import { useFirstHint } from './useFirstHint';
import { useQuickFill } from './useQuickFill';
import { useReminderFocus } from './useReminderFocus';
import { useSnackbarPlace } from './useSnackbarPlace';
import { useVisibleMonth } from './useVisibleMonth';

export function CalendarScreen() {
  const scroll = useRef<ScrollView>(null);
  const { gap, dense, tabBarHeight } = useLayout();
  const { clearDays } = useActions();
  const { fillMode, setFillMode, startFill, stopFill } = useQuickFill();
  const { month, setMonth, showToday } = useVisibleMonth({ pinned: fillMode !== undefined });
  const hint = useFirstHint();
  const [heldBack, setHeldBack] = useState<readonly DateKey[]>();
  const askAboutNotes = useCallback((dates: HeldBack) => dates && setHeldBack(dates), []);

  const { highlighted, remindedDay } = useReminderFocus(
    scroll,
    useCallback(() => {
      showToday();
      stopFill();
    }, [showToday, stopFill]),
  );

  const { gridHeight, hasNoteRoom } = useCalendarRoom(hint !== undefined);
  const missedDay = useAppState((state) => remindedDay ?? latestMissedDay(state));
  const advice = useAdvice();
  const hasTarget = useAppState(({ settings }) =>
    Boolean(settings.officeTarget ?? settings.earlier?.officeTarget),
  );
  const snackbar = useSnackbarPlace(
    fillMode ? 0 : [missedDay, hasTarget, advice].filter(Boolean).length,
  );

  return (
    <View style={styles.screen}>
      <TabScreen
        title="Calendar"
        icon="calendar"
        steady={snackbar.showing}
        scrollRef={scroll}
        onScrollLayout={snackbar.onScrollLayout}
        actions={
          <TitleButtons filling={fillMode !== undefined} onStart={startFill} onDone={stopFill} />
        }
      >
        <MonthCard
          month={month}
          fillMode={fillMode}
          gridHeight={gridHeight}
          onMonthChange={setMonth}
          onToday={showToday}
          onHeldBack={askAboutNotes}
        />
        {hint && (
          <Text variant="label" tone={hint.tone} growth="large" centered>
            {hint.text}
          </Text>
        )}
        <View onLayout={snackbar.onCardLayout}>
          {fillMode ? (
            <QuickFillCard mode={fillMode} onChange={setFillMode} />
          ) : (
            <TodayCard
              highlighted={highlighted}
              showsNote={hasNoteRoom}
              onHeldBack={askAboutNotes}
            />
          )}
          {!snackbar.below && <UndoBar edge={{ top: dense ? -SPACE.sm : -2 }} />}
        </View>
        {!fillMode && (
          <View style={{ gap }}>
            {missedDay && <MissedDayCard day={missedDay} />}
            <MonthTarget month={month} oneLine={missedDay !== undefined} />
            {advice === 'target' && <TargetOffer />}
            {advice === 'backup' && <BackupAdvice />}
            <TapShield after={`${missedDay} ${advice}`} />
          </View>
        )}
      </TabScreen>
      {snackbar.below && <UndoBar edge={{ bottom: tabBarHeight + SPACE.sm }} />}
      {heldBack && (
        <DeleteNotesDialog
          dates={heldBack}
          onCancel={() => setHeldBack(undefined)}
          onConfirm={() => {
            clearDays(heldBack, { notesToo: true });
            setHeldBack(undefined);
          }}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1 } });
