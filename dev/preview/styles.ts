import type { CSSProperties } from 'react';
import { DEFAULT_SETTINGS } from '../../src/core/formats/settingsRecord';
import { buildTheme } from '../../src/theme/buildTheme';
import { RADIUS, SIZE, SPACE } from '../../src/theme/scales';

// The preview's own parts keep one look, so that they are not taken for the app's.
const { colors, hues } = buildTheme(false, DEFAULT_SETTINGS.accent, DEFAULT_SETTINGS.statusColors);

const centered = { display: 'flex', alignItems: 'center', justifyContent: 'center' };
const button = { minHeight: SIZE.touch, border: 0, font: 'inherit', cursor: 'pointer' };

export const styles = {
  desk: { ...centered, flex: 1, gap: 48 },
  framedDesk: { background: colors.line },
  screen: { position: 'relative', display: 'flex', overflow: 'hidden' },
  phone: { borderRadius: 40, boxShadow: `0 0 0 8px ${colors.text}` },
  scrim: { ...centered, position: 'absolute', inset: 0, background: colors.scrim },
  card: {
    display: 'grid',
    gap: SPACE.md,
    padding: SPACE.lg,
    borderRadius: RADIUS.card,
    background: colors.card,
    color: colors.text,
    colorScheme: 'light',
    font: '14px system-ui, sans-serif',
  },
  notification: {
    position: 'absolute',
    inset: '16px 12px auto',
    gap: 0,
    boxShadow: hues.neutral.glow,
  },
  printout: { position: 'fixed', inset: 0, borderRadius: 0, gridTemplateRows: 'auto 1fr auto' },
  paper: { width: '100%', height: '100%', border: 0 },
  buttons: { display: 'flex', gap: SPACE.sm },
  button: {
    ...button,
    flex: 1,
    borderRadius: RADIUS.cell,
    background: hues.accent.tint,
    color: colors.accent,
    fontWeight: 600,
  },
  plainButton: { ...button, padding: 0, background: 'none', color: 'inherit', textAlign: 'left' },
  list: { margin: 0, padding: 0, listStyle: 'none', columns: 2, fontSize: 12, color: colors.muted },
} satisfies Record<string, CSSProperties>;
