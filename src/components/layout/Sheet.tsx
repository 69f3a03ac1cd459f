import { useLayoutEffect, useMemo, type PropsWithChildren, type ReactNode } from 'react';
import { Animated, Pressable, StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useLayout } from '../../hooks/useLayout';
import { RADIUS, SIZE, SPACE } from '../../theme/scales';
import { useMotion } from '../../theme/useMotion';
import { themedStyles } from '../../theme/useTheme';
import { ArrivalHeading } from '../basics/ArrivalHeading';
import { Caption } from '../basics/Caption';
import { CloseButton } from '../controls/IconButton';
import { swipeDirection, usePan, type PanSetup } from '../gestures/pan';
import { FormScroll } from './FormScroll';

interface Props extends PropsWithChildren {
  title: string;
  subtitle?: string;
  footer: ReactNode;
  onClose(): void;
  /** Once this is given, the sheet sinks out of view and then calls it. */
  onSunk?(): void;
}

const SWIPE_DOWN: PanSetup = (pan) => pan.withTestId('sheet-swipe').activeOffsetY(8);
const DISMISS_DISTANCE = 90;

/** The body of a transparent modal. Close, the backdrop and a swipe all ask to close it. */
export function Sheet({ title, subtitle, footer, onClose, onSunk, children }: Props) {
  const styles = useStyles();
  const { insets, width, height } = useLayout();
  const [drop, moveTo] = useMotion(height);
  const shade = useMemo(
    () => drop.interpolate({ inputRange: [0, height], outputRange: [1, 0] }),
    [drop, height],
  );

  useLayoutEffect(() => moveTo(onSunk ? height : 0, onSunk), [height, moveTo, onSunk]);

  const pan = usePan(SWIPE_DOWN, true, {
    onMove: ({ translationY }) => drop.setValue(Math.max(0, translationY)),
    onRelease({ translationY, velocityY }, completed) {
      if (completed && swipeDirection(translationY, velocityY, DISMISS_DISTANCE) > 0) onClose();
      // The screen may refuse to go, so the sheet always returns to its place.
      moveTo(0);
    },
  });

  return (
    <View style={[styles.screen, { paddingTop: insets.top + SPACE.sm }, onSunk && styles.sinking]}>
      <Animated.View style={[StyleSheet.absoluteFill, styles.scrim, { opacity: shade }]} />
      <Pressable
        testID="sheet-backdrop"
        aria-hidden
        tabIndex={-1}
        onPress={onClose}
        style={StyleSheet.absoluteFill}
      />
      <Animated.View
        role="dialog"
        aria-label={subtitle ? `${title} ${subtitle}` : title}
        onAccessibilityEscape={onClose}
        style={[
          styles.sheet,
          {
            width: width + 2 * SPACE.lg,
            paddingBottom: Math.max(insets.bottom, SPACE.md),
            transform: [{ translateY: drop }],
          },
        ]}
      >
        <GestureDetector gesture={pan}>
          <View testID="sheet-handle" style={styles.top}>
            <View style={styles.grabber} />
            <View style={styles.titles}>
              <ArrivalHeading variant="heading">{title}</ArrivalHeading>
              {subtitle !== undefined && <Caption growth="large">{subtitle}</Caption>}
            </View>
          </View>
        </GestureDetector>
        {/* Outside the swipe, which in an iOS modal would not cancel a press. */}
        <View style={styles.close}>
          <CloseButton onPress={onClose} />
        </View>
        <FormScroll contentContainerStyle={styles.body}>{children}</FormScroll>
        <View style={styles.footer}>{footer}</View>
      </Animated.View>
    </View>
  );
}

/** The line under Save. It always takes its room, so that Save has one place. */
export function UnderSave({ children }: PropsWithChildren) {
  return <View style={useStyles().underSave}>{children}</View>;
}

const useStyles = themedStyles(({ colors }) => ({
  screen: { flex: 1, justifyContent: 'flex-end', overflow: 'hidden' },
  sinking: { pointerEvents: 'box-only' },
  scrim: { backgroundColor: colors.scrim },
  sheet: {
    alignSelf: 'center',
    flexShrink: 1,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    backgroundColor: colors.card,
  },
  top: { paddingHorizontal: SPACE.lg, paddingTop: SPACE.sm, gap: SPACE.md },
  grabber: {
    alignSelf: 'center',
    width: 36,
    height: 5,
    borderRadius: RADIUS.round,
    backgroundColor: colors.line,
  },
  titles: { minHeight: SIZE.touch, marginRight: SIZE.touch, justifyContent: 'center' },
  close: { position: 'absolute', top: SPACE.xl, right: SPACE.lg },
  underSave: { height: 48, justifyContent: 'center' },
  body: { paddingHorizontal: SPACE.lg, paddingVertical: SPACE.md, gap: SPACE.md },
  footer: { paddingHorizontal: SPACE.lg, gap: SPACE.xs },
}));
