import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';
import { SIZE, SPACE } from '../theme/scales';

/** Safe heights below which Calendar, at full size, would not show the Today card, and the card under it. */
const SHORT_SCREEN = 730;
const SNUG_SCREEN = 800;
const NARROW_CARD = 320;

export function useLayout() {
  const frame = useSafeAreaFrame();
  const insets = useSafeAreaInsets();
  const safeHeight = frame.height - insets.top - insets.bottom;
  const compact = safeHeight < SHORT_SCREEN;
  const dense = safeHeight < SNUG_SCREEN;
  const width = Math.min(frame.width - insets.left - insets.right, SIZE.content) - 2 * SPACE.lg;
  return {
    insets,
    compact,
    dense,
    narrow: width < NARROW_CARD,
    gap: dense ? SPACE.sm : SPACE.md,
    /** The width of a card. */
    width,
    height: frame.height,
    safeHeight,
    statusButtonHeight: compact ? 52 : dense ? 64 : 76,
    tabBarHeight: SIZE.tabBar + insets.bottom,
    titleHeight: SIZE.touch + (dense ? SPACE.sm : SPACE.lg),
  };
}
