import { useNavigation } from '@react-navigation/native';
import { Caption } from '../../components/basics/Caption';
import { Text } from '../../components/basics/Text';
import { Button } from '../../components/controls/Button';
import { StatusDots } from '../../components/controls/StatusDots';
import { Spread } from '../../components/layout/Spread';
import { weekOrder } from '../../core/dates';
import { weekdayName } from '../../core/wording';
import { useActions, useSetting } from '../../hooks/useAppStore';
import type { Status } from '../../types/model';
import { SheetScreen } from '../shared/SheetScreen';

export function UsualWeekSheet() {
  const navigation = useNavigation();
  const { updateSettings } = useActions();
  const week = useSetting('usualWeek') ?? {};
  const workdays = useSetting('workdays');
  const firstDay = useSetting('firstDayOfWeek');

  function toggle(weekday: number, status: Status) {
    const { [weekday]: current, ...others } = week;
    const usualWeek = current === status ? others : { ...others, [weekday]: status };
    void updateSettings({ usualWeek: Object.keys(usualWeek).length > 0 ? usualWeek : undefined });
  }

  return (
    <SheetScreen
      title="Usual week"

      footer={<Button label="Done" onPress={navigation.goBack} />}
    >
      <Caption>
        Nothing is marked for you. Usual days show faintly, count as planned for your target, and
        let you catch up with one tap.
      </Caption>
      {weekOrder(firstDay)
        .filter((weekday) => workdays.includes(weekday))
        .map((weekday) => (
          <Spread key={weekday}>
            <Text variant="strong">{weekdayName(weekday)}</Text>
            <StatusDots
              name={`usual-${weekday}`}
              labelOf={(words) => `${weekdayName(weekday)}: ${words}`}
              isChosen={(status) => week[weekday] === status}
              onPress={(status) => toggle(weekday, status)}
            />
          </Spread>
        ))}
    </SheetScreen>
  );
}
