import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { Caption } from '../../components/basics/Caption';
import { Segmented } from '../../components/controls/Segmented';
import { Stepper } from '../../components/controls/Stepper';
import { Card } from '../../components/layout/Card';
import { MOST_TARGET_DAYS, ROLLING_WEEKS } from '../../constants/limits';
import { convertTarget, describeAmount, explainTarget } from '../../core/target/editing';
import { plural } from '../../core/wording';
import { useSetting } from '../../hooks/useAppStore';
import { useLayout } from '../../hooks/useLayout';
import type { OfficeTarget } from '../../types/model';

interface Props extends PropsWithChildren {
  target: OfficeTarget;
  onChange(target: OfficeTarget): void;
}

const UNITS = [
  { value: 'days', label: 'Days' },
  { value: 'percent', label: 'Percentage' },
] as const;

const WINDOWS = [
  { value: 'week', label: 'Week' },
  { value: 'month', label: 'Month' },
  { value: 'quarter', label: 'Quarter' },
  { value: 'rolling', label: 'Rolling' },
] as const;

const PERCENT_STEPS = { least: 5, most: 100, step: 5 };

/** How much the target asks and over what, with the rule in a sentence. */
export function AmountCard({ target, onChange, children }: Props) {
  const weekLength = useSetting('workdays').length;
  const { narrow } = useLayout();
  const { weeks, best } = target;
  return (
    <Card washed>
      <Segmented
        label="Count the target as"
        options={UNITS}
        value={target.unit}
        onChange={(unit) => onChange(convertTarget(target, { unit }, weekLength))}
      />
      <Stepper
        large
        name="the target"
        value={target.amount}
        text={describeAmount(target)}
        {...(target.unit === 'percent'
          ? PERCENT_STEPS
          : { least: 1, most: MOST_TARGET_DAYS[target.window] })}
        onChange={(amount) => onChange({ ...target, amount })}
      />
      <Segmented
        label="Window"
        options={WINDOWS}
        columns={narrow ? 2 : 4}
        value={target.window}
        onChange={(window) => onChange(convertTarget(target, { window }, weekLength))}
      />
      {weeks !== undefined && best !== undefined && (
        <View>
          <Stepper
            name="the number of weeks"
            value={weeks}
            text={`The last ${weeks} weeks`}
            {...ROLLING_WEEKS}
            onChange={(next) =>
              onChange({ ...target, weeks: next, best: best === weeks ? next : best })
            }
          />
          <Stepper
            name="the weeks that count"
            value={best}
            text={
              best === weeks
                ? 'All of them count'
                : `The best ${best} ${plural(best, 'counts', 'count')}`
            }
            least={1}
            most={weeks}
            onChange={(next) => onChange({ ...target, best: next })}
          />
        </View>
      )}
      <Caption>{explainTarget(target, weekLength)}</Caption>
      {children}
    </Card>
  );
}
