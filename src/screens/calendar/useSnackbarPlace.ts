import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { useWindowDimensions, type LayoutChangeEvent } from 'react-native';
import { useAppState } from '../../hooks/useAppStore';
import { useLayout } from '../../hooks/useLayout';

/** The snackbar with two lines of its largest text, and its margin. */
const SNACKBAR_ROOM = 60;
/** The cards under Today come and go with the very change that the snackbar reports, too late to measure. */
const CARD_ROOM = 200;

/**
 * The snackbar goes below the cards only if that place is free, and was when its message came.
 * Otherwise it lies over the heading of the Today card, and stays there for as long as it shows.
 */
export function useSnackbarPlace(cardsUnderToday: number) {
  const { height, tabBarHeight } = useLayout();
  const { fontScale } = useWindowDimensions();
  const hasMessage = useAppState((state) => state.message !== null);
  // A sheet has its own buttons down there.
  const uncovered = useIsFocused();
  const [scrollTop, setScrollTop] = useState(0);
  const [cardBottom, setCardBottom] = useState(0);

  const room = height - tabBarHeight - scrollTop - cardBottom;
  const free = uncovered && room >= SNACKBAR_ROOM + cardsUnderToday * CARD_ROOM * fontScale;
  const [below, setBelow] = useState(free);
  if (below !== free && !(free && hasMessage)) setBelow(free);

  return {
    below,
    showing: hasMessage,
    onScrollLayout: ({ nativeEvent }: LayoutChangeEvent) => setScrollTop(nativeEvent.layout.y),
    onCardLayout: ({ nativeEvent: { layout } }: LayoutChangeEvent) =>
      setCardBottom(layout.y + layout.height),
  };
}
