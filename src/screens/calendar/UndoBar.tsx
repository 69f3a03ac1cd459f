import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { TapShield } from '../../components/gestures/TapShield';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useLaggingState } from '../../hooks/useAppStore';
import { useLayout } from '../../hooks/useLayout';
import { useSettled } from '../../hooks/useSettled';
import { SPACE } from '../../theme/scales';
import { UndoSnackbar } from './UndoSnackbar';

/** The snackbar above the tab bar, or over the heading of the card that it is drawn after. */
export const UndoBar = memo(function UndoBar({ place }: { place: 'below' | 'heading' }) {
  const { width, tabBarHeight, dense } = useLayout();
  const message = useLaggingState((state) => state.message);
  const prepared = useSettled();
  useAnnouncement(message?.text, { atOnce: true });

  const edge =
    place === 'below' ? { bottom: tabBarHeight + SPACE.sm } : { top: dense ? -SPACE.sm : -2 };
  return (
    <View role="log" style={[styles.place, edge, { width }]}>
      <View style={!message && styles.hidden}>{(prepared || message) && <UndoSnackbar />}</View>
      {message && <TapShield key={message.action} />}
    </View>
  );
});

const styles = StyleSheet.create({
  place: { position: 'absolute', alignSelf: 'center' },
  hidden: { display: 'none' },
});
