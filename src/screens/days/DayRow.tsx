import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { Text } from '../../components/basics/Text';
import { StatusDots } from '../../components/controls/StatusDots';
import { CardSlice } from '../../components/layout/CardList';
import { LinkRow } from '../../components/layout/Row';
import { Spread } from '../../components/layout/Spread';
import { STATUS_INFO } from '../../constants/statuses';
import { dayNumberOf } from '../../core/dates';
import { dayOn } from '../../core/day';
import { excerpt } from '../../core/searchText';
import {
  capitalize,
  dotted,
  formatFullDate,
  formatMonth,
  formatWeekdayAndDay,
  weekdayName,
} from '../../core/wording';
import { useActions, useAppState } from '../../hooks/useAppStore';
import { useLayout } from '../../hooks/useLayout';
import { themedStyles } from '../../theme/useTheme';
import type { DateKey } from '../../types/model';

interface Props {
  date: DateKey;
  search: string;
  /** Of its month. */
  first: boolean;
  last: boolean;
}

export const DayRow = memo(function DayRow({ date, search, first, last }: Props) {
  const styles = useStyles();
  const navigation = useNavigation();
  const { narrow } = useLayout();
  const { markDays } = useActions();
  const { entry, holiday, weekday, isOpen } = useAppState((state) => dayOn(state, date));
  const title = `${weekdayName(weekday, narrow && isOpen ? 'short' : 'long')} ${dayNumberOf(date)}`;
  const words = entry ? STATUS_INFO[entry.status].words : 'holiday';
  const text = dotted(holiday, entry?.note);
  const { before, match, after } = excerpt(text, search);

  return (
    <CardSlice first={first} last={last} title={first && formatMonth(date)}>
      {isOpen ? (
        <Spread testID={`days-row-${date}`} style={styles.row}>
          <Text variant="strong">{title}</Text>
          <StatusDots
            name={`mark-${date}`}
            labelOf={(status) => `Mark ${formatWeekdayAndDay(date)} as ${status}`}
            onPress={(status) => markDays([date], status)}
          />
        </Spread>
      ) : (
        <LinkRow
          testID={`days-row-${date}`}
          spokenLabel={`${formatFullDate(date)}, ${dotted(words, text)}`}
          icon={entry ? STATUS_INFO[entry.status].icon : 'sparkles'}
          hue={entry?.status ?? 'accent'}
          title={title}
          caption={
            match ? (
              <>
                {before}
                <Text variant="caption" style={styles.match}>
                  {match}
                </Text>
                {after}
              </>
            ) : (
              after || capitalize(words)
            )
          }
          onPress={() => navigation.navigate('Day', { date })}
          style={styles.row}
        />
      )}
    </CardSlice>
  );
});

const useStyles = themedStyles(({ hues }) => ({
  row: { paddingVertical: 6 },
  match: { backgroundColor: hues.amber.planned },
}));
