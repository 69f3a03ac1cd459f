import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Chip } from 'react-native-paper';
import { Caption } from '../../components/basics/Caption';
import { Icon, type IconName } from '../../components/basics/Icon';
import { Text } from '../../components/basics/Text';
import { TapShield } from '../../components/gestures/TapShield';
import { usePaperTheme } from '../../theme/paperTheme';
import { RADIUS, SPACE, TEXT_GROWTH, TYPE } from '../../theme/scales';
import type { HueName } from '../../theme/types';
import { useTheme } from '../../theme/useTheme';

interface Look {
  label: string;
  icon?: IconName;
  hue?: HueName;
}

function Choice({
  label,
  icon,
  hue,
  spokenLabel,
  chevron,
  onPress,
}: Look & { spokenLabel?: string; chevron?: IconName; onPress(): void }) {
  const { hues, colors } = useTheme();
  const color = hue ? hues[hue].onFill : colors.text;
  return (
    <Chip
      theme={usePaperTheme()}
      accessibilityLabel={spokenLabel}
      icon={icon && (() => <Icon name={icon} size={15} color={color} />)}
      maxFontSizeMultiplier={TEXT_GROWTH.large}
      onPress={onPress}
      style={[styles.chip, { backgroundColor: hue ? hues[hue].fill : colors.well }]}
      textStyle={[styles.label, { color }]}
    >
      {chevron ? `${label} ` : label}
      {chevron && <Icon name={chevron} size={13} color={color} />}
    </Chip>
  );
}

interface Props<Value> {
  title: string;
  caption?: string;
  options: readonly (Look & { value: Value })[];
  value: Value;
  onChange(value: Value): void;
}

/** A question and its answer. Tapping the answer lays out the others beneath it. */
export function ChoiceRow<Value>({ title, caption, options, value, onChange }: Props<Value>) {
  const [open, setOpen] = useState(false);
  const chosen = options.find((option) => option.value === value) as Look;
  return (
    <View role="group" aria-label={title} style={styles.question}>
      <View style={styles.row}>
        <View style={styles.words}>
          <Text variant="strong">{title}</Text>
          {caption !== undefined && <Caption>{caption}</Caption>}
        </View>
        <Choice
          {...chosen}
          chevron={open ? 'chevron-up' : 'chevron-down'}
          spokenLabel={`${title}: ${chosen.label}`}
          onPress={() => setOpen(!open)}
        />
      </View>
      {open && (
        <View style={styles.row}>
          {options.map((option, index) => (
            <Choice
              key={index}
              {...option}
              onPress={() => {
                setOpen(false);
                onChange(option.value);
              }}
            />
          ))}
        </View>
      )}
      <TapShield after={open} />
    </View>
  );
}

const styles = StyleSheet.create({
  question: { gap: SPACE.sm },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACE.sm },
  words: { flexGrow: 1, flexShrink: 1 },
  chip: { maxWidth: '100%', borderRadius: RADIUS.round },
  label: { ...TYPE.strong, marginVertical: SPACE.md },
});
