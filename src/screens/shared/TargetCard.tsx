import { StyleSheet, View } from 'react-native';
import { Caption } from '../../components/basics/Caption';
import { Icon } from '../../components/basics/Icon';
import { IconCircle } from '../../components/basics/IconCircle';
import { Text } from '../../components/basics/Text';
import { SegmentBar } from '../../components/charts/SegmentBar';
import { Tappable } from '../../components/controls/Tappable';
import { Card } from '../../components/layout/Card';
import { Spread } from '../../components/layout/Spread';
import type { TargetCardText } from '../../core/target/card';
import { SIZE, SPACE } from '../../theme/scales';
import { useTheme } from '../../theme/useTheme';

interface Props {
  card: TargetCardText;
  testID: string;
  oneLine?: boolean;
  onPress?(): void;
}

const MOODS = {
  good: { icon: 'checkmark', hue: 'green' },
  open: { icon: 'flag', hue: 'WFO' },
  late: { icon: 'alert', hue: 'amber' },
  neutral: { icon: 'time', hue: 'neutral' },
} as const;

/** Where the user stands against the office target. */
export function TargetCard({ card, testID, oneLine, onPress }: Props) {
  const { hues, colors } = useTheme();
  const { icon, hue } = MOODS[card.mood];
  const fills = {
    done: hues.WFO.fill,
    planned: hues.WFO.planned,
    met: hues.green.fill,
    short: hues.amber.fill,
    empty: colors.well,
  };
  const chevron = onPress && <Icon name="chevron-forward" size={17} color={colors.muted} />;

  const content = oneLine ? (
    <Card style={[styles.row, styles.line]}>
      <Icon name={icon} size={18} color={hues[hue].ink} />
      <Text testID="target-headline" variant="strong" growth="large" style={styles.words}>
        {card.headline}
      </Text>
      {chevron}
    </Card>
  ) : (
    <Card style={styles.card}>
      <View style={styles.row}>
        <IconCircle icon={icon} hue={hue} />
        <View style={styles.words}>
          <Text testID="target-headline" variant="cardTitle" growth="large">
            {card.headline}
          </Text>
          <Caption growth="large">{card.caption}</Caption>
        </View>
        {chevron}
      </View>
      {card.bar.length > 0 && <SegmentBar colors={card.bar.map((part) => fills[part])} />}
      {Boolean(card.detail ?? card.tally) && (
        <Spread>
          {[card.detail, card.tally].map((text, index) => (
            <Caption key={index} growth="large" style={styles.detail}>
              {text}
            </Caption>
          ))}
        </Spread>
      )}
      {card.notes?.map((note, index) => (
        <Caption key={index} growth="large" style={styles.note}>
          {note}
        </Caption>
      ))}
    </Card>
  );

  return onPress ? (
    <Tappable testID={testID} accessibilityHint="Changes the office target" onPress={onPress}>
      {content}
    </Tappable>
  ) : (
    <View testID={testID} accessible>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: 10, gap: SPACE.sm },
  line: { minHeight: SIZE.touch, paddingVertical: SPACE.xs },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
  words: { flex: 1 },
  detail: { flexShrink: 1 },
  note: { marginTop: -SPACE.xs },
});
