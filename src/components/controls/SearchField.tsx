import { TextInput, View, type TextInputProps } from 'react-native';
import { RADIUS, SPACE, TEXT_GROWTH, TYPE } from '../../theme/scales';
import { themedStyles, useTheme } from '../../theme/useTheme';
import { Icon } from '../basics/Icon';
import { IconButton } from './IconButton';

export function SearchField({ label, ...input }: TextInputProps & { label: string }) {
  const styles = useStyles();
  const { colors, dark } = useTheme();
  return (
    <View style={styles.field}>
      <Icon name="search" size={18} color={colors.muted} />
      <TextInput
        aria-label={label}
        placeholder={label}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        maxFontSizeMultiplier={TEXT_GROWTH.large}
        keyboardAppearance={dark ? 'dark' : 'light'}
        placeholderTextColor={colors.muted}
        cursorColor={colors.accent}
        style={styles.input}
        {...input}
      />
      {Boolean(input.value) && (
        <IconButton
          icon="close-circle"
          label="Clear the search"
          onPress={() => input.onChangeText?.('')}
        />
      )}
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    paddingLeft: SPACE.md,
    borderRadius: RADIUS.button,
    backgroundColor: colors.card,
  },
  input: {
    ...TYPE.body,
    flex: 1,
    minWidth: 0,
    minHeight: 46,
    color: colors.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
}));
