import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../components/basics/Icon';
import { Text } from '../../components/basics/Text';
import { IconButton } from '../../components/controls/IconButton';
import { PillButton } from '../../components/controls/PillButton';
import { Tappable } from '../../components/controls/Tappable';
import { LAST_MONTH_INDEX, monthIndex, shiftMonth, yearOf } from '../../core/dates';
import { formatMonth } from '../../core/wording';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useLayout } from '../../hooks/useLayout';
import { SIZE, SPACE } from '../../theme/scales';
import { useTheme } from '../../theme/useTheme';
import type { MonthKey } from '../../types/model';

interface Props {
  month: MonthKey;
  onChange(change: (month: MonthKey) => MonthKey): void;
  onToday(): void;
}

/** The card widths from which "September 2027" fits beside the buttons, in small and in large type. */
const FITS = { small: 326, large: 356 };

export function MonthHeader({ month, onChange, onToday }: Props) {
  const navigation = useNavigation();
  const { colors } = useTheme();
  const { width } = useLayout();
  const name = formatMonth(month);
  const showPrevious = useCallback(() => onChange((shown) => shiftMonth(shown, -1)), [onChange]);
  const showNext = useCallback(() => onChange((shown) => shiftMonth(shown, 1)), [onChange]);
  useAnnouncement(name);
  return (
    <View style={styles.row}>
      <Tappable
        aria-label={name}
        accessibilityHint="Opens the year"
        onPress={() => navigation.navigate('Year', { year: yearOf(month) })}
        style={styles.name}
      >
        <Text
          aria-live="polite"
          variant={width < FITS.large ? 'cardTitle' : 'heading'}
          growth="boxed"
          style={styles.words}
        >
          {width < FITS.small ? formatMonth(month, 'short') : name}
        </Text>
        <Icon name="chevron-down" size={15} color={colors.muted} />
      </Tappable>
      <PillButton label="Today" onPress={onToday} />
      <IconButton
        icon="chevron-back"
        label="Previous month"
        disabled={monthIndex(month) <= 0}
        onPress={showPrevious}
      />
      <IconButton
        icon="chevron-forward"
        label="Next month"
        disabled={monthIndex(month) >= LAST_MONTH_INDEX}
        onPress={showNext}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  name: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.xs,
    minHeight: SIZE.touch,
    paddingLeft: SPACE.sm,
  },
  words: { flexShrink: 1 },
});
