import { memo } from 'react';
import { Snackbar } from 'react-native-paper';
import { Text } from '../../components/basics/Text';
import { useActions, useAppState } from '../../hooks/useAppStore';
import { usePaperTheme } from '../../theme/paperTheme';
import { RADIUS, SIZE, SPACE, TEXT_GROWTH, TYPE } from '../../theme/scales';
import { themedStyles } from '../../theme/useTheme';

const LABELS = { undo: 'Undo', redo: 'Redo' };

function Words() {
  const styles = useStyles();
  const message = useAppState((state) => state.message?.text);
  return (
    <Text growth="boxed" style={styles.message}>
      {message}
    </Text>
  );
}

/** Paper's snackbar is slow to mount, so it stays "visible" and only its words change. */
export const UndoSnackbar = memo(function UndoSnackbar() {
  const styles = useStyles();
  const actions = useActions();
  // Hidden, it keeps the button that is needed next.
  const action = useAppState(({ message }) => (message ? message.action : 'undo'));
  return (
    <Snackbar
      theme={usePaperTheme()}
      visible
      testID="snackbar"
      // The store ends the Undo, which hides the bar.
      duration={Infinity}
      onDismiss={() => undefined}
      action={
        action && {
          label: LABELS[action],
          onPress: actions[action],
          labelStyle: TYPE.strong,
          contentStyle: styles.action,
          maxFontSizeMultiplier: TEXT_GROWTH.boxed,
        }
      }
      wrapperStyle={styles.wrapper}
      contentStyle={styles.content}
      style={styles.bar}
    >
      <Words />
    </Snackbar>
  );
});

const useStyles = themedStyles(({ colors }) => ({
  wrapper: { position: 'relative', paddingBottom: 0, paddingHorizontal: 0 },
  bar: { margin: 0, borderRadius: RADIUS.button },
  content: { marginVertical: SPACE.xs, justifyContent: 'center' },
  message: { color: colors.onInverse, fontSize: 14, lineHeight: 18 },
  action: { minHeight: SIZE.touch },
}));
