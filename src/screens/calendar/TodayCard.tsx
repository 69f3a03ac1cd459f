import { memo, useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../components/basics/Text';
import { StatusButtons } from '../../components/controls/StatusButtons';
import { Card } from '../../components/layout/Card';
import { entryOn } from '../../core/log';
import { formatWeekdayAndDay } from '../../core/wording';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useActions, useAppState } from '../../hooks/useAppStore';
import { useLayout } from '../../hooks/useLayout';
import { hasNoEntries } from '../../store/state';
import { RADIUS, SPACE } from '../../theme/scales';
import { themedStyles } from '../../theme/useTheme';
import type { Status } from '../../types/model';
import type { ToggleDay } from './useToggleDay';

/** Once shown it keeps its line, so that the first mark does not move the buttons under the finger. */
const FirstHint = memo(function FirstHint() {
  const empty = useAppState(hasNoEntries);
  const [shown, setShown] = useState(empty);
  if (empty && !shown) setShown(true);
  if (!shown) return null;
  return (
    <Text variant="label" tone={empty ? 'accent' : 'muted'} growth="large" centered>
      {empty ? 'Tap a mode to log today' : 'Tap any day to edit it'}
    </Text>
  );
});

export const TodayCard = memo(function TodayCard(props: {
  highlighted: boolean;
  onToggleDay: ToggleDay;
}) {
  const { highlighted, onToggleDay } = props;
  const styles = useStyles();
  const { refreshToday, markDays } = useActions();
  const { compact } = useLayout();
  const today = useAppState((state) => state.today);
  const status = useAppState((state) => entryOn(state.log, state.today)?.status);
  const date = formatWeekdayAndDay(today);
  useAnnouncement(highlighted ? `Mark today, ${date}` : undefined);

  const mark = useCallback(
    (tapped: Status) => {
      const now = refreshToday();
      // If midnight has passed unseen, the buttons showed another day, so the tap cannot mean "clear".
      if (now === today) onToggleDay(now, tapped);
      else markDays([now], tapped);
    },
    [markDays, onToggleDay, refreshToday, today],
  );

  return (
    <>
      <FirstHint />
      <Card washed dense={compact}>
        <View style={styles.header}>
          <Text role="heading" variant="cardTitle" growth="large">
            Today
          </Text>
          <Text variant="caption" tone="muted" growth="large">
            {date}
          </Text>
        </View>
        <StatusButtons name="today" value={status} onPress={mark} />
        {highlighted && (
          <View testID="today-focus" style={[StyleSheet.absoluteFill, styles.focus]} />
        )}
      </Card>
    </>
  );
});

const useStyles = themedStyles(({ hues }) => ({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACE.sm,
  },
  focus: {
    borderWidth: 2.5,
    borderRadius: RADIUS.card,
    borderColor: hues.accent.fill,
    boxShadow: hues.accent.glow,
    pointerEvents: 'none',
  },
}));
