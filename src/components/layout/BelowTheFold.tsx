import type { PropsWithChildren } from 'react';
import { usePainted } from '../../hooks/usePainted';

/** For cards that start below a phone's screen: they follow its first paint. */
export function BelowTheFold({ children }: PropsWithChildren) {
  return usePainted() && children;
}
