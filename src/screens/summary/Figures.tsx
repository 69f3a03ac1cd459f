import { useNavigation } from '@react-navigation/native';
import { memo, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Caption } from '../../components/basics/Caption';
import { BelowTheFold } from '../../components/layout/BelowTheFold';
import { Card } from '../../components/layout/Card';
import { LinkRow, Row } from '../../components/layout/Row';
import { STATUS_INFO, STATUSES } from '../../constants/statuses';
import { isWithin, monthOf } from '../../core/dates';
import { describeUnknown, type DaySource } from '../../core/day';
import { describeTableYears, lacksHolidays } from '../../core/holidays/holidays';
import { percent } from '../../core/numbers';
import { supportedPart } from '../../core/periods';
import { streak, unknownMonthIn, type Summary } from '../../core/summary';
import { targetCardFor } from '../../core/target/card';
import { formatPercent, plural } from '../../core/wording';
import { useAppState } from '../../hooks/useAppStore';
import { areSettingsUnreadable } from '../../storage/snapshot';
import { SPACE } from '../../theme/scales';
import type { DateRange } from '../../types/model';
import { AllowancesCard } from '../shared/AllowancesCard';
import { TargetCard } from '../shared/TargetCard';
import { BreakdownCard } from './BreakdownCard';
import { EmptyPeriod } from './EmptyPeriod';
import { Figure } from './Figure';
import { ShareCard } from './ShareCard';

interface Props {
  source: DaySource;
  range: DateRange;
  summary: Summary | undefined;
}

export const Figures = memo(function Figures({ source, range, summary }: Props) {
  const navigation = useNavigation();
  const canSetRules = !useAppState(areSettingsUnreadable);
  const run = useMemo(() => streak(source), [source]);
  const nudge =
    run.ifMarked && isWithin(source.today, range)
      ? `Mark today to make it ${run.ifMarked}`
      : undefined;
  const unknown = unknownMonthIn(source, range);
  const card = targetCardFor(source, range);
  const editTarget = () => navigation.navigate('Target');
  const target = card && <TargetCard card={card} testID="office-target" onPress={editTarget} />;

  if (summary?.total === 0) {
    return (
      <>
        {(range.end >= source.today || card?.mood === 'late') && target}
        <EmptyPeriod
          month={monthOf(isWithin(source.today, range) ? source.today : supportedPart(range).start)}
        />
        <AllowancesCard source={source} date={range.end} />
      </>
    );
  }

  return (
    <>
      {target}
      {summary && <ShareCard summary={summary} />}
      {unknown && (
        <Card>
          <Row
            icon="time"
            hue="neutral"
            title={describeUnknown(source, unknown)}
            caption="The figures show once every day of the period is read."
          />
        </Card>
      )}
      <View style={styles.grid}>
        {STATUSES.map((status) => (
          <Figure
            key={status}
            testID={`summary-${status}`}
            icon={STATUS_INFO[status].icon}
            hue={status}
            label={STATUS_INFO[status].label}
            spokenLabel={STATUS_INFO[status].words}
            value={summary?.counts[status]}
            unit={summary && `(${formatPercent(percent(summary.counts[status], summary.total))})`}
            onPress={() => navigation.navigate('Days', { filter: status, range })}
          />
        ))}
        <Figure
          testID="streak"
          icon="flame"
          hue="coral"
          label="Streak"
          value={run.length}
          unit={run.length === undefined ? undefined : plural(run.length, 'day')}
          caption={run.unknown ? describeUnknown(source, run.unknown) : nudge}
        />
        <Figure
          testID="unmarked"
          icon="help"
          hue="neutral"
          label="Unmarked"
          value={summary?.unmarked}
          unit={summary && plural(summary.unmarked, 'weekday')}
          onPress={() => navigation.navigate('Days', { filter: 'UNMARKED', range })}
        />
      </View>
      {lacksHolidays(source.settings, range) && <Caption centered>{describeTableYears()}</Caption>}
      {canSetRules && !card && !source.settings.officeTarget && (
        <Card dense>
          <LinkRow
            testID="office-target"
            icon="flag"
            hue="WFO"
            title="Set an office target"
            caption="See how many office days you still need"
            onPress={editTarget}
          />
        </Card>
      )}
      <BelowTheFold>
        {summary && <BreakdownCard source={source} range={range} />}
        <AllowancesCard source={source} date={range.end} />
      </BelowTheFold>
    </>
  );
});

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm },
});
