import { memo } from 'react';
import { View } from 'react-native';
import { Caption } from '../../components/basics/Caption';
import { StatusKey } from '../../components/charts/StatusKey';
import { STATUSES } from '../../constants/statuses';
import { describeUnknown, isMonthKnown } from '../../core/day';
import { countStatuses } from '../../core/entries';
import { formatMonth, spokenCounts } from '../../core/wording';
import { useAppState, useLaggingState } from '../../hooks/useAppStore';
import { SPACE } from '../../theme/scales';
import { themedStyles } from '../../theme/useTheme';
import type { MonthKey } from '../../types/model';

export const MonthStrip = memo(function MonthStrip({ month }: { month: MonthKey }) {
  const styles = useStyles();
  const log = useLaggingState((state) => state.log);
  const counts = countStatuses(Object.values(log[month] ?? {}));
  const unknown = useAppState((state) =>
    isMonthKnown(state, month) ? undefined : describeUnknown(state, month),
  );
  return (
    <View
      testID="month-strip"
      accessible
      role="group"
      aria-label={unknown ?? `${formatMonth(month)}: ${spokenCounts(counts)}`}
      style={styles.strip}
    >
      {unknown ? (
        <Caption growth="boxed">{unknown}</Caption>
      ) : (
        STATUSES.map((status) => <StatusKey key={status} status={status} count={counts[status]} />)
      )}
    </View>
  );
});

const useStyles = themedStyles(({ colors }) => ({
  strip: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    minHeight: 37,
    marginTop: SPACE.xs,
    paddingVertical: SPACE.sm,
    paddingHorizontal: SPACE.sm,
    borderTopWidth: 1,
    borderTopColor: colors.well,
  },
}));
