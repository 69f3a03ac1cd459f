import { View } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { RADIUS, SPACE } from '../../theme/scales';
import { themedStyles, useTheme } from '../../theme/useTheme';
import { Icon } from '../basics/Icon';
import { Text } from '../basics/Text';
import { CloseButton } from '../controls/IconButton';
import { PillButton } from '../controls/PillButton';

interface Props {
  title: string;
  detail?: string;
  action?: { label: string; onPress(): void };
  onDismiss?(): void;
}

/** Something went wrong, and what to do about it. */
export function Banner({ title, detail, action, onDismiss }: Props) {
  const styles = useStyles();
  const { colors } = useTheme();
  useAnnouncement(title, { atOnce: true });
  return (
    <View role="alert" style={styles.banner}>
      <Icon name="alert-circle" size={22} color={colors.danger} style={styles.icon} />
      <View style={styles.body}>
        <View style={styles.words}>
          <Text variant="strong">{title}</Text>
          {detail !== undefined && <Text variant="caption">{detail}</Text>}
        </View>
        {action && <PillButton filled {...action} />}
      </View>
      {onDismiss && <CloseButton label="Dismiss" onPress={onDismiss} />}
    </View>
  );
}

const useStyles = themedStyles(({ hues }) => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.xs,
    borderRadius: RADIUS.button,
    backgroundColor: hues.danger.tint,
  },
  icon: { marginTop: 10 },
  body: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACE.sm,
  },
  words: { flexGrow: 1, flexShrink: 1, flexBasis: 150, paddingVertical: 11, gap: 2 },
}));
