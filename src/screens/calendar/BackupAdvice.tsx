import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { PillButton } from '../../components/controls/PillButton';
import { Banner } from '../../components/feedback/Banner';
import { Card } from '../../components/layout/Card';
import { Row, SwitchRow } from '../../components/layout/Row';
import { Spread } from '../../components/layout/Spread';
import { describeBackupPlace } from '../../core/backups';
import { useActions, useAppState, useServices } from '../../hooks/useAppStore';
import { useTask } from '../../hooks/useTask';

export const BackupAdvice = memo(function BackupAdvice() {
  const { backUpNow, turnOnAutoBackup, updateSettings } = useActions();
  const { backupPlace } = useServices();
  const { run, failure } = useTask();
  const today = useAppState((state) => state.today);
  return (
    <Card testID="advice" dense>
      <Row
        icon="shield-checkmark"
        hue="green"
        title="Back up your days"
        caption="A lost phone would take them along"
      />
      <Spread style={styles.buttons}>
        <PillButton filled label="Back up now" onPress={() => run(backUpNow)} />
        <PillButton label="Later" onPress={() => updateSettings({ backupAdvice: today })} />
        <PillButton label="Don’t ask" onPress={() => updateSettings({ backupAdvice: 'off' })} />
      </Spread>
      <SwitchRow
        icon="sync"
        hue="WFH"
        title="Automatic backup"
        caption={describeBackupPlace(backupPlace)}
        value={false}
        onChange={() => run(turnOnAutoBackup)}
      />
      {failure && <Banner {...failure} />}
    </Card>
  );
});

const styles = StyleSheet.create({ buttons: { justifyContent: 'flex-start' } });
