import { useLayoutEffect, useMemo } from 'react';
import {
  Gesture,
  type PanGesture,
  type PanGestureHandlerEventPayload,
} from 'react-native-gesture-handler';

type Handler = (event: PanGestureHandlerEventPayload) => void;

interface Handlers {
  onTouch?: Handler;
  onMove: Handler;
  /** `completed` is false when the system took the touch away. */
  onRelease(event: PanGestureHandlerEventPayload, completed: boolean): void;
}

const STRAY_PRESS_MS = 300;

let panned = false;
let forgetPan: ReturnType<typeof setTimeout> | undefined;

/** Releasing a mouse after a pan also clicks whatever the pan began on. True for that click. */
export const isEndOfPan = () => panned;

export type PanSetup = (pan: PanGesture) => PanGesture;

function createPan(setUp: PanSetup, enabled: boolean) {
  let handlers: Handlers | undefined;
  const gesture = setUp(Gesture.Pan())
    .enabled(enabled)
    .runOnJS(true)
    .maxPointers(1)
    .onBegin((event) => {
      clearTimeout(forgetPan);
      panned = false;
      handlers?.onTouch?.(event);
    })
    .onStart((event) => {
      panned = true;
      handlers?.onMove(event);
    })
    .onUpdate((event) => handlers?.onMove(event))
    .onEnd((event, completed) => {
      forgetPan = setTimeout(() => (panned = false), STRAY_PRESS_MS);
      handlers?.onRelease(event, completed);
    });
  return { gesture, setHandlers: (latest: Handlers) => void (handlers = latest) };
}

/** A one-finger pan that is made once, and calls the latest render's handlers in JavaScript. */
export function usePan(setUp: PanSetup, enabled: boolean, handlers: Handlers) {
  const { gesture, setHandlers } = useMemo(() => createPan(setUp, enabled), [setUp, enabled]);
  useLayoutEffect(() => setHandlers(handlers));
  return gesture;
}

/** Whether a pan went far or fast enough to count, and which way: -1, 0 or 1. */
export function swipeDirection(distance: number, velocity: number, threshold: number) {
  const projected = distance + velocity * 0.15;
  return Math.abs(projected) > threshold && projected * distance > 0 ? Math.sign(distance) : 0;
}
