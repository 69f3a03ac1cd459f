import { memo } from 'react';
// The package root would also bundle its agenda, timeline and list.
import Calendar, { type CalendarProps } from 'react-native-calendars/src/calendar';
import { useSetting } from '../../hooks/useAppStore';
import type { MonthKey } from '../../types/model';
import { DayCell } from './DayCell';

// The library reads its theme once, so this holds layout only; the cells carry every colour.
const LAYOUT = {
  'stylesheet.calendar.main': {
    container: {},
    monthView: { flex: 1 },
    week: { flex: 1, flexDirection: 'row' },
    dayContainer: { flex: 1 },
  },
} as CalendarProps['theme'];

const NoHeader = () => null;

const Day: CalendarProps['dayComponent'] = ({ date }) =>
  date ? <DayCell date={date.dateString} /> : null;

export const MonthGrid = memo(function MonthGrid({
  month,
  height,
}: {
  month: MonthKey;
  height: number;
}) {
  const firstDay = useSetting('firstDayOfWeek');
  return (
    <Calendar
      testID={`month-${month}`}
      current={`${month}-01`}
      firstDay={firstDay}
      hideExtraDays
      customHeader={NoHeader}
      dayComponent={Day}
      theme={LAYOUT}
      style={{ height }}
    />
  );
});
