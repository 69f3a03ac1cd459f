import { useEffect, useRef } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

/** Does on iOS what `aria-live` does everywhere else, so use the two together. */
export function announce(text: string) {
  if (Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(text);
}

/** Announces a text each time it changes. */
export function useAnnouncement(text: string | undefined) {
  const spoken = useRef(text);
  useEffect(() => {
    if (text && text !== spoken.current) announce(text);
    spoken.current = text;
  }, [text]);
}
