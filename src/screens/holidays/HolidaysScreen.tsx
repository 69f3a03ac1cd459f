import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { Caption } from '../../components/basics/Caption';
import { Button } from '../../components/controls/Button';
import { TapShield } from '../../components/gestures/TapShield';
import { Card } from '../../components/layout/Card';
import { LinkRow } from '../../components/layout/Row';
import { regionName } from '../../core/holidays/regions';
import { useDaySource } from '../../hooks/useDaySource';
import { EarlierValues } from '../shared/EarlierValues';
import { ModalScreen } from '../shared/ModalScreen';
import { useDatedRule } from '../shared/useDatedRule';
import { HolidayList } from './HolidayList';
import { RegionPicker } from './RegionPicker';

export function HolidaysScreen() {
  const navigation = useNavigation();
  const source = useDaySource();
  const { holidayRegion: region, ownHolidays, earlier } = source.settings;
  const { change, appliesFrom } = useDatedRule('holidayRegion', source);
  const isSetUp = Boolean(region ?? earlier?.holidayRegion ?? ownHolidays?.length);
  const [picking, setPicking] = useState(!isSetUp);

  return (
    <>
      {picking ? (
        <RegionPicker
          onBack={isSetUp ? () => setPicking(false) : undefined}
          onPick={(code) => {
            if (code !== region) change(code);
            setPicking(false);
          }}
        />
      ) : (
        <ModalScreen title="Holidays" footer={<Button label="Done" onPress={navigation.goBack} />}>
          <Card washed>
            <LinkRow
              icon="earth"
              hue="accent"
              title="Region"
              caption={region ? regionName(region) : 'None'}
              onPress={() => setPicking(true)}
            />
            {appliesFrom}
            <EarlierValues rule="holidayRegion" describe={regionName} />
          </Card>
          <HolidayList />
          <Caption centered>
            From date-holidays, CC BY-SA 4.0. Check the list against your employer’s.
          </Caption>
        </ModalScreen>
      )}
      <TapShield after={picking} />
    </>
  );
}
