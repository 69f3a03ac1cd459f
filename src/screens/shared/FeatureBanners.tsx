import { Banner } from '../../components/feedback/Banner';
import { useActions, useAppState, useServices } from '../../hooks/useAppStore';
import { useTask } from '../../hooks/useTask';
import type { AppState } from '../../store/state';

const hasBackupFailed = ({ settings: { autoBackup } }: AppState) =>
  Boolean(autoBackup?.enabled && autoBackup.failed);

export const hasFeatureBanner = (state: AppState) =>
  state.permissionDenied || state.reminderOffered || hasBackupFailed(state);

/** What the reminder and automatic backup need from the user. */
export function FeatureBanners() {
  const actions = useActions();
  const { backupPlace } = useServices();
  const { run, failure } = useTask();
  const permissionDenied = useAppState((state) => state.permissionDenied);
  const reminderOffered = useAppState((state) => state.reminderOffered);
  const backupFailed = useAppState(hasBackupFailed);
  return (
    <>
      {backupFailed && (
        <Banner
          title="Automatic backup failed"
          detail={failure?.title ?? 'Its folder may be gone, or the phone full.'}
          actions={[
            {
              label: backupPlace.isChosenByUser ? 'Choose a folder' : 'Try again',
              onPress: () => run(actions.turnOnAutoBackup),
            },
            { label: 'Turn it off', onPress: actions.turnOffAutoBackup },
          ]}
        />
      )}
      {reminderOffered && (
        <Banner
          tone="offer"
          title="Turn on daily reminder?"
          detail="It was on when this backup was made."
          actions={[{ label: 'Enable', onPress: actions.enableReminder }]}
          onDismiss={actions.declineReminder}
        />
      )}
      {permissionDenied && (
        <Banner
          title="Notifications are off"
          detail="Allow them for Dayperch, then switch the reminder on."
          actions={[{ label: 'Open system settings', onPress: actions.openSystemSettings }]}
          onDismiss={actions.dismissPermissionBanner}
        />
      )}
    </>
  );
}
