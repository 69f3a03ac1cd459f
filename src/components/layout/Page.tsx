import { useState, type PropsWithChildren, type ReactNode, type Ref } from 'react';
import { ScrollView, View, type ViewProps } from 'react-native';
import { useLayout } from '../../hooks/useLayout';
import { themedStyles, useTheme } from '../../theme/useTheme';
import { ArrivalHeading } from '../basics/ArrivalHeading';
import { Icon, type IconName } from '../basics/Icon';
import { Text } from '../basics/Text';
import { SCROLL_EVENT_MS, useScrollDivider } from './useScrollDivider';

export interface PageProps extends PropsWithChildren {
  title: string;
  icon?: IconName;
  actions?: ReactNode;
  /** For a page that covers another: a screen reader moves to its title. */
  takesFocus?: boolean;
}

/** A title row under the status bar, over whatever the screen holds. */
export function Page({ title, icon, actions, takesFocus, children }: PageProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { insets, width, narrow, titleHeight } = useLayout();
  const Heading = takesFocus ? ArrivalHeading : Text;
  return (
    <View style={[styles.page, { paddingTop: insets.top }]}>
      <View style={[styles.titleRow, { width, height: titleHeight }]}>
        {icon && <Icon name={icon} size={25} color={colors.accent} style={styles.icon} />}
        <Heading
          role="heading"
          aria-live="polite"
          variant={narrow ? 'heading' : 'title'}
          growth="boxed"
          numberOfLines={1}
          style={styles.fill}
        >
          {title}
        </Heading>
        {actions}
      </View>
      {children}
    </View>
  );
}

export interface CardsProps extends PropsWithChildren {
  /** Room to leave under the last card. */
  clearance: number;
  /** Nothing may move, so a card that goes leaves its room behind. */
  steady?: boolean;
  scrollRef?: Ref<ScrollView>;
  onScrollLayout?: ViewProps['onLayout'];
}

/** A scrolling stack of cards. */
export function Cards({ clearance, steady, scrollRef, onScrollLayout, children }: CardsProps) {
  const styles = useStyles();
  const { width, gap } = useLayout();
  const [height, setHeight] = useState(0);
  const { divider, onScroll } = useScrollDivider();
  return (
    <>
      {divider}
      <ScrollView
        onScroll={onScroll}
        scrollEventThrottle={SCROLL_EVENT_MS}
        ref={scrollRef}
        onLayout={onScrollLayout}
        style={styles.fill}
        keyboardShouldPersistTaps="handled"
        showsVerticalScrollIndicator={false}
      >
        <View
          onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
          style={[
            styles.column,
            { width, gap, paddingBottom: clearance + gap },
            steady && { minHeight: height },
          ]}
        >
          {children}
        </View>
      </ScrollView>
    </>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  page: { flex: 1, backgroundColor: colors.page },
  fill: { flex: 1 },
  titleRow: { alignSelf: 'center', flexDirection: 'row', alignItems: 'center' },
  icon: { marginRight: 10 },
  column: { alignSelf: 'center' },
}));
