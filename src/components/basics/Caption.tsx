import type { ComponentProps } from 'react';
import { Text } from './Text';

/** Small, muted text. */
export function Caption(props: ComponentProps<typeof Text>) {
  return <Text variant="caption" tone="muted" {...props} />;
}
