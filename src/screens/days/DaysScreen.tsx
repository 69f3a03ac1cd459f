import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Caption } from '../../components/basics/Caption';
import { Pills } from '../../components/controls/Pills';
import { SearchField } from '../../components/controls/SearchField';
import { TapShield } from '../../components/gestures/TapShield';
import { Card } from '../../components/layout/Card';
import { CardList } from '../../components/layout/CardList';
import { Row } from '../../components/layout/Row';
import { STATUS_INFO, STATUSES } from '../../constants/statuses';
import { monthOf } from '../../core/dates';
import { describeUnknown, isMonthKnown } from '../../core/day';
import { findDays, type DayQuery } from '../../core/dayList';
import { unknownMonthIn } from '../../core/summary';
import { counted, dotted, formatRange } from '../../core/wording';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useDaySource } from '../../hooks/useDaySource';
import { SPACE } from '../../theme/scales';
import type { StackRoutes } from '../../types/routes';
import { ModalScreen } from '../shared/ModalScreen';
import { UndoBar } from '../shared/UndoBar';
import { DayRow } from './DayRow';

const FILTERS = [
  { value: undefined, label: 'All' },
  ...STATUSES.map((value) => ({ value, label: STATUS_INFO[value].label })),
];

function emptyState({ search, filter, range }: DayQuery) {
  if (search.trim())
    return {
      icon: 'search',
      title: 'No days found',
      caption:
        (filter ?? range)
          ? 'None with this status or in this period. Calendar’s search looks through all days.'
          : 'No note or holiday holds those words. Try fewer letters.',
    } as const;
  if (filter === 'UNMARKED')
    return {
      icon: 'checkmark',
      title: 'All caught up',
      caption: 'Every workday of this period is marked.',
    } as const;
  const title = filter ? `No days marked as ${STATUS_INFO[filter].words}` : 'No days marked yet';
  return {
    icon: 'calendar',
    title,
    caption: 'Days that you mark on the calendar show up here.',
  } as const;
}

export function DaysScreen({ route }: NativeStackScreenProps<StackRoutes, 'Days'>) {
  const { range } = route.params;
  const source = useDaySource();
  const [filter, setFilter] = useState(route.params.filter);
  const [search, setSearch] = useState('');
  const dates = useMemo(
    () => findDays(source, { search, filter, range }),
    [source, search, filter, range],
  );
  const catchingUp = filter === 'UNMARKED';
  const unknown = range
    ? unknownMonthIn(source, range)
    : [...source.unreadMonths, monthOf(source.today)].find((month) => !isMonthKnown(source, month));
  const count = unknown
    ? describeUnknown(source, unknown)
    : dotted(
        counted(dates.length, catchingUp ? 'unmarked day' : 'day'),
        range ? formatRange(range) : 'all time',
      );
  const startsMonthAt = (index: number) =>
    monthOf(dates[index] ?? '') !== monthOf(dates[index - 1] ?? '');
  useAnnouncement(count);

  return (
    <ModalScreen
      title="Days"
      header={
        <>
          {!catchingUp && (
            <>
              <SearchField
                testID="days-search"
                label="Search notes and holidays"
                autoFocus={!range}
                value={search}
                onChangeText={setSearch}
              />
              <Pills
                label="Status"
                options={FILTERS}
                isChosen={(value) => value === filter}
                onChoose={setFilter}
              />
            </>
          )}
          <View style={styles.count}>
            <Caption aria-live="polite" growth="large">
              {count}
            </Caption>
            <UndoBar edge={{ top: 0 }} />
          </View>
        </>
      }
      list={
        <View style={styles.list}>
          <CardList
            data={dates}
            startsOver={`${filter} ${search}`}
            keyExtractor={(date) => date}
            ListEmptyComponent={
              unknown ? null : (
                <Card washed>
                  <Row hue="accent" {...emptyState({ search, filter, range })} />
                </Card>
              )
            }
            renderItem={({ item, index }) => (
              <DayRow
                date={item}
                search={search}
                first={startsMonthAt(index)}
                last={startsMonthAt(index + 1)}
              />
            )}
          />
          {catchingUp && <TapShield after={dates.length} />}
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  // As tall as the snackbar, which lies over it.
  count: {
    minHeight: 48,
    marginTop: -SPACE.xs,
    marginBottom: -SPACE.sm,
    paddingHorizontal: SPACE.xs,
    justifyContent: 'center',
  },
  list: { flex: 1 },
});
