import { useState } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { RADIUS, SPACE, TEXT_GROWTH, TYPE } from '../../theme/scales';
import { themedStyles, useTheme } from '../../theme/useTheme';
import { Caption } from '../basics/Caption';
import { Text } from '../basics/Text';

interface Props extends TextInputProps {
  label: string;
  value: string;
  error?: string;
}

/** A labelled field in a well. With `maxLength` it shows a counter. */
export function TextField({ label, error, style, ...input }: Props) {
  const styles = useStyles();
  const { colors, dark } = useTheme();
  const [focused, setFocused] = useState(false);
  return (
    <View style={[styles.well, focused && styles.focused]}>
      <View style={styles.captions}>
        <Caption aria-hidden growth="large" style={styles.label}>
          {label}
        </Caption>
        {input.maxLength !== undefined && (
          <Caption growth="large">{`${input.value.length}/${input.maxLength}`}</Caption>
        )}
      </View>
      <TextInput
        aria-label={label}
        maxFontSizeMultiplier={TEXT_GROWTH.full}
        keyboardAppearance={dark ? 'dark' : 'light'}
        placeholderTextColor={colors.muted}
        cursorColor={colors.accent}
        textAlignVertical="top"
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        style={[styles.input, style]}
        {...input}
      />
      {error !== undefined && (
        <Text role="alert" variant="label" tone="danger" style={styles.error}>
          {error}
        </Text>
      )}
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  well: {
    paddingTop: SPACE.sm,
    borderRadius: RADIUS.button,
    borderWidth: 2,
    borderColor: colors.well,
    backgroundColor: colors.well,
  },
  focused: { borderColor: colors.accent },
  captions: { flexDirection: 'row', paddingHorizontal: SPACE.md },
  label: { flex: 1 },
  error: { paddingHorizontal: SPACE.md, paddingBottom: SPACE.sm },
  input: {
    ...TYPE.body,
    minHeight: 44,
    paddingHorizontal: SPACE.md,
    paddingTop: SPACE.xs,
    paddingBottom: SPACE.sm,
    color: colors.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
}));
