import { memo, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Banner } from '../../components/feedback/Banner';
import { useAppState } from '../../hooks/useAppStore';
import { useIsOpenTab } from '../../hooks/useIsOpenTab';
import { useLayout } from '../../hooks/useLayout';
import { hasStorageFault } from '../../storage/snapshot';
import { SPACE } from '../../theme/scales';
import { FeatureBanners, hasFeatureBanner } from './FeatureBanners';
import { StorageBanners } from './StorageBanners';

/**
 * The app-wide banners, under the title of whichever tab is open. While `steady`, they keep the room
 * that they had, so that nothing moves under the finger: a new one lies over the cards meanwhile.
 */
export const Notices = memo(function Notices({ steady }: { steady?: boolean }) {
  const { width, height, gap, insets, titleHeight } = useLayout();
  const isOpenTab = useIsOpenTab();
  const storageFault = useAppState(hasStorageFault);
  const hasBanner = useAppState(hasFeatureBanner) || storageFault;
  const [measured, setMeasured] = useState(0);
  const [room, setRoom] = useState(0);
  const needed = hasBanner ? measured : 0;
  if (!steady && room !== needed) setRoom(needed);
  if (!isOpenTab || !(hasBanner || room > 0)) return null;

  return (
    <>
      {steady && room > 0 && <View style={{ height: room + gap }} />}
      <ScrollView
        onLayout={({ nativeEvent }) => setMeasured(nativeEvent.layout.height)}
        style={[
          styles.list,
          { width, maxHeight: height / 3, marginBottom: gap },
          steady && [styles.floating, { top: insets.top + titleHeight }],
        ]}
        contentContainerStyle={[styles.content, steady && { minHeight: room }]}
      >
        {storageFault && <StorageBanners />}
        {!hasBanner && <Banner tone="done" title="Everything is saved" />}
        <FeatureBanners />
      </ScrollView>
    </>
  );
});

const styles = StyleSheet.create({
  list: { flexGrow: 0, flexShrink: 0, alignSelf: 'center' },
  floating: { position: 'absolute', zIndex: 1 },
  content: { gap: SPACE.sm },
});
