import { memo, useCallback } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../components/basics/Text';
import { StatusButtons } from '../../components/controls/StatusButtons';
import { Card } from '../../components/layout/Card';
import { entryOn } from '../../core/log';
import { formatWeekdayAndDay } from '../../core/wording';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useActions, useAppState } from '../../hooks/useAppStore';
import { useLayout } from '../../hooks/useLayout';
import type { HeldBack } from '../../store/entryActions';
import { RADIUS, SPACE } from '../../theme/scales';
import { themedStyles } from '../../theme/useTheme';
import type { Status } from '../../types/model';

interface Props {
  highlighted: boolean;
  onHeldBack(dates: HeldBack): void;
}

export const TodayCard = memo(function TodayCard({ highlighted, onHeldBack }: Props) {
  const styles = useStyles();
  const { markToday } = useActions();
  const { compact } = useLayout();
  const today = useAppState((state) => state.today);
  const status = useAppState((state) => entryOn(state.log, state.today)?.status);
  const date = formatWeekdayAndDay(today);
  useAnnouncement(highlighted ? `Mark today, ${date}` : undefined);

  const mark = useCallback(
    (tapped: Status) => onHeldBack(markToday(tapped)),
    [markToday, onHeldBack],
  );

  return (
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
      {highlighted && <View testID="today-focus" style={[StyleSheet.absoluteFill, styles.focus]} />}
    </Card>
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
