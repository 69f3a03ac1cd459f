import { startTransition, useEffect, useState } from 'react';
import { MOTION_MS } from '../theme/scales';

/**
 * Turns true shortly after mounting, in a render that a tap can interrupt. For work that should
 * not hold up the first paint.
 */
export function useSettled(): boolean {
  const [settled, setSettled] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => startTransition(() => setSettled(true)), MOTION_MS);
    return () => clearTimeout(timer);
  }, []);
  return settled;
}
