import { useState } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { TapShield } from './TapShield';

/** How far the two halves of a double tap can lie apart. */
const REACH = 40;

let lastTouch = { pageX: -REACH, pageY: -REACH };

/** For `onStartShouldSetResponderCapture`: it takes note of a touch, and leaves it to others. */
export function noteTouch({ nativeEvent: { pageX, pageY } }: GestureResponderEvent) {
  lastTouch = { pageX, pageY };
  return false;
}

/** A TapShield for a whole screen, which covers only the place that was just touched. */
export function FingerShield() {
  const { x, y } = useSafeAreaFrame();
  const [{ pageX, pageY }] = useState(() => lastTouch);
  return (
    <View style={[styles.spot, { left: pageX - x - REACH, top: pageY - y - REACH }]}>
      <TapShield />
    </View>
  );
}

const styles = StyleSheet.create({
  spot: { position: 'absolute', width: 2 * REACH, height: 2 * REACH, pointerEvents: 'box-none' },
});
