import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { PillButton } from '../../components/controls/PillButton';
import { Banner } from '../../components/feedback/Banner';
import { Card } from '../../components/layout/Card';
import { Row } from '../../components/layout/Row';
import { Spread } from '../../components/layout/Spread';
import { useActions, useAppState } from '../../hooks/useAppStore';
import { useTask } from '../../hooks/useTask';
import { AutoBackupRow } from '../shared/AutoBackupRow';

export const BackupAdvice = memo(function BackupAdvice() {
  const { backUpNow, updateSettings } = useActions();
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
      <AutoBackupRow />
      {failure && <Banner {...failure} />}
    </Card>
  );
});

const styles = StyleSheet.create({ buttons: { justifyContent: 'flex-start' } });
