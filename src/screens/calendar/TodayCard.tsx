import { memo, useCallback } from 'react';
import { StyleSheet, View } from 'react-native';
import { Caption } from '../../components/basics/Caption';
import { Text } from '../../components/basics/Text';
import { StatusButtons } from '../../components/controls/StatusButtons';
import { Card } from '../../components/layout/Card';
import { Spread } from '../../components/layout/Spread';
import { dayOn } from '../../core/day';
import { dotted, formatWeekdayAndDay } from '../../core/wording';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useActions, useAppState } from '../../hooks/useAppStore';
import { useLayout } from '../../hooks/useLayout';
import type { HeldBack } from '../../store/entryActions';
import { RADIUS } from '../../theme/scales';
import { themedStyles } from '../../theme/useTheme';
import type { Status } from '../../types/model';

interface Props {
  highlighted: boolean;
  onHeldBack(dates: HeldBack): void;
}

export const TodayCard = memo(function TodayCard({ highlighted, onHeldBack }: Props) {
  const styles = useStyles();
  const { markToday } = useActions();
  const { dense } = useLayout();
  const { date: today, entry, holiday, usual } = useAppState((state) => dayOn(state, state.today));
  const date = formatWeekdayAndDay(today);
  useAnnouncement(highlighted ? `Mark today, ${date}` : undefined);

  const mark = useCallback(
    (tapped: Status) => onHeldBack(markToday(tapped)),
    [markToday, onHeldBack],
  );

  return (
    <Card washed dense={dense}>
      <Spread>
        <Text role="heading" variant="cardTitle" growth="large">
          Today
        </Text>
        <Caption growth="large" style={styles.date}>
          {holiday ? dotted(formatWeekdayAndDay(today, 'short'), holiday) : date}
        </Caption>
      </Spread>
      <StatusButtons name="today" value={entry?.status} usual={usual} onPress={mark} />
      {highlighted && <View testID="today-focus" style={[StyleSheet.absoluteFill, styles.focus]} />}
    </Card>
  );
});

const useStyles = themedStyles(({ hues }) => ({
  date: { flexShrink: 1 },
  focus: {
    borderWidth: 2.5,
    borderRadius: RADIUS.card,
    borderColor: hues.accent.fill,
    boxShadow: hues.accent.glow,
    pointerEvents: 'none',
  },
}));
