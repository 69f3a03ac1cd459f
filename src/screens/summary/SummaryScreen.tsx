import { useMemo, useState } from 'react';
import { rangeOfPeriod, type Period } from '../../core/periods';
import { useAppState, useSetting } from '../../hooks/useAppStore';
import { TabScreen } from '../shared/TabScreen';
import { Figures } from './Figures';
import { PeriodPicker } from './PeriodPicker';

export function SummaryScreen() {
  const [period, setPeriod] = useState<Period>({ unit: 'month', offset: 0 });
  const today = useAppState((state) => state.today);
  const firstDay = useSetting('firstDayOfWeek');
  const range = useMemo(() => rangeOfPeriod(period, today, firstDay), [period, today, firstDay]);
  return (
    <TabScreen title="Summary" icon="pie-chart">
      <PeriodPicker period={period} range={range} onChange={setPeriod} />
      <Figures range={range} />
    </TabScreen>
  );
}
