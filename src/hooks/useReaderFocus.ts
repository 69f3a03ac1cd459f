import { useEffect, useRef } from 'react';
import { AccessibilityInfo, type Text } from 'react-native';
import { MOTION_MS } from '../theme/scales';

/** A ref for a heading, to which a phone's screen reader moves once it has come into view. */
export function useReaderFocus() {
  const heading = useRef<Text>(null);
  useEffect(() => {
    // `focus()` does nothing on a phone, and a browser has only that.
    const timer = setTimeout(
      () => heading.current && AccessibilityInfo.sendAccessibilityEvent?.(heading.current, 'focus'),
      MOTION_MS,
    );
    return () => clearTimeout(timer);
  }, []);
  return heading;
}
