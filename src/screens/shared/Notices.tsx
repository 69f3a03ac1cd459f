import { memo } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Banner } from '../../components/feedback/Banner';
import { describeRecords } from '../../core/records';
import { SAVE_FAILED } from '../../core/refusal';
import { useActions, useAppState } from '../../hooks/useAppStore';
import { useIsOpenTab } from '../../hooks/useIsOpenTab';
import { useLayout } from '../../hooks/useLayout';
import { describeUnreadable } from '../../store/state';
import { SPACE } from '../../theme/scales';

/** The app-wide banners. They stay under the title of whichever tab is open. */
export const Notices = memo(function Notices() {
  const actions = useActions();
  const { width, height, gap } = useLayout();
  const isOpenTab = useIsOpenTab();
  const saveFailed = useAppState((state) => state.saveFailed);
  const permissionDenied = useAppState((state) => state.permissionDenied);
  const damaged = useAppState((state) => describeRecords(state.damaged));
  const unreadable = useAppState(describeUnreadable);
  if (!isOpenTab || !(saveFailed || permissionDenied || damaged || unreadable)) return null;

  const retry = { label: 'Retry', onPress: actions.retryStorage };
  return (
    <ScrollView
      style={[styles.list, { width, maxHeight: height / 3, marginBottom: gap }]}
      contentContainerStyle={styles.content}
    >
      {saveFailed && <Banner title={SAVE_FAILED} action={retry} />}
      {unreadable !== '' && (
        <Banner
          title={`Couldn't read ${unreadable}`}
          detail="What is stored there is untouched. Your changes are saved once it can be read."
          action={retry}
        />
      )}
      {damaged !== '' && (
        <Banner
          title={`Found damaged data in ${damaged}`}
          detail="Everything readable was kept. Check for anything missing."
          action={{ label: 'OK', onPress: actions.acknowledgeDamage }}
        />
      )}
      {permissionDenied && (
        <Banner
          title="Notifications are off"
          detail="Allow them for Dayperch, then switch the reminder on."
          action={{ label: 'Open system settings', onPress: actions.openSystemSettings }}
          onDismiss={actions.dismissPermissionBanner}
        />
      )}
    </ScrollView>
  );
});

const styles = StyleSheet.create({
  list: { flexGrow: 0, flexShrink: 0, alignSelf: 'center' },
  content: { gap: SPACE.sm },
});
