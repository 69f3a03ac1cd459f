import { Banner } from '../../components/feedback/Banner';
import { SwitchRow } from '../../components/layout/Row';
import { useActions, useServices, useSetting } from '../../hooks/useAppStore';
import { useTask } from '../../hooks/useTask';

export function AutoBackupRow() {
  const { turnOnAutoBackup, turnOffAutoBackup } = useActions();
  const { isChosenByUser } = useServices().backupPlace;
  const { run, failure } = useTask();
  const enabled = useSetting('autoBackup')?.enabled === true;
  return (
    <>
      <SwitchRow
        icon="sync"
        hue="WFH"
        title="Automatic backup"
        caption={
          isChosenByUser
            ? 'To a folder that you pick, when you leave after a change'
            : 'To Files, and so into your iPhone’s own backup'
        }
        value={enabled}
        onChange={(on) => (on ? run(turnOnAutoBackup) : turnOffAutoBackup())}
      />
      {failure && <Banner {...failure} />}
    </>
  );
}
