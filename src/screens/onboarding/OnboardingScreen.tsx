import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { ScrollView, View } from 'react-native';
import { Button } from '../../components/controls/Button';
import { Banner } from '../../components/feedback/Banner';
import { Pager } from '../../components/gestures/Pager';
import { TapShield } from '../../components/gestures/TapShield';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useActions, useServices } from '../../hooks/useAppStore';
import { useLayout } from '../../hooks/useLayout';
import { useTask } from '../../hooks/useTask';
import { RADIUS, SIZE, SPACE } from '../../theme/scales';
import { themedStyles } from '../../theme/useTheme';
import { OnboardingPage, PAGES } from './OnboardingPage';

const LAST_PAGE = PAGES.length - 1;

export function OnboardingScreen() {
  const styles = useStyles();
  const navigation = useNavigation();
  const { updateSettings, enableReminder, pickImport } = useActions();
  const { insets, width } = useLayout();
  const { run, failure } = useTask();
  const [page, setPage] = useState(0);
  const firstDayOfWeek = useServices().device.firstDayOfWeek();
  const finish = () => updateSettings({ onboardingDone: true, firstDayOfWeek });
  const position = `Page ${page + 1} of ${PAGES.length}`;
  useAnnouncement(position);

  async function restore() {
    const source = await pickImport();
    if (!source) return;
    // For a file that brings no settings of its own.
    void updateSettings({ firstDayOfWeek });
    navigation.navigate('Import', { source });
  }

  return (
    <View
      style={[styles.screen, { paddingTop: insets.top, paddingBottom: insets.bottom + SPACE.md }]}
    >
      <ScrollView
        tabIndex={0}
        contentContainerStyle={styles.middle}
        showsVerticalScrollIndicator={false}
      >
        <Pager
          index={page}
          lastIndex={LAST_PAGE}
          width={width + 2 * SPACE.lg}
          onChange={setPage}
          renderPage={(index) => <OnboardingPage index={index} />}
        />
        <View accessible role="img" aria-label={position} style={styles.dots}>
          {PAGES.map((_, index) => (
            <View key={index} style={[styles.dot, index === page && styles.currentDot]} />
          ))}
        </View>
      </ScrollView>
      <View style={[styles.restore, { width }]}>
        {page === 0 && failure && <Banner {...failure} />}
        {page === 0 && (
          <Button
            testID="restore-backup"
            label="Restore a backup"
            look="plain"
            onPress={() => run(restore)}
          />
        )}
      </View>
      <View style={[styles.buttons, { width }]}>
        {page === LAST_PAGE && (
          <Button label="Skip" look="tinted" onPress={finish} style={styles.button} />
        )}
        <Button
          label={page === LAST_PAGE ? 'Enable' : 'Next'}
          onPress={() =>
            page === LAST_PAGE ? run(() => enableReminder().then(finish)) : setPage(page + 1)
          }
          style={styles.button}
        />
        <TapShield after={page} />
      </View>
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  screen: { flex: 1, alignItems: 'center', backgroundColor: colors.page },
  middle: { flexGrow: 1, justifyContent: 'center', paddingBottom: SPACE.md },
  dots: { flexDirection: 'row', alignSelf: 'center', gap: 6 },
  dot: { width: 8, height: 8, borderRadius: RADIUS.round, backgroundColor: colors.line },
  currentDot: { width: 24, backgroundColor: colors.accent },
  restore: { minHeight: SIZE.touch, marginBottom: SPACE.xs },
  buttons: { flexDirection: 'row', gap: SPACE.sm },
  button: { flex: 1 },
}));
