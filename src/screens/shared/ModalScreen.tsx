import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { CloseButton } from '../../components/controls/IconButton';
import { TapShield } from '../../components/gestures/TapShield';
import { Cards, Page, type PageProps } from '../../components/layout/Page';
import { useLayout } from '../../hooks/useLayout';
import { SPACE } from '../../theme/scales';

interface Props extends PageProps {
  /** Stays in view under the title. */
  header?: ReactNode;
  /** Stays in view under the cards, and above the keyboard. */
  footer?: ReactNode;
  /** A list that does its own scrolling, in place of the cards. */
  list?: ReactNode;
}

/** A screen that covers the tabs, with Close in its title row. */
export function ModalScreen({ title, actions, header, footer, list, children }: Props) {
  const navigation = useNavigation();
  const { insets, width } = useLayout();
  return (
    <Page
      takesFocus
      title={title}
      actions={
        <>
          {actions}
          <CloseButton onPress={navigation.goBack} />
        </>
      }
    >
      {header && <View style={[styles.header, { width }]}>{header}</View>}
      {list ?? <Cards clearance={footer ? 0 : insets.bottom}>{children}</Cards>}
      {footer && (
        <View style={[styles.footer, { width, paddingBottom: insets.bottom + SPACE.md }]}>
          {footer}
          <TapShield />
        </View>
      )}
    </Page>
  );
}

const styles = StyleSheet.create({
  header: { alignSelf: 'center', paddingBottom: SPACE.sm, gap: SPACE.xs },
  footer: { alignSelf: 'center', paddingTop: SPACE.sm, gap: SPACE.sm },
});
