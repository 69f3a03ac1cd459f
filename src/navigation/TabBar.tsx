import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { BlurView } from 'expo-blur';
import { memo } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { Icon } from '../components/basics/Icon';
import { Text } from '../components/basics/Text';
import { Tappable } from '../components/controls/Tappable';
import { useLayout } from '../hooks/useLayout';
import { RADIUS, SIZE } from '../theme/scales';
import { themedStyles, useTheme } from '../theme/useTheme';

const TABS = [
  { route: 'Calendar', label: 'Calendar', icon: 'calendar', testID: 'tab-calendar' },
  { route: 'Summary', label: 'Summary', icon: 'pie-chart', testID: 'tab-summary' },
  { route: 'Settings', label: 'Settings', icon: 'settings', testID: 'tab-settings' },
] as const;

// Blurring is slow on Android.
const FROSTED = Platform.OS !== 'android';

interface Props {
  openTab: string | undefined;
  navigation: BottomTabBarProps['navigation'];
}

export const TabBar = memo(function TabBar({ openTab, navigation }: Props) {
  const styles = useStyles();
  const { colors, dark } = useTheme();
  const { tabBarHeight } = useLayout();
  return (
    <View style={[styles.bar, { height: tabBarHeight }]}>
      {FROSTED && (
        <BlurView tint={dark ? 'dark' : 'light'} intensity={60} style={StyleSheet.absoluteFill} />
      )}
      <View style={[StyleSheet.absoluteFill, styles.surface]} />
      <View role="tablist" style={styles.tabs}>
        {TABS.map(({ route, label, icon, testID }) => {
          const open = route === openTab;
          return (
            <Tappable
              key={route}
              testID={testID}
              // VoiceOver has no trait for the tab role, and would read plain text.
              role={Platform.OS === 'ios' ? 'button' : 'tab'}
              aria-label={label}
              aria-selected={open}
              onPress={() => navigation.navigate(route)}
              style={styles.tab}
            >
              <View collapsable={false} style={[styles.tile, open && styles.openTile]}>
                <Icon
                  name={open ? icon : `${icon}-outline`}
                  size={22}
                  color={open ? colors.accent : colors.muted}
                />
              </View>
              <Text variant="tab" growth="large" tone={open ? 'accent' : 'muted'}>
                {label}
              </Text>
            </Tappable>
          );
        })}
      </View>
    </View>
  );
});

const useStyles = themedStyles(({ colors, hues }) => ({
  bar: { position: 'absolute', left: 0, right: 0, bottom: 0, alignItems: 'center' },
  surface: {
    backgroundColor: FROSTED ? colors.frost : colors.card,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: colors.line,
  },
  tabs: { flexDirection: 'row', width: '100%', maxWidth: SIZE.content, height: SIZE.tabBar },
  tab: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: 3 },
  tile: {
    width: 52,
    height: 32,
    borderRadius: RADIUS.cell,
    alignItems: 'center',
    justifyContent: 'center',
  },
  openTile: { backgroundColor: hues.accent.tint },
}));
