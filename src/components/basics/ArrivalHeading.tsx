import { useEffect, useRef, type ComponentProps } from 'react';
import { AccessibilityInfo, View, type ViewProps } from 'react-native';
import { MOTION_MS } from '../../theme/scales';
import { Text } from './Text';

/** The heading of a sheet, dialog or screen. A phone's screen reader moves to it once it is in view. */
export function ArrivalHeading({
  style,
  ...text
}: Omit<ComponentProps<typeof Text>, 'style'> & Pick<ViewProps, 'style'>) {
  const heading = useRef<View>(null);
  useEffect(() => {
    // `focus()` does nothing on a phone, and a browser has only that.
    const timer = setTimeout(
      () => heading.current && AccessibilityInfo.sendAccessibilityEvent?.(heading.current, 'focus'),
      MOTION_MS,
    );
    return () => clearTimeout(timer);
  }, []);
  return (
    <View ref={heading} accessible role="heading" style={style}>
      <Text {...text} role={undefined} />
    </View>
  );
}
