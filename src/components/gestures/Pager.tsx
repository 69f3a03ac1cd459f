import {
  startTransition,
  useEffect,
  useLayoutEffect,
  useMemo,
  useRef,
  useState,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import { Animated, Platform, StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { clamp } from '../../core/numbers';
import { MOTION_MS } from '../../theme/scales';
import { useMotion } from '../../theme/useMotion';
import { swipeDirection, usePan, type PanSetup } from './pan';

interface Props {
  index: number;
  lastIndex: number;
  width: number;
  swipeEnabled?: boolean;
  onChange(index: number): void;
  renderPage(index: number): ReactNode;
}

/** How far a page slides in when a button, not a finger, brought it. */
const NUDGE = 40;
const REST_MS = 2 * MOTION_MS;

const SWIPE: PanSetup = (pan) =>
  pan.withTestId('swipe').activeOffsetX([-12, 12]).failOffsetY([-16, 16]);

const around = (index: number) => [index - 1, index, index + 1];

interface PageProps extends PropsWithChildren {
  offset: Animated.Value;
  place: number;
  width: number;
  current: boolean;
  swiping: boolean;
}

/** Each page moves by itself: TalkBack's touch does not reach a child outside its parent's bounds. */
function Page({ offset, place, width, current, swiping, children }: PageProps) {
  const translateX = useMemo(() => Animated.add(offset, place), [offset, place]);
  return (
    <Animated.View
      collapsable={false}
      aria-hidden={!current}
      style={[
        { width, transform: [{ translateX }] },
        !current && styles.beside,
        !current && !swiping && styles.hidden,
      ]}
    >
      {children}
    </Animated.View>
  );
}

/**
 * Pages that follow the finger. The two neighbours are drawn, hidden, once a page has come to rest,
 * so the next change only has to reveal one. While changes come quickly, none is drawn.
 */
export function Pager({
  index,
  lastIndex,
  width,
  swipeEnabled = true,
  onChange,
  renderPage,
}: Props) {
  // Each page keeps one place on the track, so a change of page moves nothing by itself.
  const [origin] = useState(index);
  const resting = (origin - index) * width;
  const [offset, slideTo] = useMotion(0);
  const [swipe, setSwipe] = useState<'none' | 'held' | 'released'>('none');
  const [restingOn, setRestingOn] = useState<number>();
  const restedAt = useRef(resting);

  useEffect(() => {
    const timer = setTimeout(() => startTransition(() => setRestingOn(index)), REST_MS);
    return () => clearTimeout(timer);
  }, [index]);

  useLayoutEffect(() => {
    const from = restedAt.current;
    restedAt.current = resting;
    if (swipe === 'released') {
      slideTo(resting, () => setSwipe('none'));
    } else if (swipe === 'none' && from !== resting) {
      offset.setValue(resting + Math.sign(from - resting) * NUDGE);
      slideTo(resting);
    }
  }, [offset, resting, slideTo, swipe]);

  const pan = usePan(SWIPE, swipeEnabled, {
    onMove({ translationX }) {
      setSwipe('held');
      offset.setValue(
        resting +
          clamp(translationX, index < lastIndex ? -width : -NUDGE, index > 0 ? width : NUDGE),
      );
    },
    onRelease({ translationX, velocityX }, completed) {
      const step = completed ? swipeDirection(translationX, velocityX, width / 4) : 0;
      setSwipe('released');
      onChange(clamp(index - step, 0, lastIndex));
    },
  });

  const drawn = new Set([
    ...(swipe === 'none' ? [index] : around(index)),
    ...around(index).filter((page) => restingOn !== undefined && around(restingOn).includes(page)),
  ]);
  const pages = [...drawn].filter((page) => page >= 0 && page <= lastIndex).sort((a, b) => a - b);

  return (
    <GestureDetector gesture={pan} touchAction="pan-y">
      <View style={[styles.window, { width }]}>
        {pages.map((page) => (
          <Page
            key={page}
            offset={offset}
            place={(page - origin) * width}
            width={width}
            current={page === index}
            swiping={swipe !== 'none'}
          >
            {renderPage(page)}
          </Page>
        ))}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  window: { overflow: 'hidden' },
  // A phone only clips them, so their views stay ready. A browser's Tab key would reach them.
  hidden: { display: Platform.select({ web: 'none' }) },
  beside: { position: 'absolute', top: 0 },
});
