import { StyleSheet, View } from 'react-native';
import { Text } from '../../components/basics/Text';
import { Donut } from '../../components/charts/Donut';
import { Card } from '../../components/layout/Card';
import { clamp } from '../../core/numbers';
import type { Summary } from '../../core/summary';
import { counted, formatPercent } from '../../core/wording';
import { useLayout } from '../../hooks/useLayout';
import { SPACE } from '../../theme/scales';

export function ShareCard({ summary }: { summary: Summary }) {
  const { counts, planned, officeShare, officeShareSoFar } = summary;
  const { width } = useLayout();
  const soFar = officeShareSoFar === null ? '' : `${formatPercent(officeShareSoFar)} so far · `;
  return (
    <Card washed style={styles.card}>
      <Donut counts={counts} size={clamp(width * 0.35, 100, 150)} />
      <View testID="office-share" accessible style={styles.words}>
        <Text variant="caption" tone="muted" growth="large">
          Office share
        </Text>
        <Text variant="hero" growth="boxed">
          {formatPercent(officeShare)}
        </Text>
        <Text variant="caption" tone="muted" growth="large">
          {`${counts.WFO} of ${counted(counts.WFO + counts.WFH, 'working day')}`}
        </Text>
        {planned > 0 && (
          <Text variant="caption" tone="muted" growth="large">
            {`${soFar}${counted(planned, 'day')} planned`}
          </Text>
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: 20, paddingRight: SPACE.sm },
  words: { flex: 1 },
});
