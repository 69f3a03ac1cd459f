import type { Status } from '../types/model';

export const STATUSES: readonly Status[] = ['WFH', 'WFO', 'LEAVE', 'OTHER'];

/** `label` is for buttons and figures, `words` for sentences and screen readers. */
export const STATUS_INFO = {
  WFH: { label: 'WFH', words: 'work from home', icon: 'home' },
  WFO: { label: 'WFO', words: 'work from office', icon: 'business' },
  LEAVE: { label: 'Leave', words: 'leave', icon: 'sunny' },
  OTHER: { label: 'Other', words: 'other', icon: 'shapes' },
} as const satisfies Record<Status, unknown>;
