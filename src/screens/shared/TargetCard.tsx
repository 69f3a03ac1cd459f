import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../components/basics/Text';
import { Meter } from '../../components/charts/Meter';
import { Tappable } from '../../components/controls/Tappable';
import { Card } from '../../components/layout/Card';
import { describeProgress, targetProgress } from '../../core/officeTarget';
import { useAppState, useLaggingState, useSetting } from '../../hooks/useAppStore';
import { withAlpha } from '../../theme/color';
import { SPACE } from '../../theme/scales';
import { useTheme } from '../../theme/useTheme';
import type { DateRange } from '../../types/model';

/** Progress towards the office target in a period. Nothing, while no target is set. */
export const TargetCard = memo(function TargetCard({
  testID,
  ...range
}: DateRange & { testID: string }) {
  const navigation = useNavigation();
  const { WFO } = useTheme().hues;
  const target = useSetting('officeTarget');
  const workdays = useSetting('workdays');
  const today = useAppState((state) => state.today);
  const log = useLaggingState((state) => state.log);
  if (!target) return null;

  const progress = targetProgress(log, range, today, workdays, target);
  const { needed, done, planned } = progress;
  return (
    <Tappable
      testID={testID}
      accessibilityHint="Changes the office target"
      onPress={() => navigation.navigate('Target')}
    >
      <Card style={styles.card}>
        <View style={styles.words}>
          <Text variant="strong" style={styles.shrink}>
            {describeProgress(progress)}
          </Text>
          <Text variant="caption" tone="muted" style={styles.shrink}>
            {`${done} of ${needed}${planned > 0 ? ` · ${planned} planned` : ''}`}
          </Text>
        </View>
        <Meter
          parts={[
            { share: needed > 0 ? done / needed : 1, color: WFO.fill },
            { share: needed > 0 ? planned / needed : 0, color: withAlpha(WFO.fill, 0.4) },
          ]}
        />
      </Card>
    </Tappable>
  );
});

const styles = StyleSheet.create({
  card: { paddingVertical: SPACE.md, gap: SPACE.sm },
  words: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACE.sm,
  },
  shrink: { flexShrink: 1 },
});
