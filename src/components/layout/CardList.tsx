import { useEffect, useRef, type PropsWithChildren } from 'react';
import { FlatList, View, type FlatListProps } from 'react-native';
import { useLayout } from '../../hooks/useLayout';
import { RADIUS, SPACE } from '../../theme/scales';
import { themedStyles } from '../../theme/useTheme';
import { Text } from '../basics/Text';
import { SCROLL_EVENT_MS, useScrollDivider } from './useScrollDivider';

interface Props<Item> extends FlatListProps<Item> {
  /** The list goes back to its top whenever this changes. */
  startsOver?: string;
}

/** A long list as wide as a card. Only the rows near the screen are drawn. */
export function CardList<Item>({ startsOver, ...props }: Props<Item>) {
  const { width, insets } = useLayout();
  const { divider, onScroll } = useScrollDivider();
  const list = useRef<FlatList<Item>>(null);
  useEffect(() => list.current?.scrollToOffset({ offset: 0, animated: false }), [startsOver]);
  return (
    <>
      {divider}
      <FlatList
        ref={list}
        onScroll={onScroll}
        scrollEventThrottle={SCROLL_EVENT_MS}
        initialNumToRender={12}
        windowSize={5}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{
          alignSelf: 'center',
          width,
          paddingBottom: insets.bottom + SPACE.md,
        }}
        {...props}
      />
    </>
  );
}

interface SliceProps extends PropsWithChildren {
  first: boolean;
  last: boolean;
  title?: string | false;
}

/** One row's share of a card, since a list cannot draw a card around several. */
export function CardSlice({ first, last, title, children }: SliceProps) {
  const styles = useStyles();
  return (
    <View style={[styles.slice, first && styles.first, last && styles.last]}>
      {title && (
        <Text role="heading" variant="cardTitle" style={styles.title}>
          {title}
        </Text>
      )}
      {children}
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  title: { marginTop: SPACE.sm },
  slice: { paddingHorizontal: SPACE.lg, backgroundColor: colors.card },
  first: {
    paddingTop: SPACE.xs,
    borderTopLeftRadius: RADIUS.card,
    borderTopRightRadius: RADIUS.card,
  },
  last: {
    paddingBottom: SPACE.xs,
    marginBottom: SPACE.md,
    borderBottomLeftRadius: RADIUS.card,
    borderBottomRightRadius: RADIUS.card,
  },
}));
