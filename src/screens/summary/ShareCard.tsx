import { StyleSheet, View } from 'react-native';
import { Caption } from '../../components/basics/Caption';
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
        <Caption growth="large">Office share</Caption>
        <Text variant="hero" growth="boxed">
          {formatPercent(officeShare)}
        </Text>
        <Caption growth="large">
          {`${counts.WFO} of ${counted(counts.WFO + counts.WFH, 'working day')}`}
        </Caption>
        {planned > 0 && (
          <Caption growth="large">{`${soFar}${counted(planned, 'day')} planned`}</Caption>
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: 20, paddingRight: SPACE.sm },
  words: { flex: 1 },
});
