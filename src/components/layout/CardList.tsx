import type { PropsWithChildren } from 'react';
import { FlatList, View, type FlatListProps } from 'react-native';
import { useLayout } from '../../hooks/useLayout';
import { RADIUS, SPACE } from '../../theme/scales';
import { themedStyles } from '../../theme/useTheme';

/** A long list as wide as a card. Only the rows near the screen are drawn. */
export function CardList<Item>(props: FlatListProps<Item>) {
  const { width, insets } = useLayout();
  return (
    <FlatList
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
  );
}

/** One row's share of a card, since a list cannot draw a card around several. */
export function CardSlice({
  first,
  last,
  children,
}: PropsWithChildren<Record<'first' | 'last', boolean>>) {
  const styles = useStyles();
  return <View style={[styles.slice, first && styles.first, last && styles.last]}>{children}</View>;
}

const useStyles = themedStyles(({ colors }) => ({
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
