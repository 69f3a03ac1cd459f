import { View } from 'react-native';
import { Caption } from '../../components/basics/Caption';
import { Text } from '../../components/basics/Text';
import { StatusKey } from '../../components/charts/StatusKey';
import { Card } from '../../components/layout/Card';
import { STATUSES } from '../../constants/statuses';
import { breakDown } from '../../core/breakdown';
import { dayNumberOf, monthOf } from '../../core/dates';
import type { DaySource } from '../../core/day';
import { counted, formatRange, monthName, spokenCounts } from '../../core/wording';
import { useLayout } from '../../hooks/useLayout';
import { FONT, SPACE } from '../../theme/scales';
import { themedStyles, useTheme } from '../../theme/useTheme';
import type { DateRange } from '../../types/model';

const PLOT_HEIGHT = 110;
const MONTH_LABEL_WIDTH = 30;

export function BreakdownCard({ source, range }: { source: DaySource; range: DateRange }) {
  const styles = useStyles();
  const { hues } = useTheme();
  const { byMonth, bars } = breakDown(source, range);
  const dayHeight =
    PLOT_HEIGHT / Math.max(...bars.map(({ total, need = 0 }) => Math.max(total, need)));
  const roomy = (useLayout().width - 2 * SPACE.lg) / bars.length >= MONTH_LABEL_WIDTH;

  function monthLabel(start: string, index: number) {
    const name = monthName(start, 'short');
    if (roomy || byMonth) return roomy ? name : name.charAt(0);
    // Among narrow weeks a month is named once, and only if the next bar leaves it room.
    const isSameMonth = (other: number) =>
      monthOf(bars[other]?.range.start ?? '') === monthOf(start);
    return !isSameMonth(index - 1) && (index > 0 || isSameMonth(1)) ? name : ' ';
  }

  return (
    <Card title={byMonth ? 'Month by month' : 'Week by week'}>
      <Caption style={styles.subtitle}>
        {bars.some(({ need }) => need)
          ? 'Office days, with a line at each week’s need'
          : 'Office days'}
      </Caption>
      <View style={styles.chart}>
        {bars.map(({ range: part, counts, office, officeDays, need, total }, index) => (
          <View
            key={index}
            accessible
            role="img"
            aria-label={`${formatRange(part)}: ${spokenCounts(counts)}${need ? `; needs ${counted(need, 'office day')}` : ''}`}
            style={styles.column}
          >
            <Text variant="label" growth="boxed">
              {officeDays}
            </Text>
            <View style={[styles.plot, { height: Math.max(total, need ?? 0) * dayHeight }]}>
              <View style={styles.bar}>
                {[...new Set([...office, ...STATUSES])]
                  .filter((status) => counts[status] > 0)
                  .map((status) => (
                    <View
                      key={status}
                      style={[
                        { height: counts[status] * dayHeight, backgroundColor: hues[status].fill },
                        !office.includes(status) && styles.faded,
                      ]}
                    />
                  ))}
              </View>
              {need ? (
                <View testID="need-line" style={[styles.need, { bottom: need * dayHeight - 1 }]} />
              ) : null}
            </View>
            <Text variant="tab" tone="muted" growth="boxed" centered style={styles.label}>
              {(byMonth ? '' : `${dayNumberOf(part.start)}\n`) + monthLabel(part.start, index)}
            </Text>
          </View>
        ))}
      </View>
      <View aria-hidden style={styles.legend}>
        {STATUSES.map((status) => (
          <StatusKey key={status} status={status} />
        ))}
      </View>
    </Card>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  chart: { flexDirection: 'row', alignItems: 'flex-end' },
  column: { flex: 1, alignItems: 'center', gap: SPACE.xs },
  subtitle: { marginTop: -SPACE.md },
  plot: { alignSelf: 'stretch', alignItems: 'center', justifyContent: 'flex-end', minHeight: 3 },
  faded: { opacity: 0.4 },
  need: {
    position: 'absolute',
    width: '90%',
    maxWidth: 56,
    height: 2,
    backgroundColor: colors.text,
  },
  bar: {
    width: '68%',
    maxWidth: 44,
    minHeight: 3,
    flexDirection: 'column-reverse',
    overflow: 'hidden',
    borderRadius: 6,
    backgroundColor: colors.well,
  },
  label: { width: MONTH_LABEL_WIDTH, fontFamily: FONT.regular },
  legend: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', columnGap: SPACE.lg },
}));
