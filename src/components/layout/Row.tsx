import type { PropsWithChildren, ReactNode } from 'react';
import {
  Platform,
  Pressable,
  StyleSheet,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { Switch } from 'react-native-paper';
import { usePaperTheme } from '../../theme/paperTheme';
import { SIZE, SPACE } from '../../theme/scales';
import type { HueName } from '../../theme/types';
import { useTheme } from '../../theme/useTheme';
import { Caption } from '../basics/Caption';
import { Icon, type IconName } from '../basics/Icon';
import { IconCircle } from '../basics/IconCircle';
import { Text } from '../basics/Text';
import { Tappable } from '../controls/Tappable';
import { Spread } from './Spread';

interface RowProps {
  icon: IconName;
  hue: HueName;
  title: string;
  caption?: ReactNode;
}

/** An icon, a title with its caption, and a control at the end. */
export function Row({
  icon,
  hue,
  title,
  caption,
  snug,
  children,
}: PropsWithChildren<RowProps & { snug?: boolean }>) {
  return (
    <View style={styles.row}>
      <IconCircle icon={icon} hue={hue} />
      <View style={[styles.words, snug && styles.snug]}>
        <Text variant="strong" tone={hue === 'danger' ? 'danger' : 'text'}>
          {title}
        </Text>
        {caption !== undefined && <Caption>{caption}</Caption>}
      </View>
      {children}
    </View>
  );
}

/** For a wide control, which drops under the title where the two do not fit side by side. */
export function FieldRow({ children, ...row }: PropsWithChildren<RowProps>) {
  return (
    <Spread style={styles.field}>
      <Row snug {...row} />
      {children}
    </Spread>
  );
}

interface LinkProps extends RowProps {
  onPress(): void;
  disabled?: boolean;
  /** For a row that unfolds what is beneath it. */
  expanded?: boolean;
  spokenLabel?: string;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

export function LinkRow({
  onPress,
  disabled,
  expanded,
  spokenLabel,
  style,
  testID,
  ...row
}: LinkProps) {
  const { colors } = useTheme();
  return (
    <Tappable
      testID={testID}
      disabled={disabled}
      aria-expanded={expanded}
      aria-label={spokenLabel}
      style={style}
      onPress={onPress}
    >
      <Row {...row}>
        <Icon name={expanded ? 'chevron-down' : 'chevron-forward'} size={17} color={colors.muted} />
      </Row>
    </Tappable>
  );
}

interface ToggleProps {
  value: boolean;
  onChange(value: boolean): void;
}

export function SwitchRow({
  value,
  onChange,
  testID,
  ...row
}: RowProps & ToggleProps & { testID?: string }) {
  return (
    <Row {...row}>
      {/* The whole row is the touch target; screen readers get the switch alone. */}
      <Pressable
        aria-hidden
        tabIndex={-1}
        onPress={() => onChange(!value)}
        style={StyleSheet.absoluteFill}
      />
      <Switch
        theme={usePaperTheme()}
        testID={testID}
        // A phone's Switch does not translate aria-label.
        accessibilityLabel={row.title}
        value={value}
        onValueChange={onChange}
        style={styles.switch}
      />
    </Row>
  );
}

export function CheckRow({ label, value, onChange }: ToggleProps & { label: string }) {
  const { colors } = useTheme();
  return (
    <Tappable
      role="checkbox"
      aria-checked={value}
      onPress={() => onChange(!value)}
      style={styles.row}
    >
      <Icon
        name={value ? 'checkbox' : 'square-outline'}
        size={26}
        color={value ? colors.accent : colors.muted}
      />
      <Text style={styles.words}>{label}</Text>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    minHeight: SIZE.touch,
    maxWidth: '100%',
  },
  words: { flexGrow: 1, flexShrink: 1 },
  // A phone's switch has its own size; a browser's is tiny unless given one.
  switch: { alignSelf: 'center', height: Platform.select({ web: 24 }) },
  // On a phone, growing words would stretch their row and always push the control down.
  snug: { flexGrow: 0 },
  field: { rowGap: SPACE.sm },
});
