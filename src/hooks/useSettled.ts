import { startTransition, useEffect, useState } from 'react';
import { MOTION_MS } from '../constants/scales';

/**
 * Follows a value once the screen has come to rest, in a render that a tap can interrupt.
 * Undefined until the first rest. For drawing ahead what the user may need next.
 */
export function useSettled<Value>(value: Value): Value | undefined {
  const [settled, setSettled] = useState<Value>();
  useEffect(() => {
    const timer = setTimeout(() => startTransition(() => setSettled(value)), MOTION_MS);
    return () => clearTimeout(timer);
  }, [value]);
  return settled;
}
