import type { ViewProps } from 'react-native';
import { Caption } from '../../components/basics/Caption';
import { StatusKey } from '../../components/charts/StatusKey';
import { Spread } from '../../components/layout/Spread';
import { STATUSES } from '../../constants/statuses';
import { daysIn, describeUnknown } from '../../core/day';
import { countStatuses } from '../../core/entries';
import { entriesOf, unknownMonthIn } from '../../core/summary';
import { spokenCounts } from '../../core/wording';
import { useDaySource } from '../../hooks/useDaySource';
import type { DateRange } from '../../types/model';

interface Props extends ViewProps {
  /** What screen readers call the range. */
  name: string;
  range: DateRange;
}

/** A legend with each status's count in the range. */
export function StatusTotals({ name, range, ...rest }: Props) {
  const source = useDaySource();
  const month = unknownMonthIn(source, range);
  const unknown = month && describeUnknown(source, month);
  const counts = countStatuses(entriesOf(daysIn(source, range)));
  return (
    <Spread
      accessible
      role="group"
      aria-label={unknown ?? `${name}: ${spokenCounts(counts)}`}
      {...rest}
    >
      {unknown ? (
        <Caption growth="boxed">{unknown}</Caption>
      ) : (
        STATUSES.map((status) => <StatusKey key={status} status={status} count={counts[status]} />)
      )}
    </Spread>
  );
}
