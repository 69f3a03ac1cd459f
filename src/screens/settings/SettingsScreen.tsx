import { useNavigation } from '@react-navigation/native';
import { Card } from '../../components/layout/Card';
import { LinkRow } from '../../components/layout/Row';
import { useAppState } from '../../hooks/useAppStore';
import { usePainted } from '../../hooks/usePainted';
import { areSettingsUnreadable } from '../../storage/snapshot';
import { TabScreen } from '../shared/TabScreen';
import { AppearanceCard } from './AppearanceCard';
import { DataCard } from './DataCard';
import { ReminderCard } from './ReminderCard';
import { WorkWeekCard } from './WorkWeekCard';

export function SettingsScreen() {
  const unreadable = useAppState(areSettingsUnreadable);
  return (
    <TabScreen title="Settings" icon="settings">
      {!unreadable && <WorkWeekCard />}
      <ReminderCard />
      <LowerCards />
    </TabScreen>
  );
}

/** On a phone these start below the screen, so they follow its first paint. */
function LowerCards() {
  const navigation = useNavigation();
  if (!usePainted()) return null;
  return (
    <>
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
    </>
  );
}
