import { useNavigation } from '@react-navigation/native';
import { LinkRow } from '../../components/layout/Row';
import { regionName } from '../../core/holidays/regions';
import { useSetting } from '../../hooks/useAppStore';

export function HolidaysRow() {
  const navigation = useNavigation();
  const region = useSetting('holidayRegion');
  const hasOwn = Boolean(useSetting('ownHolidays')?.length);
  return (
    <LinkRow
      icon="sparkles"
      hue="accent"
      title="Public holidays"
      caption={region ? regionName(region) : hasOwn ? 'Only your own' : 'Off'}
      onPress={() => navigation.navigate('Holidays')}
    />
  );
}
