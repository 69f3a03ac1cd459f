import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { Caption } from '../../components/basics/Caption';
import { IconCircle } from '../../components/basics/IconCircle';
import { Text } from '../../components/basics/Text';
import { Meter } from '../../components/charts/Meter';
import { Tappable } from '../../components/controls/Tappable';
import { Card } from '../../components/layout/Card';
import { Spread } from '../../components/layout/Spread';
import { STATUS_INFO } from '../../constants/statuses';
import { allowancesOn } from '../../core/allowances';
import { yearOf } from '../../core/dates';
import type { DaySource } from '../../core/day';
import { SPACE } from '../../theme/scales';
import { useTheme } from '../../theme/useTheme';
import type { DateKey } from '../../types/model';

/** Each allowance in its year that holds the date. Nothing, while there are none. */
export function AllowancesCard({
  source,
  date,
  title = 'Allowances',
}: {
  source: DaySource;
  date: DateKey;
  title?: string;
}) {
  const navigation = useNavigation();
  const { hues } = useTheme();
  const all = allowancesOn(source, date);
  if (all.length === 0) return null;

  return (
    <Card title={title}>
      {all.map(({ allowance, usage, year, balance, detail }, index) => {
        const [status = 'LEAVE'] = allowance.statuses;
        const { taken = 0, planned = 0, left = 0 } = usage ?? {};
        const whole = Math.max(1, allowance.days, taken + planned);
        return (
          <Tappable
            key={index}
            testID={`allowance-${index}`}
            accessibilityHint="Changes this allowance"
            onPress={() => navigation.navigate('Allowance', { allowance, index })}
            style={styles.row}
          >
            <IconCircle icon={STATUS_INFO[status].icon} hue={status} />
            <View style={styles.words}>
              <Spread>
                <Text variant="strong" style={styles.name}>
                  {allowance.name}
                </Text>
                <Text variant="strong" tone={left < 0 ? 'danger' : 'text'}>
                  {balance}
                </Text>
              </Spread>
              <Meter
                parts={[
                  { share: taken / whole, color: hues[status].fill },
                  { share: planned / whole, color: hues[status].planned },
                ]}
              />
              <Caption>
                {year === `${yearOf(source.today)}` ? detail : `${detail}\n${year}`}
              </Caption>
            </View>
          </Tappable>
        );
      })}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
  words: { flex: 1, gap: SPACE.xs },
  name: { flexShrink: 1 },
});
