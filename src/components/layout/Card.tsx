import { LinearGradient } from 'expo-linear-gradient';
import { memo, type ComponentPropsWithRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACE } from '../../theme/scales';
import { themedStyles, useTheme } from '../../theme/useTheme';
import { Text } from '../basics/Text';

interface Props extends ComponentPropsWithRef<typeof View> {
  title?: string;
  /** For a screen's main card: a faint diagonal wash of the accent. */
  washed?: boolean;
  dense?: boolean;
}

export function Card({ title, washed, dense, style, children, ...rest }: Props) {
  const styles = useStyles();
  return (
    <View style={[styles.card, dense && styles.dense, style]} {...rest}>
      {washed && <Wash />}
      {title !== undefined && (
        <Text role="heading" variant="cardTitle">
          {title}
        </Text>
      )}
      {children}
    </View>
  );
}

const Wash = memo(function Wash() {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <LinearGradient
      colors={[colors.wash, colors.card]}
      locations={[0, 0.7]}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={[StyleSheet.absoluteFill, styles.wash]}
    />
  );
});

const useStyles = themedStyles(({ colors, cardShadow }) => ({
  card: {
    padding: SPACE.lg,
    gap: SPACE.md,
    borderRadius: RADIUS.card,
    backgroundColor: colors.card,
    boxShadow: cardShadow,
  },
  dense: { padding: SPACE.md, gap: SPACE.sm },
  wash: { borderRadius: RADIUS.card, pointerEvents: 'none' },
}));
