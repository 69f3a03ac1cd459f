import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { Text } from '../../components/basics/Text';
import { Segmented } from '../../components/controls/Segmented';
import { Tappable } from '../../components/controls/Tappable';
import { Card } from '../../components/layout/Card';
import { FieldRow, LinkRow } from '../../components/layout/Row';
import { weekOrder } from '../../core/dates';
import { describeTarget } from '../../core/officeTarget';
import { toggleWorkday } from '../../core/settings';
import { weekdayName } from '../../core/wording';
import { useActions, useSetting } from '../../hooks/useAppStore';
import { RADIUS, SIZE, SPACE } from '../../theme/scales';
import { themedStyles } from '../../theme/useTheme';

const FIRST_DAYS = ([1, 0] as const).map((value) => ({
  value,
  label: weekdayName(value, 'short'),
  spokenLabel: weekdayName(value),
}));

export function WorkWeekCard() {
  const styles = useStyles();
  const navigation = useNavigation();
  const { updateSettings } = useActions();
  const workdays = useSetting('workdays');
  const firstDay = useSetting('firstDayOfWeek');
  const target = useSetting('officeTarget');

  return (
    <Card title="Work week">
      <View role="group" aria-label="Workdays" style={styles.week}>
        {weekOrder(firstDay).map((weekday) => {
          const works = workdays.includes(weekday);
          return (
            <Tappable
              key={weekday}
              role="checkbox"
              aria-checked={works}
              aria-label={weekdayName(weekday)}
              hitSlop={SPACE.xs}
              onPress={() => updateSettings({ workdays: toggleWorkday(workdays, weekday) })}
              style={styles.target}
            >
              <View style={[styles.day, works && styles.workday]}>
                <Text
                  variant="strong"
                  tone="muted"
                  growth="large"
                  style={works && styles.workdayText}
                >
                  {weekdayName(weekday).charAt(0)}
                </Text>
              </View>
            </Tappable>
          );
        })}
      </View>
      {workdays.length === 1 && (
        <Text variant="caption" tone="muted">
          A week needs at least one workday.
        </Text>
      )}
      <FieldRow icon="today" hue="sky" title="First day of week">
        <Segmented
          label="First day of week"
          options={FIRST_DAYS}
          value={firstDay}
          onChange={(firstDayOfWeek) => updateSettings({ firstDayOfWeek })}
          style={styles.firstDay}
        />
      </FieldRow>
      <LinkRow
        icon="flag"
        hue="WFO"
        title="Office target"
        caption={target ? describeTarget(target) : 'Off'}
        onPress={() => navigation.navigate('Target')}
      />
    </Card>
  );
}

const useStyles = themedStyles(({ colors, hues }) => ({
  week: { flexDirection: 'row', marginHorizontal: -2 },
  target: { flex: 1, minHeight: SIZE.touch, alignItems: 'center', justifyContent: 'center' },
  day: {
    width: '90%',
    maxWidth: SIZE.touch,
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.round,
    backgroundColor: colors.well,
  },
  workday: { backgroundColor: hues.accent.fill },
  workdayText: { color: hues.accent.onFill },
  firstDay: { width: 112 },
}));
