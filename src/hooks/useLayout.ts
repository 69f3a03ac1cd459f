import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';
import { SIZE, SPACE } from '../theme/scales';

/** Below this the calendar, the Today card and the snackbar do not fit at full size. */
const SHORT_SCREEN = 730;

export function useLayout() {
  const frame = useSafeAreaFrame();
  const insets = useSafeAreaInsets();
  const safeHeight = frame.height - insets.top - insets.bottom;
  const compact = safeHeight < SHORT_SCREEN;
  return {
    insets,
    compact,
    gap: compact ? SPACE.sm : SPACE.md,
    /** The width of a card. */
    width: Math.min(frame.width - insets.left - insets.right, SIZE.content) - 2 * SPACE.lg,
    height: frame.height,
    safeHeight,
    statusButtonHeight: compact ? 52 : 76,
    tabBarHeight: SIZE.tabBar + insets.bottom,
    titleHeight: SIZE.touch + (compact ? SPACE.sm : SPACE.lg),
  };
}
