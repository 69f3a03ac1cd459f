import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Caption } from '../../components/basics/Caption';
import { IconButton } from '../../components/controls/IconButton';
import { Card } from '../../components/layout/Card';
import { FIRST_YEAR, LAST_YEAR } from '../../constants/limits';
import { monthsOf } from '../../core/dates';
import { monthsFrom } from '../../core/periods';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useLayout } from '../../hooks/useLayout';
import { SPACE } from '../../theme/scales';
import type { StackRoutes } from '../../types/routes';
import { ModalScreen } from '../shared/ModalScreen';
import { StatusTotals } from '../shared/StatusTotals';
import { MiniMonth } from './MiniMonth';

export function YearScreen({ route, navigation }: NativeStackScreenProps<StackRoutes, 'Year'>) {
  const [year, setYear] = useState(route.params.year);
  const width = Math.floor((useLayout().width - 2 * SPACE.sm) / 3);
  const range = monthsFrom(`${year}-01`, 12);
  useAnnouncement(`${year}`);
  return (
    <ModalScreen
      title={`${year}`}
      actions={
        <>
          <IconButton
            icon="chevron-back"
            label="Previous year"
            disabled={year <= FIRST_YEAR}
            onPress={() => setYear(year - 1)}
          />
          <IconButton
            icon="chevron-forward"
            label="Next year"
            disabled={year >= LAST_YEAR}
            onPress={() => setYear(year + 1)}
          />
        </>
      }
    >
      <View style={styles.months}>
        {monthsOf(range).map((month, index) => (
          <MiniMonth
            key={index}
            month={month}
            width={width}
            onPress={() => navigation.popTo('Tabs', { screen: 'Calendar', params: { month } })}
          />
        ))}
      </View>
      <Card dense washed>
        <Caption growth="large">{`All of ${year}`}</Caption>
        <StatusTotals testID="year-totals" name={`${year}`} range={range} />
      </Card>
    </ModalScreen>
  );
}

const styles = StyleSheet.create({
  months: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    rowGap: SPACE.sm,
  },
});
