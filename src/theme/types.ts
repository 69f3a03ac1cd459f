import type { Status } from '../types/model';

/** One colour in each strength that the app draws it in. */
export interface Hue {
  fill: string;
  onFill: string;
  /** Behind an icon or an unselected button. */
  tint: string;
  /** A planned day. */
  faded: string;
  /** The planned part of a bar. */
  planned: string;
  /** An icon on `tint` or `faded`. */
  ink: string;
  /** A box shadow under `fill`. */
  glow: string;
}

export type HueName =
  Status | 'accent' | 'danger' | 'neutral' | 'sky' | 'amber' | 'coral' | 'green';

export interface Theme {
  dark: boolean;
  colors: {
    page: string;
    card: string;
    well: string;
    line: string;
    text: string;
    muted: string;
    /** For a hint that must not pass for a mark. Never for text. */
    faint: string;
    danger: string;
    accent: string;
    wash: string;
    scrim: string;
    frost: string;
    inverse: string;
    onInverse: string;
    inverseAccent: string;
  };
  hues: Record<HueName, Hue>;
  cardShadow: string;
}
