import { memo, useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Banner } from '../../components/feedback/Banner';
import { useActions, useAppState } from '../../hooks/useAppStore';
import { useIsOpenTab } from '../../hooks/useIsOpenTab';
import { useLayout } from '../../hooks/useLayout';
import { hasStorageFault } from '../../storage/snapshot';
import { SPACE } from '../../theme/scales';
import { StorageBanners } from './StorageBanners';

/**
 * The app-wide banners, under the title of whichever tab is open. While `steady`, they keep their
 * room after they are dealt with, so that nothing moves under the finger.
 */
export const Notices = memo(function Notices({ steady }: { steady?: boolean }) {
  const { openSystemSettings, dismissPermissionBanner } = useActions();
  const { width, height, gap } = useLayout();
  const isOpenTab = useIsOpenTab();
  const storageFault = useAppState(hasStorageFault);
  const permissionDenied = useAppState((state) => state.permissionDenied);
  const [faultHeight, setFaultHeight] = useState(0);
  if (!storageFault && !steady && faultHeight > 0) setFaultHeight(0);
  const mended = !storageFault && faultHeight > 0;
  if (!isOpenTab || !(storageFault || mended || permissionDenied)) return null;

  return (
    <ScrollView
      onLayout={({ nativeEvent }) => storageFault && setFaultHeight(nativeEvent.layout.height)}
      style={[styles.list, { width, maxHeight: height / 3, marginBottom: gap }]}
      contentContainerStyle={[styles.content, mended && { minHeight: faultHeight }]}
    >
      {storageFault && <StorageBanners />}
      {mended && <Banner tone="done" title="Everything is saved" />}
      {permissionDenied && (
        <Banner
          title="Notifications are off"
          detail="Allow them for Dayperch, then switch the reminder on."
          actions={[{ label: 'Open system settings', onPress: openSystemSettings }]}
          onDismiss={dismissPermissionBanner}
        />
      )}
    </ScrollView>
  );
});

const styles = StyleSheet.create({
  list: { flexGrow: 0, flexShrink: 0, alignSelf: 'center' },
  content: { gap: SPACE.sm },
});
