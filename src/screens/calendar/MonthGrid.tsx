import { createContext, memo, useContext, type ReactNode } from 'react';
// The package root would also bundle its agenda, timeline and list.
import Calendar, { type CalendarProps } from 'react-native-calendars/src/calendar';
import { monthDays } from '../../core/day';
import { useAppState, useSetting } from '../../hooks/useAppStore';
import { useTheme } from '../../theme/useTheme';
import type { MonthKey } from '../../types/model';
import { DayCell, type CellSetting } from './DayCell';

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

/** The library passes its cells no props of ours, so the month hands them a way to draw themselves. */
const DrawCell = createContext<(dayNumber: number) => ReactNode>(() => null);

const Cell: CalendarProps['dayComponent'] = ({ date }) => useContext(DrawCell)(date?.day ?? 0);

interface Props extends CellSetting {
  month: MonthKey;
  height: number;
}

export const MonthGrid = memo(function MonthGrid({ month, height, ...setting }: Props) {
  const theme = useTheme();
  const days = useAppState((state) => monthDays(state, month));
  const preview = useAppState(({ fillPreview }) =>
    fillPreview?.dates[0]?.startsWith(month) ? fillPreview : null,
  );
  const firstDay = useSetting('firstDayOfWeek');

  function drawCell(dayNumber: number) {
    const day = days[dayNumber - 1];
    return (
      day && (
        <DayCell
          day={day}
          previewed={preview?.dates.includes(day.date) ? preview.mode : undefined}
          theme={theme}
          {...setting}
        />
      )
    );
  }

  return (
    <DrawCell value={drawCell}>
      <Weeks month={month} height={height} firstDay={firstDay} />
    </DrawCell>
  );
});

const Weeks = memo(function Weeks({
  month,
  height,
  firstDay,
}: Pick<Props, 'month' | 'height'> & { firstDay: number }) {
  return (
    <Calendar
      testID={`month-${month}`}
      current={`${month}-01`}
      firstDay={firstDay}
      hideExtraDays
      customHeader={NoHeader}
      dayComponent={Cell}
      theme={LAYOUT}
      style={{ height }}
    />
  );
});
