import { useIsFocused, useNavigation } from '@react-navigation/native';
import {
  useDeferredValue,
  useEffect,
  useEffectEvent,
  useRef,
  useState,
  type PropsWithChildren,
} from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';
import { CoverContext, type OpenDialog } from '../components/feedback/CoverContext';
import { TapShield } from '../components/gestures/TapShield';
import { useAppState } from '../hooks/useAppStore';

/**
 * Wraps each screen of the stack. It lifts the screen above the keyboard and gives it its own
 * Portal host, as the root's lies beneath native modals. While a dialog or another screen covers
 * it, screen readers and the Tab key pass it by; afterwards focus returns to where it was.
 */
export function ScreenLayer({ modal, children }: PropsWithChildren<{ modal: boolean }>) {
  const navigation = useNavigation();
  const [dialog, setDialog] = useState<OpenDialog>();
  const answered = useAppState((state) => state.answeredReminder);
  const covered = !useIsFocused() || dialog !== undefined;
  // Shutting a screen off restyles all of it, so that waits until what covers it has painted.
  const shut = useDeferredValue(covered) && covered;
  const [hasChanged, setHasChanged] = useState(modal);
  if (covered && !hasChanged) setHasChanged(true);
  const content = useRef<View>(null);
  const lastFocused = useRef<{ focus(): void }>(null);

  useEffect(() => {
    if (!covered) (lastFocused.current ?? (modal ? content.current : null))?.focus();
  }, [covered, modal]);

  // What a dialog asked about may have changed with the answer.
  const cancelDialog = useEffectEvent(() => dialog?.cancel());
  useEffect(() => cancelDialog(), [answered]);

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.fill}>
      <View style={styles.fill}>
        <Portal.Host>
          <View
            ref={content}
            // Hiding a flattened view would move its children, a tab's fragment among them, to a new parent.
            collapsable={false}
            tabIndex={-1}
            inert={shut}
            aria-hidden={shut}
            onFocus={({ target }) => (lastFocused.current = target)}
            onKeyDownCapture={({ nativeEvent }) =>
              modal && nativeEvent.key === 'Escape' && navigation.goBack()
            }
            style={styles.fill}
          >
            <CoverContext value={setDialog}>{children}</CoverContext>
          </View>
        </Portal.Host>
        {hasChanged && <TapShield key={String(covered)} />}
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1, outlineStyle: 'solid', outlineWidth: 0 } });
