import { View } from 'react-native';
import { FieldRow } from '../../components/layout/Row';
import { useActions, useServices, useSetting } from '../../hooks/useAppStore';
import { RADIUS, SIZE, SPACE } from '../../theme/scales';
import { themedStyles } from '../../theme/useTheme';

export function ReminderTimeRow() {
  const styles = useStyles();
  const { DateTimeInput } = useServices();
  const { updateSettings } = useActions();
  const time = useSetting('reminderTime');
  return (
    <FieldRow icon="time" hue="accent" title="Time">
      <View style={styles.well}>
        <DateTimeInput
          mode="time"
          label="Reminder time"
          value={time}
          onChange={(reminderTime) => updateSettings({ reminderTime })}
        />
      </View>
    </FieldRow>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  well: {
    minHeight: SIZE.touch,
    justifyContent: 'center',
    paddingHorizontal: SPACE.md,
    borderRadius: RADIUS.button,
    backgroundColor: colors.well,
  },
}));
