import { useNavigation } from '@react-navigation/native';
import type { PropsWithChildren, ReactNode, Ref } from 'react';
import { ScrollView, View, type ViewProps } from 'react-native';
import { SPACE } from '../constants/scales';
import { useLayout } from '../hooks/useLayout';
import { themedStyles, useTheme } from '../hooks/useTheme';
import { Icon, type IconName } from './Icon';
import { CloseButton } from './IconButton';
import { Notices } from './Notices';
import { TapShield } from './TapShield';
import { Text } from './Text';

interface PageProps extends PropsWithChildren {
  title: string;
  icon?: IconName;
  actions?: ReactNode;
}

function Page({ title, icon, actions, children }: PageProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { insets, width, titleHeight } = useLayout();
  return (
    <View style={[styles.page, { paddingTop: insets.top }]}>
      <View style={[styles.titleRow, { width, height: titleHeight }]}>
        {icon && <Icon name={icon} size={25} color={colors.accent} style={styles.icon} />}
        <Text
          role="heading"
          aria-live="polite"
          variant="title"
          growth="boxed"
          numberOfLines={1}
          style={styles.fill}
        >
          {title}
        </Text>
        {actions}
      </View>
      {children}
    </View>
  );
}

interface CardsProps extends PropsWithChildren {
  /** Room to leave under the last card. */
  clearance: number;
  scrollRef?: Ref<ScrollView>;
  onScrollLayout?: ViewProps['onLayout'];
}

function Cards({ clearance, scrollRef, onScrollLayout, children }: CardsProps) {
  const styles = useStyles();
  const { width, gap } = useLayout();
  return (
    <ScrollView
      ref={scrollRef}
      onLayout={onScrollLayout}
      style={styles.fill}
      keyboardShouldPersistTaps="handled"
      showsVerticalScrollIndicator={false}
    >
      <View style={[styles.column, { width, gap, paddingBottom: clearance + gap }]}>
        {children}
      </View>
    </ScrollView>
  );
}

/** A tab: a title row, the app's banners, and cards that scroll under the tab bar. */
export function TabScreen({
  title,
  icon,
  actions,
  ...cards
}: PageProps & Omit<CardsProps, 'clearance'>) {
  const { tabBarHeight } = useLayout();
  return (
    <Page title={title} icon={icon} actions={actions}>
      <Notices />
      <Cards clearance={tabBarHeight} {...cards} />
    </Page>
  );
}

interface ModalProps extends PageProps {
  /** Stays in view under the cards, and above the keyboard. */
  footer?: ReactNode;
  /** A list that does its own scrolling, in place of the cards. */
  list?: ReactNode;
}

/** A screen that covers the tabs, with Close in its title row. */
export function ModalScreen({ title, actions, footer, list, children }: ModalProps) {
  const styles = useStyles();
  const navigation = useNavigation();
  const { insets, width } = useLayout();
  const close = <CloseButton onPress={navigation.goBack} />;
  return (
    <Page
      title={title}
      actions={
        <>
          {actions}
          {close}
        </>
      }
    >
      {list ?? <Cards clearance={footer ? 0 : insets.bottom}>{children}</Cards>}
      {footer && (
        <View
          style={[styles.column, styles.footer, { width, paddingBottom: insets.bottom + SPACE.md }]}
        >
          {footer}
          <TapShield />
        </View>
      )}
    </Page>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  page: { flex: 1, backgroundColor: colors.page },
  fill: { flex: 1 },
  titleRow: { alignSelf: 'center', flexDirection: 'row', alignItems: 'center' },
  icon: { marginRight: 10 },
  column: { alignSelf: 'center' },
  footer: { paddingTop: SPACE.sm, gap: SPACE.sm },
}));
