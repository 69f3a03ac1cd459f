import { createContext, useCallback, useContext, useState } from 'react';
import { Animated, Easing, Platform } from 'react-native';
import { MOTION_MS } from './scales';

export const ReduceMotionContext = createContext(false);

const useNativeDriver = Platform.OS !== 'web';

/** An animated value and the app's one way to move it. Under Reduce Motion it jumps. */
export function useMotion(initial: number) {
  const reduceMotion = useContext(ReduceMotionContext);
  const [value] = useState(() => new Animated.Value(initial, { useNativeDriver }));
  const moveTo = useCallback(
    (toValue: number, onArrive?: () => void) => {
      Animated.timing(value, {
        toValue,
        duration: reduceMotion ? 0 : MOTION_MS,
        easing: Easing.out(Easing.cubic),
        useNativeDriver,
      }).start(({ finished }) => finished && onArrive?.());
    },
    [value, reduceMotion],
  );
  return [value, moveTo] as const;
}
