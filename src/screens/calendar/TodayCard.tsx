import { useNavigation } from '@react-navigation/native';
import { memo, useCallback } from 'react';
import { StyleSheet, View } from 'react-native';
import { Caption } from '../../components/basics/Caption';
import { Icon } from '../../components/basics/Icon';
import { Text } from '../../components/basics/Text';
import { StatusButtons } from '../../components/controls/StatusButtons';
import { Tappable } from '../../components/controls/Tappable';
import { Card } from '../../components/layout/Card';
import { Spread } from '../../components/layout/Spread';
import { dayOn } from '../../core/day';
import { dotted, formatWeekdayAndDay } from '../../core/wording';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useActions, useAppState } from '../../hooks/useAppStore';
import { useLayout } from '../../hooks/useLayout';
import type { HeldBack } from '../../store/entryActions';
import { RADIUS, SIZE, SPACE } from '../../theme/scales';
import { themedStyles, useTheme } from '../../theme/useTheme';
import type { DateKey, Status } from '../../types/model';

interface Props {
  highlighted: boolean;
  showsNote: boolean;
  onHeldBack(dates: HeldBack): void;
}

const NoteLine = memo(function NoteLine({ date, note }: { date: DateKey; note?: string }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const { colors } = useTheme();
  return (
    <Tappable
      testID="today-note"
      onPress={() => navigation.navigate('Day', { date })}
      style={styles.note}
    >
      <Icon name="create-outline" size={17} color={colors.accent} />
      <Text
        variant={note ? 'caption' : 'label'}
        tone={note ? 'text' : 'accent'}
        growth="large"
        numberOfLines={1}
        style={styles.shrink}
      >
        {note ?? 'Add note'}
      </Text>
    </Tappable>
  );
});

export const TodayCard = memo(function TodayCard({ highlighted, showsNote, onHeldBack }: Props) {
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
        <Caption growth="large" style={styles.shrink}>
          {holiday ? dotted(formatWeekdayAndDay(today, 'short'), holiday) : date}
        </Caption>
      </Spread>
      <StatusButtons name="today" value={entry?.status} usual={usual} onPress={mark} />
      {showsNote && <NoteLine date={today} note={entry?.note} />}
      {highlighted && <View testID="today-focus" style={[StyleSheet.absoluteFill, styles.focus]} />}
    </Card>
  );
});

const useStyles = themedStyles(({ hues }) => ({
  shrink: { flexShrink: 1 },
  note: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    height: SIZE.touch,
    marginVertical: -SPACE.sm,
  },
  focus: {
    borderWidth: 2.5,
    borderRadius: RADIUS.card,
    borderColor: hues.accent.fill,
    boxShadow: hues.accent.glow,
    pointerEvents: 'none',
  },
}));
