import { Gesture, type PanGestureHandlerEventPayload } from 'react-native-gesture-handler';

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

/** A one-finger pan whose handlers run in JavaScript. */
export function createPan(testID: string, { onTouch, onMove, onRelease }: Handlers) {
  return Gesture.Pan()
    .withTestId(testID)
    .runOnJS(true)
    .maxPointers(1)
    .onBegin((event) => {
      clearTimeout(forgetPan);
      panned = false;
      onTouch?.(event);
    })
    .onStart((event) => {
      panned = true;
      onMove(event);
    })
    .onUpdate(onMove)
    .onEnd((event, completed) => {
      forgetPan = setTimeout(() => (panned = false), STRAY_PRESS_MS);
      onRelease(event, completed);
    });
}

/** Whether a pan went far or fast enough to count, and which way: -1, 0 or 1. */
export function swipeDirection(distance: number, velocity: number, threshold: number) {
  const projected = distance + velocity * 0.15;
  return Math.abs(projected) > threshold && projected * distance > 0 ? Math.sign(distance) : 0;
}
