import { useEffect, useRef } from 'react';
import { AccessibilityInfo } from 'react-native';

/**
 * Has a phone's screen reader speak a text each time it changes, and with `atOnce` also when it
 * first shows. A browser needs `aria-live` on the Text, or a status or alert role, for the same.
 */
export function useAnnouncement(text: string | undefined, { atOnce = false } = {}) {
  const spoken = useRef(atOnce ? undefined : text);
  useEffect(() => {
    if (text && text !== spoken.current) AccessibilityInfo.announceForAccessibility(text);
    spoken.current = text;
  }, [text]);
}
