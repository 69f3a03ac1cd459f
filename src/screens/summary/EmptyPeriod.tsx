import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { Icon } from '../../components/basics/Icon';
import { Text } from '../../components/basics/Text';
import { Button } from '../../components/controls/Button';
import { Card } from '../../components/layout/Card';
import { STATUS_INFO } from '../../constants/statuses';
import { useLayout } from '../../hooks/useLayout';
import { RADIUS, SPACE } from '../../theme/scales';
import { themedStyles, useTheme } from '../../theme/useTheme';
import type { MonthKey } from '../../types/model';

const PICTURE = [null, 'WFH', null, null, null, 'WFO', 'LEAVE', null, null] as const;

export function EmptyPeriod({ month }: { month: MonthKey }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const { hues } = useTheme();
  const { compact } = useLayout();
  const side = compact ? 36 : 54;
  return (
    <Card washed style={[styles.card, !compact && styles.roomy]}>
      <View aria-hidden style={[styles.picture, { width: 3 * (side + SPACE.sm) }]}>
        {PICTURE.map((status, index) => (
          <View
            key={index}
            style={[
              styles.tile,
              { width: side, height: side },
              status ? { backgroundColor: hues[status].faded } : styles.blank,
            ]}
          >
            {status && (
              <Icon name={STATUS_INFO[status].icon} size={side / 2} color={hues[status].ink} />
            )}
          </View>
        ))}
      </View>
      <View style={styles.words}>
        <Text role="heading" variant={compact ? 'cardTitle' : 'heading'} centered>
          No days marked in this period
        </Text>
        <Text tone="muted" centered>
          Mark a day and its totals show up here.
        </Text>
      </View>
      <Button
        label="Go to calendar"
        onPress={() => navigation.navigate('Tabs', { screen: 'Calendar', params: { month } })}
      />
    </Card>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  card: { alignItems: 'center' },
  roomy: { paddingVertical: SPACE.xxl, gap: SPACE.xl },
  picture: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: SPACE.sm,
    transform: [{ rotate: '-6deg' }],
  },
  tile: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.cell },
  blank: { borderWidth: 2, borderStyle: 'dashed', borderColor: colors.line },
  words: { alignSelf: 'stretch', gap: SPACE.xs },
}));
