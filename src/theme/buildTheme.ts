import type { Settings } from '../types/model';
import { mix, textOn, withAlpha } from './color';
import { ACCENTS, BLACK, GREEN, SURFACES, SWATCHES } from './palette';
import type { Hue, Theme } from './types';

export function buildTheme(
  dark: boolean,
  storedAccent: string,
  statusColors: Settings['statusColors'],
): Theme {
  const surfaces = dark ? SURFACES.dark : SURFACES.light;
  const preset = ACCENTS.find(({ light }) => light === storedAccent) ?? ACCENTS[0];
  const accent = dark ? preset.dark : preset.light;

  const hue = (fill: string, tintShare = dark ? 0.18 : 0.15): Hue => ({
    fill,
    onFill: textOn(fill),
    tint: mix(fill, surfaces.card, tintShare),
    faded: mix(fill, surfaces.card, 0.24),
    planned: mix(fill, surfaces.card, 0.42),
    ink: mix(fill, surfaces.text, 0.62),
    glow: `0 4px 12px ${withAlpha(fill, dark ? 0.22 : 0.36)}`,
  });
  // These colours already read as text, so they need no darker ink.
  const textHue = (fill: string): Hue => ({ ...hue(fill, 0.12), ink: fill });

  return {
    dark,
    colors: {
      ...surfaces,
      accent,
      faint: mix(surfaces.muted, surfaces.card, 0.55),
      wash: mix(accent, surfaces.card, 0.09),
      scrim: withAlpha(BLACK, dark ? 0.62 : 0.45),
      frost: withAlpha(surfaces.card, 0.96),
      inverse: surfaces.text,
      onInverse: surfaces.card,
      inverseAccent: dark ? preset.light : preset.dark,
    },
    hues: {
      WFH: hue(statusColors.WFH),
      WFO: hue(statusColors.WFO),
      LEAVE: hue(statusColors.LEAVE),
      OTHER: hue(statusColors.OTHER),
      accent: textHue(accent),
      danger: textHue(surfaces.danger),
      neutral: { ...textHue(surfaces.muted), tint: mix(surfaces.line, surfaces.well, 0.3) },
      sky: hue(SWATCHES.Sky),
      amber: hue(SWATCHES.Amber),
      coral: hue(SWATCHES.Coral),
      green: hue(GREEN),
    },
    cardShadow: `0 4px 16px ${dark ? withAlpha(BLACK, 0.3) : withAlpha(accent, 0.07)}`,
  };
}
