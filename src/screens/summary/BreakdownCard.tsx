import { View } from 'react-native';
import { Text } from '../../components/basics/Text';
import { StatusKey } from '../../components/charts/StatusKey';
import { Card } from '../../components/layout/Card';
import { STATUSES } from '../../constants/statuses';
import { dayNumberOf, monthOf } from '../../core/dates';
import { breakDown } from '../../core/summary';
import { formatRange, monthName, spokenCounts } from '../../core/wording';
import { useSetting } from '../../hooks/useAppStore';
import { useLayout } from '../../hooks/useLayout';
import { FONT, SPACE } from '../../theme/scales';
import { themedStyles, useTheme } from '../../theme/useTheme';
import type { DateRange, Log } from '../../types/model';

const PLOT_HEIGHT = 110;
const MONTH_LABEL_WIDTH = 30;

export function BreakdownCard({ log, range }: { log: Log; range: DateRange }) {
  const styles = useStyles();
  const { hues } = useTheme();
  const { byMonth, bars } = breakDown(log, range, useSetting('firstDayOfWeek'));
  const dayHeight = PLOT_HEIGHT / Math.max(...bars.map(({ total }) => total));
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
      <View style={styles.chart}>
        {bars.map(({ range: part, counts, total }, index) => (
          <View
            key={index}
            accessible
            role="img"
            aria-label={`${formatRange(part)}: ${spokenCounts(counts)}`}
            style={styles.column}
          >
            <Text variant="tab" tone="muted" growth="boxed">
              {total}
            </Text>
            <View style={styles.bar}>
              {STATUSES.filter((status) => counts[status] > 0).map((status) => (
                <View
                  key={status}
                  style={{ height: counts[status] * dayHeight, backgroundColor: hues[status].fill }}
                />
              ))}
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
