import { StyleSheet, Text as NativeText, type TextProps } from 'react-native';
import { TEXT_GROWTH, TYPE } from '../../theme/scales';
import { themedStyles } from '../../theme/useTheme';

interface Props extends TextProps {
  variant?: keyof typeof TYPE;
  tone?: 'text' | 'muted' | 'accent' | 'danger';
  growth?: keyof typeof TEXT_GROWTH;
  centered?: boolean;
}

export function Text({ variant = 'body', tone = 'text', growth, centered, style, ...rest }: Props) {
  const styles = useStyles();
  return (
    <NativeText
      maxFontSizeMultiplier={
        TEXT_GROWTH[growth ?? (TYPE[variant].fontSize >= 20 ? 'large' : 'full')]
      }
      style={[variants[variant], styles[tone], centered && styles.centered, style]}
      {...rest}
    />
  );
}

const variants = StyleSheet.create(TYPE);

const useStyles = themedStyles(({ colors }) => ({
  text: { color: colors.text },
  muted: { color: colors.muted },
  accent: { color: colors.accent },
  danger: { color: colors.danger },
  centered: { textAlign: 'center' },
}));
