import { INK, WHITE } from './palette';

const channel = (hex: string, index: number) =>
  parseInt(hex.slice(1 + index * 2, 3 + index * 2), 16);

const toHex = (value: number) => Math.round(value).toString(16).padStart(2, '0');

/** An opaque colour that is `share` of `color` and the rest `base`. */
export function mix(color: string, base: string, share: number): string {
  const mixed = [0, 1, 2].map((i) => channel(color, i) * share + channel(base, i) * (1 - share));
  return `#${mixed.map(toHex).join('')}`;
}

export const withAlpha = (color: string, alpha: number) => color + toHex(alpha * 255);

function luminance(hex: string): number {
  const linear = (index: number) => {
    const value = channel(hex, index) / 255;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  };
  return 0.2126 * linear(0) + 0.7152 * linear(1) + 0.0722 * linear(2);
}

/** The WCAG contrast ratio, from 1 to 21. */
export function contrast(a: string, b: string): number {
  const ratio = (luminance(a) + 0.05) / (luminance(b) + 0.05);
  return Math.max(ratio, 1 / ratio);
}

export const textOn = (fill: string) =>
  contrast(fill, WHITE) >= contrast(fill, INK) ? WHITE : INK;
