import { useNavigation } from '@react-navigation/native';
import { memo, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../components/basics/Text';
import { Card } from '../../components/layout/Card';
import { LinkRow } from '../../components/layout/Row';
import { STATUS_INFO, STATUSES } from '../../constants/statuses';
import { percent } from '../../core/numbers';
import { streak, summarize } from '../../core/summary';
import { formatPercent, plural } from '../../core/wording';
import { useAppState, useSetting } from '../../hooks/useAppStore';
import { useTabLog } from '../../hooks/useTabLog';
import { SPACE } from '../../theme/scales';
import type { DateRange } from '../../types/model';
import { TargetCard } from '../shared/TargetCard';
import { BreakdownCard } from './BreakdownCard';
import { EmptyPeriod } from './EmptyPeriod';
import { Figure } from './Figure';
import { ShareCard } from './ShareCard';

export const Figures = memo(function Figures({ range }: { range: DateRange }) {
  const navigation = useNavigation();
  const log = useTabLog();
  const today = useAppState((state) => state.today);
  const loading = useAppState((state) => state.history === 'loading');
  const workdays = useSetting('workdays');
  const hasTarget = useSetting('officeTarget') !== undefined;
  const run = useMemo(() => streak(log, today, workdays), [log, today, workdays]);

  if (loading) {
    return (
      <Text tone="muted" centered>
        Reading your days…
      </Text>
    );
  }

  const summary = summarize(log, range, today, workdays);
  const { counts, total, unmarked } = summary;
  if (total === 0) {
    return (
      <>
        <EmptyPeriod />
        {range.end >= today && <TargetCard {...range} testID="office-target" />}
      </>
    );
  }

  return (
    <>
      <ShareCard summary={summary} />
      <View style={styles.grid}>
        {STATUSES.map((status) => (
          <Figure
            key={status}
            testID={`summary-${status}`}
            icon={STATUS_INFO[status].icon}
            hue={status}
            label={STATUS_INFO[status].label}
            spokenLabel={STATUS_INFO[status].words}
            value={counts[status]}
            unit={`(${formatPercent(percent(counts[status], total))})`}
          />
        ))}
        <Figure
          testID="streak"
          icon="flame"
          hue="coral"
          label="Streak"
          value={run.length}
          unit={plural(run.length, 'day')}
          caption={run.ifMarked ? `Mark today to make it ${run.ifMarked}` : undefined}
        />
        <Figure
          testID="unmarked"
          icon="help"
          hue="neutral"
          label="Unmarked"
          value={unmarked}
          unit={plural(unmarked, 'weekday')}
        />
      </View>
      {hasTarget ? (
        <TargetCard {...range} testID="office-target" />
      ) : (
        <Card dense>
          <LinkRow
            testID="office-target"
            icon="flag"
            hue="WFO"
            title="Set an office target"
            caption="See how many office days you still need"
            onPress={() => navigation.navigate('Target')}
          />
        </Card>
      )}
      <BreakdownCard log={log} range={range} />
    </>
  );
});

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm },
});
