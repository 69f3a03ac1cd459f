import { View } from 'react-native';
import { IconCircle } from '../../components/basics/IconCircle';
import { Text } from '../../components/basics/Text';
import { Card } from '../../components/layout/Card';
import { STATUS_INFO } from '../../constants/statuses';
import { REMINDER_STATUSES, REMINDER_TEXT } from '../../core/reminderPlan';
import { RADIUS, SPACE } from '../../theme/scales';
import { themedStyles, useTheme } from '../../theme/useTheme';

/** The reminder as it arrives, with its buttons. */
export function ReminderPicture() {
  const styles = useStyles();
  const { hues } = useTheme();
  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <IconCircle icon="notifications" hue="amber" />
        <Text variant="label" growth="boxed" style={styles.fill}>
          {REMINDER_TEXT}
        </Text>
      </View>
      <View style={styles.row}>
        {REMINDER_STATUSES.map((status) => (
          <View
            key={status}
            style={[styles.fill, styles.button, { backgroundColor: hues[status].fill }]}
          >
            <Text variant="label" growth="boxed" centered style={{ color: hues[status].onFill }}>
              {STATUS_INFO[status].label}
            </Text>
          </View>
        ))}
      </View>
    </Card>
  );
}

const useStyles = themedStyles(({ colors, hues }) => ({
  card: {
    width: '96%',
    maxWidth: 320,
    borderWidth: 1,
    borderColor: colors.line,
    boxShadow: hues.accent.glow,
    transform: [{ rotate: '-4deg' }],
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
  fill: { flex: 1 },
  button: { paddingVertical: 10, borderRadius: RADIUS.cell },
}));
