import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { Platform, StyleSheet } from 'react-native';
import { Text } from '../components/basics/Text';
import { Tappable } from '../components/controls/Tappable';
import { FIRST_DATE, LAST_DATE } from '../constants/limits';
import { toDateKey, toMoment, toTimeKey } from '../core/dates';
import { formatDate, formatTime } from '../core/wording';
import { useServices } from '../hooks/useAppStore';
import { SIZE } from '../theme/scales';
import { useTheme } from '../theme/useTheme';
import type { DateTimeInputProps } from '../types/services';

/** A time is shown on a day without a clock change, where every minute exists. */
const PLAIN_DAY = '2025-01-15';

/** The system's picker: a compact control on iOS, a dialog behind a button on Android. */
export function DateTimeInput({ mode, label, value, onChange }: DateTimeInputProps) {
  const { dark, colors } = useTheme();
  const is24Hour = useServices().device.uses24Hours();
  const isDate = mode === 'date';
  const picker = {
    mode,
    value: isDate ? toMoment(value) : toMoment(PLAIN_DAY, value),
    onValueChange: (_: unknown, picked: Date) =>
      onChange(isDate ? toDateKey(picked) : toTimeKey(picked)),
    ...(isDate && { minimumDate: toMoment(FIRST_DATE), maximumDate: toMoment(LAST_DATE) }),
  };

  if (Platform.OS === 'ios') {
    return (
      <DateTimePicker
        {...picker}
        display="compact"
        accessibilityLabel={label}
        accentColor={colors.accent}
        themeVariant={dark ? 'dark' : 'light'}
      />
    );
  }

  const text = isDate ? formatDate(value, 'short') : formatTime(value, is24Hour);
  return (
    <Tappable
      aria-label={label}
      aria-valuetext={text}
      onPress={() =>
        DateTimePickerAndroid.open({
          ...picker,
          is24Hour,
          positiveButton: { textColor: colors.accent },
          negativeButton: { textColor: colors.accent },
        })
      }
      style={styles.button}
    >
      <Text variant="cardTitle" growth="large">
        {text}
      </Text>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignSelf: 'stretch',
    minWidth: SIZE.touch,
    minHeight: SIZE.touch,
    justifyContent: 'center',
  },
});
