import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { Caption } from '../../components/basics/Caption';
import { Text } from '../../components/basics/Text';
import { Segmented } from '../../components/controls/Segmented';
import { Tappable } from '../../components/controls/Tappable';
import { Card } from '../../components/layout/Card';
import { FieldRow, LinkRow } from '../../components/layout/Row';
import { STATUS_INFO, STATUSES } from '../../constants/statuses';
import { weekOrder } from '../../core/dates';
import { changeFirstDay } from '../../core/ruleChanges';
import { toggleWorkday } from '../../core/settings';
import { describeTarget } from '../../core/target/editing';
import { dotted, weekdayName } from '../../core/wording';
import { useActions } from '../../hooks/useAppStore';
import { useTabDaySource } from '../../hooks/useDaySource';
import { RADIUS, SIZE, SPACE } from '../../theme/scales';
import { themedStyles } from '../../theme/useTheme';
import { EarlierValues } from '../shared/EarlierValues';
import { HolidaysRow } from '../shared/HolidaysRow';
import { useDatedRule } from '../shared/useDatedRule';

const FIRST_DAYS = ([1, 0] as const).map((value) => ({
  value,
  label: weekdayName(value, 'short'),
  spokenLabel: weekdayName(value),
}));

export function WorkWeekCard() {
  const styles = useStyles();
  const navigation = useNavigation();
  const { updateSettings } = useActions();
  const source = useTabDaySource();
  const { settings } = source;
  const { workdays, firstDayOfWeek: firstDay, officeTarget: target, usualWeek } = settings;
  const { change, appliesFrom } = useDatedRule('workdays', source);
  const nameWeekdays = (weekdays: readonly number[]) =>
    weekOrder(firstDay)
      .flatMap((day) => (weekdays.includes(day) ? weekdayName(day, 'short') : []))
      .join(', ');
  const usual = STATUSES.map((status) => {
    const names = nameWeekdays(workdays.filter((weekday) => usualWeek?.[weekday] === status));
    return names && `${STATUS_INFO[status].label} ${names}`;
  });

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
              onPress={() => change(toggleWorkday(workdays, weekday))}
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
      {workdays.length === 1 && <Caption>A week needs at least one workday.</Caption>}
      {appliesFrom}
      <EarlierValues rule="workdays" describe={nameWeekdays} />
      <FieldRow icon="today" hue="sky" title="First day of week">
        <Segmented
          label="First day of week"
          options={FIRST_DAYS}
          value={firstDay}
          onChange={(day) => updateSettings(changeFirstDay(settings, day))}
          style={styles.firstDay}
        />
      </FieldRow>
      <LinkRow
        icon="repeat"
        hue="WFH"
        title="Usual week"
        caption={dotted(...usual) || 'Off'}
        onPress={() => navigation.navigate('UsualWeek')}
      />
      <HolidaysRow />
      <LinkRow
        icon="flag"
        hue="WFO"
        title="Office target"
        caption={target ? describeTarget(target) : 'Off'}
        onPress={() => navigation.navigate('Target')}
      />
      <LinkRow
        icon="hourglass"
        hue="amber"
        title="Allowances"
        caption={settings.allowances?.map(({ name }) => name).join(', ') || 'Off'}
        onPress={() => navigation.navigate('Allowances')}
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
