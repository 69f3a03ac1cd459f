import { useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { PillButton } from '../../components/controls/PillButton';
import { rangeOfPeriod, type Period } from '../../core/periods';
import { summarize } from '../../core/summary';
import { useTabDaySource } from '../../hooks/useDaySource';
import { TabScreen } from '../shared/TabScreen';
import { Figures } from './Figures';
import { PeriodPicker } from './PeriodPicker';

export function SummaryScreen() {
  const [period, setPeriod] = useState<Period>({ unit: 'month', offset: 0 });
  const navigation = useNavigation();
  const source = useTabDaySource();
  const {
    today,
    settings: { firstDayOfWeek: firstDay },
  } = source;
  const range = useMemo(() => rangeOfPeriod(period, today, firstDay), [period, today, firstDay]);
  const summary = useMemo(() => summarize(source, range), [source, range]);
  return (
    <TabScreen
      title="Summary"
      icon="pie-chart"
      layoutKey={period.unit === 'custom' ? JSON.stringify(source.settings.customRange) : undefined}
      actions={
        summary?.total !== 0 && (
          <PillButton
            testID="open-report"
            label="Report"
            icon="share-outline"
            onPress={() => navigation.navigate('Report', { range })}
          />
        )
      }
    >
      <PeriodPicker period={period} range={range} onChange={setPeriod} />
      <Figures source={source} range={range} summary={summary} />
    </TabScreen>
  );
}
