import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { TapShield } from '../../components/gestures/TapShield';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useLaggingState } from '../../hooks/useAppStore';
import { useLayout } from '../../hooks/useLayout';
import { useSettled } from '../../hooks/useSettled';
import { SPACE } from '../../theme/scales';
import { UndoSnackbar } from './UndoSnackbar';

/** The snackbar with two lines of its largest text, and its margin. */
const ROOM_NEEDED = 60;

/** Both measures count from the top of the screen. */
interface Props {
  cardsTop: number;
  buttonsBottom: number;
}

/** Sits above the tab bar, or over the month's name where it would cover the status buttons. */
export const UndoBar = memo(function UndoBar({ cardsTop, buttonsBottom }: Props) {
  const { width, height, tabBarHeight } = useLayout();
  const message = useLaggingState((state) => state.undo?.message);
  const prepared = useSettled();
  useAnnouncement(message);

  const fitsBelow = height - tabBarHeight - buttonsBottom >= ROOM_NEEDED;
  const place = fitsBelow ? { bottom: tabBarHeight + SPACE.sm } : { top: cardsTop };
  return (
    <View role="log" style={[styles.place, place, { width }]}>
      <View style={!message && styles.hidden}>
        {(prepared || message !== undefined) && <UndoSnackbar />}
      </View>
      {message !== undefined && <TapShield />}
    </View>
  );
});

const styles = StyleSheet.create({
  place: { position: 'absolute', alignSelf: 'center' },
  hidden: { display: 'none' },
});
