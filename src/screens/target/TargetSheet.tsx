import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { View } from 'react-native';
import { Text } from '../../components/basics/Text';
import { Button } from '../../components/controls/Button';
import { IconButton } from '../../components/controls/IconButton';
import { Segmented } from '../../components/controls/Segmented';
import { Sheet } from '../../components/layout/Sheet';
import { describeTarget } from '../../core/officeTarget';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useActions, useSetting } from '../../hooks/useAppStore';
import { RADIUS, SPACE } from '../../theme/scales';
import { themedStyles } from '../../theme/useTheme';
import type { OfficeTarget } from '../../types/model';

const UNITS = [
  { value: 'daysPerWeek', label: 'Days a week' },
  { value: 'percent', label: 'Percentage' },
] as const;

export function TargetSheet() {
  const styles = useStyles();
  const navigation = useNavigation();
  const { updateSettings } = useActions();
  const saved = useSetting('officeTarget');
  const weekLength = useSetting('workdays').length;
  const [unit, setUnit] = useState(saved?.unit ?? 'daysPerWeek');
  const [values, setValues] = useState({
    daysPerWeek: 3,
    percent: 60,
    ...(saved && { [saved.unit]: saved.value }),
  });

  const { step, most } =
    unit === 'percent' ? { step: 5, most: 100 } : { step: 1, most: weekLength };
  const value = Math.min(values[unit], most);
  const words = describeTarget({ unit, value });
  useAnnouncement(words);

  function save(officeTarget: OfficeTarget | undefined) {
    void updateSettings({ officeTarget });
    navigation.goBack();
  }

  return (
    <Sheet
      title="Office target"
      onClose={navigation.goBack}
      footer={
        <>
          <Button label="Save" onPress={() => save({ unit, value })} />
          {saved && (
            <Button
              label="Turn off target"
              look="plain"
              hue="danger"
              onPress={() => save(undefined)}
            />
          )}
        </>
      }
    >
      <Segmented label="Count the target as" options={UNITS} value={unit} onChange={setUnit} />
      <View style={styles.stepper}>
        <IconButton
          icon="remove"
          label="Lower the target"
          disabled={value <= step}
          onPress={() => setValues({ ...values, [unit]: value - step })}
        />
        <Text aria-live="polite" variant="heading" centered style={styles.value}>
          {words}
        </Text>
        <IconButton
          icon="add"
          label="Raise the target"
          disabled={value >= most}
          onPress={() => setValues({ ...values, [unit]: value + step })}
        />
      </View>
      <Text variant="caption" tone="muted">
        You need this share of a period’s workdays in the office, rounded up, after taking out days
        marked Leave or Other.
      </Text>
    </Sheet>
  );
}

const useStyles = themedStyles(({ hues }) => ({
  stepper: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: SPACE.sm,
    paddingVertical: SPACE.lg,
    borderRadius: RADIUS.button,
    backgroundColor: hues.accent.tint,
  },
  value: { flex: 1 },
}));
