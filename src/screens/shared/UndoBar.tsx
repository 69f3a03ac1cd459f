import { StyleSheet, View } from 'react-native';
import { TapShield } from '../../components/gestures/TapShield';
import { useAppState } from '../../hooks/useAppStore';
import { useLayout } from '../../hooks/useLayout';
import { usePainted } from '../../hooks/usePainted';
import { UndoSnackbar } from './UndoSnackbar';

/** The snackbar, at an edge of its parent. A long message grows upwards, away from the buttons below. */
export function UndoBar({ edge }: { edge: { top: number } | { bottom: number } }) {
  const { width } = useLayout();
  const message = useAppState((state) => state.message);
  const prepared = usePainted();
  return (
    <View role="log" style={[styles.place, edge, { width }]}>
      <View style={message ? styles.bar : styles.hidden}>
        {(prepared || message) && <UndoSnackbar />}
        {message && <TapShield key={message.action} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  place: { position: 'absolute', alignSelf: 'center', height: 48, pointerEvents: 'box-none' },
  bar: { position: 'absolute', left: 0, right: 0, bottom: 0 },
  hidden: { display: 'none' },
});
