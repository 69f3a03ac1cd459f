import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

const DOUBLE_TAP_MS = 300;

/**
 * Covers its parent for a moment after it mounts. Where one tap puts another control under the
 * finger, the second half of a double tap lands here and not on that control.
 */
export function TapShield() {
  const [up, setUp] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setUp(false), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, []);
  return up && <View collapsable={false} style={StyleSheet.absoluteFill} />;
}
