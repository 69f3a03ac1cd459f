import { useState } from 'react';
import { View, type NativeScrollEvent, type NativeSyntheticEvent } from 'react-native';
import { themedStyles } from '../../theme/useTheme';

export const SCROLL_EVENT_MS = 32;

/** A line to draw above a scroll view. It shows while content lies beneath it. */
export function useScrollDivider() {
  const styles = useStyles();
  const [scrolled, setScrolled] = useState(false);
  return {
    divider: scrolled && <View testID="scroll-divider" style={styles.divider} />,
    onScroll: ({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>) =>
      setScrolled(nativeEvent.contentOffset.y > 0),
  };
}

const useStyles = themedStyles(({ colors }) => ({
  divider: { height: 1, marginTop: -1, backgroundColor: colors.line },
}));
