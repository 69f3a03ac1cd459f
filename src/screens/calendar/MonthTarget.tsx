import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { Caption } from '../../components/basics/Caption';
import { describeTableYears, lacksHolidays } from '../../core/holidays/holidays';
import { monthsFrom } from '../../core/periods';
import { targetCardFor } from '../../core/target/card';
import { useDaySource } from '../../hooks/useDaySource';
import type { MonthKey } from '../../types/model';
import { TargetCard } from '../shared/TargetCard';

/** The target's card for the month on show. Nothing, where no target was set. */
export const MonthTarget = memo(function MonthTarget({
  month,
  oneLine,
}: {
  month: MonthKey;
  oneLine: boolean;
}) {
  const navigation = useNavigation();
  const source = useDaySource();
  const range = monthsFrom(month);
  const card = targetCardFor(source, range);
  return (
    <>
      {card && (
        <TargetCard
          card={card}
          testID="month-target"
          oneLine={oneLine}
          onPress={() => navigation.navigate('Target')}
        />
      )}
      {lacksHolidays(source.settings, range) && <Caption centered>{describeTableYears()}</Caption>}
    </>
  );
});
