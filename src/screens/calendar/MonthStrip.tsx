import { memo } from 'react';
import { monthsFrom } from '../../core/periods';
import { formatMonth } from '../../core/wording';
import { SPACE } from '../../theme/scales';
import { themedStyles } from '../../theme/useTheme';
import type { MonthKey } from '../../types/model';
import { StatusTotals } from '../shared/StatusTotals';

export const MonthStrip = memo(function MonthStrip({ month }: { month: MonthKey }) {
  return (
    <StatusTotals
      testID="month-strip"
      name={formatMonth(month)}
      range={monthsFrom(month)}
      style={useStyles().strip}
    />
  );
});

const useStyles = themedStyles(({ colors }) => ({
  strip: {
    columnGap: 0,
    minHeight: 37,
    marginTop: SPACE.xs,
    paddingVertical: SPACE.sm,
    paddingHorizontal: SPACE.sm,
    borderTopWidth: 1,
    borderTopColor: colors.well,
  },
}));
