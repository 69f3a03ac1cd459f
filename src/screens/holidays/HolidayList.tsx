import { useNavigation } from '@react-navigation/native';
import { Fragment, useState } from 'react';
import { Caption } from '../../components/basics/Caption';
import { Text } from '../../components/basics/Text';
import { Button } from '../../components/controls/Button';
import { IconButton } from '../../components/controls/IconButton';
import { Segmented } from '../../components/controls/Segmented';
import { TapShield } from '../../components/gestures/TapShield';
import { Card } from '../../components/layout/Card';
import { Row, SwitchRow } from '../../components/layout/Row';
import { Spread } from '../../components/layout/Spread';
import { FIRST_YEAR, LAST_YEAR } from '../../constants/limits';
import { isWithin, monthsOf, yearOf } from '../../core/dates';
import {
  describeTableYears,
  holidaysOfMonth,
  lacksHolidays,
  switchHoliday,
  type HolidayOff,
  type ListedHoliday,
} from '../../core/holidays/holidays';
import { monthsFrom } from '../../core/periods';
import { formatWeekdayAndDay } from '../../core/wording';
import { useActions, useAppState } from '../../hooks/useAppStore';

const REACHES = [
  { value: 'date', label: 'This date' },
  { value: 'everyYear', label: 'Every year' },
] as const;

/** A year's holidays. Each can be switched off, and the user's own added and removed. */
export function HolidayList() {
  const navigation = useNavigation();
  const { updateSettings } = useActions();
  const settings = useAppState((state) => state.settings);
  const today = useAppState((state) => state.today);
  const [year, setYear] = useState(yearOf(today));
  const range = monthsFrom(`${year}-01`, 12);

  function renderHoliday(holiday: ListedHoliday, index: number) {
    const { name, date, off, own } = holiday;
    const caption = formatWeekdayAndDay(date) + (own?.everyYear ? ' · every year' : '');
    const switchTo = (next?: HolidayOff) =>
      updateSettings({ holidaysOff: switchHoliday(settings, holiday, next) });
    const remove = () =>
      updateSettings({ ownHolidays: settings.ownHolidays?.filter((other) => other !== own) });
    return own ? (
      <Row key={index} icon="star" hue="amber" title={name} caption={caption}>
        <IconButton icon="trash-outline" label={`Remove ${name}`} onPress={remove} />
      </Row>
    ) : (
      <Fragment key={index}>
        <SwitchRow
          icon="sparkles"
          hue={off ? 'neutral' : 'accent'}
          title={name}
          caption={caption}
          value={!off}
          onChange={(on) => switchTo(on ? undefined : 'date')}
        />
        {off && (
          <Segmented
            label={`${name} is off for`}
            options={REACHES}
            value={off}
            onChange={switchTo}
          />
        )}
      </Fragment>
    );
  }

  return (
    <Card>
      <Spread>
        <IconButton
          icon="chevron-back"
          label="Previous year"
          disabled={year <= FIRST_YEAR}
          onPress={() => setYear(year - 1)}
        />
        <Text role="heading" aria-live="polite" variant="cardTitle">
          {year}
        </Text>
        <IconButton
          icon="chevron-forward"
          label="Next year"
          disabled={year >= LAST_YEAR}
          onPress={() => setYear(year + 1)}
        />
      </Spread>
      {lacksHolidays(settings, range) && <Caption>{describeTableYears()}</Caption>}
      {monthsOf(range)
        .flatMap((month) => holidaysOfMonth(settings, month))
        .map(renderHoliday)}
      <Button
        label="Add a holiday"
        icon="add"
        look="tinted"
        onPress={() =>
          navigation.navigate('OwnHoliday', { date: isWithin(today, range) ? today : range.start })
        }
      />
      <TapShield after={settings.ownHolidays} />
    </Card>
  );
}
