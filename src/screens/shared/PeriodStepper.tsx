import { StyleSheet, View } from 'react-native';
import { Text } from '../../components/basics/Text';
import { IconButton } from '../../components/controls/IconButton';
import { FIRST_DATE, LAST_DATE } from '../../constants/limits';
import { NAMED_PERIODS } from '../../core/periods';
import { formatRange } from '../../core/wording';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { SPACE } from '../../theme/scales';
import type { DateRange } from '../../types/model';

interface Props {
  range: DateRange;
  onStep(step: 1 | -1): void;
}

export const PERIOD_OPTIONS = NAMED_PERIODS.map((value) => ({ value, label: value.name }));

/** A period's dates, between the arrows that step it. */
export function PeriodStepper({ range, onStep }: Props) {
  const dates = formatRange(range);
  useAnnouncement(dates);
  return (
    <View style={styles.dates}>
      <IconButton
        icon="chevron-back"
        label="Previous period"
        disabled={range.start <= FIRST_DATE}
        onPress={() => onStep(-1)}
      />
      <Text aria-live="polite" variant="strong" growth="large" centered style={styles.words}>
        {dates}
      </Text>
      <IconButton
        icon="chevron-forward"
        label="Next period"
        disabled={range.end >= LAST_DATE}
        onPress={() => onStep(1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  dates: { flexDirection: 'row', alignItems: 'center', marginVertical: -SPACE.xs },
  words: { flex: 1 },
});
