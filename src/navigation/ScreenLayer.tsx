import { useIsFocused, useNavigation } from '@react-navigation/native';
import {
  useDeferredValue,
  useEffect,
  useEffectEvent,
  useRef,
  useState,
  type PropsWithChildren,
} from 'react';
import { Keyboard, KeyboardAvoidingView, Platform, StyleSheet, View } from 'react-native';
import { CoverContext, type OpenDialog } from '../components/feedback/CoverContext';
import { FingerShield, noteTouch } from '../components/gestures/FingerShield';
import { useAppState } from '../hooks/useAppStore';

/**
 * Wraps each screen of the stack. It lifts the screen above the keyboard and draws its dialogs,
 * which at the root would lie beneath native modals. While a dialog or another screen covers
 * it, screen readers and the Tab key pass it by; afterwards focus returns to where it was.
 */
export function ScreenLayer({ modal, children }: PropsWithChildren<{ modal: boolean }>) {
  const navigation = useNavigation();
  const [dialog, setDialog] = useState<OpenDialog>();
  const answered = useAppState((state) => state.answeredReminder);
  const covered = !useIsFocused() || dialog !== undefined;
  // Shutting a screen off restyles all of it, so that waits until what covers it has painted.
  const shut = useDeferredValue(covered) && covered;
  const content = useRef<View>(null);
  const lastFocused = useRef<{ focus(): void }>(null);

  useEffect(() => {
    if (covered) Keyboard.dismiss();
    // On a phone, focusing a field again would bring its keyboard back.
    else if (Platform.OS === 'web')
      (lastFocused.current ?? (modal ? content.current : null))?.focus();
  }, [covered, modal]);

  // What a dialog asked about may have changed with the answer.
  const cancelDialog = useEffectEvent(() => dialog?.cancel());
  useEffect(() => cancelDialog(), [answered]);

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.fill}>
      <View style={styles.fill} onStartShouldSetResponderCapture={noteTouch}>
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
        {dialog?.element}
        <FingerShield key={String(covered)} />
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1, outlineStyle: 'solid', outlineWidth: 0 } });
