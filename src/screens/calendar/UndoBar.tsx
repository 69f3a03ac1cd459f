import { memo } from 'react';
import { View } from 'react-native';
import { Snackbar } from 'react-native-paper';
import { Text } from '../../components/Text';
import { RADIUS, SIZE, SPACE, TEXT_GROWTH, TYPE } from '../../constants/scales';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useActions, useAppState } from '../../hooks/useAppStore';
import { useLayout } from '../../hooks/useLayout';
import { useSettled } from '../../hooks/useSettled';
import { themedStyles } from '../../hooks/useTheme';

/** The snackbar with two lines of its largest text, and its margin. */
const ROOM_NEEDED = 60;

function Message() {
  const styles = useStyles();
  const message = useAppState((state) => state.undo?.message);
  return (
    <Text growth="boxed" style={styles.message}>
      {message}
    </Text>
  );
}

/** Paper's snackbar is slow to mount, so it stays "visible" and only its words change. */
const StandingSnackbar = memo(function StandingSnackbar() {
  const styles = useStyles();
  const { undo } = useActions();
  return (
    <Snackbar
      visible
      testID="snackbar"
      // The store ends the Undo, which hides the bar.
      duration={Infinity}
      onDismiss={() => undefined}
      action={{
        label: 'Undo',
        onPress: undo,
        labelStyle: TYPE.strong,
        contentStyle: styles.action,
        maxFontSizeMultiplier: TEXT_GROWTH.boxed,
      }}
      wrapperStyle={styles.wrapper}
      contentStyle={styles.content}
      style={styles.bar}
    >
      <Message />
    </Snackbar>
  );
});

/** Both measures count from the top of the screen. */
interface Props {
  cardsTop: number;
  buttonsBottom: number;
}

/** Sits above the tab bar, or over the month's name where it would cover the status buttons. */
export const UndoBar = memo(function UndoBar({ cardsTop, buttonsBottom }: Props) {
  const styles = useStyles();
  const { width, height, tabBarHeight } = useLayout();
  const message = useAppState((state) => state.undo?.message);
  const prepared = useSettled(true);
  useAnnouncement(message);

  const fitsBelow = height - tabBarHeight - buttonsBottom >= ROOM_NEEDED;
  const place = fitsBelow ? { bottom: tabBarHeight + SPACE.sm } : { top: cardsTop };
  return (
    <View aria-live="polite" style={[styles.place, place, { width }]}>
      <View style={!message && styles.hidden}>
        {(prepared || message !== undefined) && <StandingSnackbar />}
      </View>
    </View>
  );
});

const useStyles = themedStyles(({ colors }) => ({
  place: { position: 'absolute', alignSelf: 'center' },
  hidden: { display: 'none' },
  wrapper: { position: 'relative', paddingBottom: 0, paddingHorizontal: 0 },
  bar: { margin: 0, borderRadius: RADIUS.button },
  content: { marginVertical: SPACE.xs, justifyContent: 'center' },
  message: { color: colors.onInverse, fontSize: 14, lineHeight: 18 },
  action: { minHeight: SIZE.touch },
}));
