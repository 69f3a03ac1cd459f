import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useDeferredValue, useEffect, useRef, useState, type PropsWithChildren } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';
import { CoverContext } from '../components/feedback/CoverContext';
import { TapShield } from '../components/gestures/TapShield';

/**
 * Wraps each screen of the stack. It lifts the screen above the keyboard and gives it its own
 * Portal host, as the root's lies beneath native modals. While a dialog or another screen covers
 * it, screen readers and the Tab key pass it by; afterwards focus returns to where it was.
 */
export function ScreenLayer({ modal, children }: PropsWithChildren<{ modal: boolean }>) {
  const navigation = useNavigation();
  const [underDialog, setUnderDialog] = useState(false);
  const covered = !useIsFocused() || underDialog;
  // Shutting a screen off restyles all of it, so that waits until what covers it has painted.
  const shut = useDeferredValue(covered) && covered;
  const [hasChanged, setHasChanged] = useState(modal);
  if (covered && !hasChanged) setHasChanged(true);
  const content = useRef<View>(null);
  const lastFocused = useRef<{ focus(): void }>(null);

  useEffect(() => {
    if (!covered) (lastFocused.current ?? (modal ? content.current : null))?.focus();
  }, [covered, modal]);

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.fill}>
      <View style={styles.fill}>
        <Portal.Host>
          <View
            ref={content}
            tabIndex={-1}
            inert={shut}
            aria-hidden={shut}
            onFocus={({ target }) => (lastFocused.current = target)}
            onKeyDownCapture={({ nativeEvent }) =>
              modal && nativeEvent.key === 'Escape' && navigation.goBack()
            }
            style={styles.fill}
          >
            <CoverContext value={setUnderDialog}>{children}</CoverContext>
          </View>
        </Portal.Host>
        {hasChanged && <TapShield key={String(covered)} />}
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1, outlineStyle: 'solid', outlineWidth: 0 } });
