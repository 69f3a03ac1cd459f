import { useContext, useLayoutEffect, type PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { Dialog } from 'react-native-paper';
import { useLayout } from '../../hooks/useLayout';
import { usePaperTheme } from '../../theme/paperTheme';
import { RADIUS, SPACE } from '../../theme/scales';
import { ArrivalHeading } from '../basics/ArrivalHeading';
import { Text } from '../basics/Text';
import { Button } from '../controls/Button';
import { FormScroll } from '../layout/FormScroll';
import { CoverContext } from './CoverContext';

interface Props extends PropsWithChildren {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  confirmDisabled?: boolean;
  onConfirm(): void;
  onCancel(): void;
}

const MAX_WIDTH = 400;

const takeFocus = (view: View | null) => view?.focus();

/** Asks before something is deleted or discarded. It is open for as long as it is rendered. */
export function ConfirmDialog(props: Props) {
  const cover = useContext(CoverContext);
  useLayoutEffect(() => {
    cover({ element: <Question {...props} />, cancel: props.onCancel });
    return () => cover(undefined);
  }, [cover, props]);
  return null;
}

function Question(props: Props) {
  const { title, message, cancelLabel = 'Cancel', onCancel, children } = props;
  const { width } = useLayout();
  return (
    <Dialog
      theme={usePaperTheme()}
      visible
      onDismiss={onCancel}
      style={[styles.dialog, { width: Math.min(width, MAX_WIDTH) }]}
    >
      <View
        ref={takeFocus}
        role="alertdialog"
        aria-modal
        aria-label={title}
        tabIndex={-1}
        onKeyDownCapture={({ nativeEvent }) => nativeEvent.key === 'Escape' && onCancel()}
        style={styles.body}
      >
        <FormScroll contentContainerStyle={styles.words}>
          <ArrivalHeading variant="heading">{title}</ArrivalHeading>
          <Text tone="muted">{message}</Text>
          {children}
        </FormScroll>
        <View style={styles.buttons}>
          <Button label={cancelLabel} look="tinted" onPress={onCancel} style={styles.button} />
          <Button
            label={props.confirmLabel}
            hue="danger"
            disabled={props.confirmDisabled}
            onPress={props.onConfirm}
            style={styles.button}
          />
        </View>
      </View>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  dialog: {
    alignSelf: 'center',
    marginHorizontal: 0,
    marginVertical: SPACE.sm,
    flexShrink: 1,
    // On iOS Paper gives this to an inner view, where anything less would clip the content.
    maxHeight: '100%',
    borderRadius: RADIUS.sheet,
  },
  body: {
    flexShrink: 1,
    marginTop: 0,
    padding: 20,
    gap: SPACE.lg,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  words: { gap: SPACE.sm },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm },
  button: { flexGrow: 1 },
});
