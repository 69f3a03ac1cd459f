import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { DOUBLE_TAP_MS } from '../../constants/limits';

const MOUNTING = Symbol();

/**
 * Covers its parent for a moment each time `after` changes or, without one, when it mounts. Where a
 * tap puts another control under the finger, the second half of a double tap lands here instead.
 */
export function TapShield({ after = MOUNTING }: { after?: unknown }) {
  const [settledOn, settleOn] = useState(after === MOUNTING ? undefined : after);
  useEffect(() => {
    const timer = setTimeout(() => settleOn(after), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, [after]);
  return settledOn !== after && <View collapsable={false} style={StyleSheet.absoluteFill} />;
}
