import { useNavigation } from '@react-navigation/native';
import { BelowTheFold } from '../../components/layout/BelowTheFold';
import { Card } from '../../components/layout/Card';
import { LinkRow } from '../../components/layout/Row';
import { useAppState } from '../../hooks/useAppStore';
import { areSettingsUnreadable } from '../../storage/snapshot';
import { TabScreen } from '../shared/TabScreen';
import { AppearanceCard } from './AppearanceCard';
import { DataCard } from './DataCard';
import { ReminderCard } from './ReminderCard';
import { WorkWeekCard } from './WorkWeekCard';

export function SettingsScreen() {
  const navigation = useNavigation();
  const unreadable = useAppState(areSettingsUnreadable);
  return (
    <TabScreen title="Settings" icon="settings">
      {!unreadable && <WorkWeekCard />}
      <ReminderCard />
      <BelowTheFold>
        <AppearanceCard />
        <DataCard />
        <Card>
          <LinkRow
            icon="information-circle"
            hue="neutral"
            title="About"
            caption="Version and privacy"
            onPress={() => navigation.navigate('About')}
          />
        </Card>
      </BelowTheFold>
    </TabScreen>
  );
}
