import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { RADIUS, SPACE } from '../../theme/scales';
import { useTheme } from '../../theme/useTheme';
import { Icon } from '../basics/Icon';
import { Text } from '../basics/Text';
import { CloseButton } from '../controls/IconButton';
import { PillButton } from '../controls/PillButton';

interface Props {
  title: string;
  detail?: string;
  tone?: keyof typeof TONES;
  /** The first is the one to take. */
  actions?: readonly { label: string; onPress(): void }[];
  onDismiss?(): void;
}

const TONES = {
  fault: { hue: 'danger', icon: 'alert-circle', role: 'alert' },
  offer: { hue: 'accent', icon: 'shield-checkmark', role: 'alert' },
  done: { hue: 'accent', icon: 'checkmark-circle', role: 'status' },
} as const;

/** Something that the user has to know, and what to do about it. */
export function Banner({ title, detail, tone = 'fault', actions = [], onDismiss }: Props) {
  const { hue, icon, role } = TONES[tone];
  const { tint, ink } = useTheme().hues[hue];
  useAnnouncement(detail ? `${title}. ${detail}` : title, { atOnce: true });
  return (
    <View role={role} style={[styles.banner, { backgroundColor: tint }]}>
      <Icon name={icon} size={22} color={ink} style={styles.icon} />
      <View style={styles.body}>
        <View style={styles.words}>
          <Text variant="strong">{title}</Text>
          {detail !== undefined && <Text variant="caption">{detail}</Text>}
        </View>
        <View style={styles.actions}>
          {actions.map((action, index) => (
            <PillButton key={index} filled={index === 0} {...action} />
          ))}
        </View>
      </View>
      {onDismiss && <CloseButton label="Dismiss" onPress={onDismiss} />}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.xs,
    borderRadius: RADIUS.button,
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
  actions: { flexDirection: 'row', flexWrap: 'wrap', flexShrink: 1, columnGap: SPACE.sm },
});
