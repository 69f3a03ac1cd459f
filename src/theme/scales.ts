import { Platform } from 'react-native';

export const SPACE = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const RADIUS = { cell: 13, button: 16, card: 20, sheet: 28, round: 999 } as const;

export const SIZE = { touch: 44, button: 52, tabBar: 60, content: 560 } as const;

export const MOTION_MS = 200;

export const PRESSED_OPACITY = 0.7;

/** The fonts are built into the app. iOS knows each by its PostScript name, and Android by its file's. */
export const FONT =
  Platform.OS === 'ios'
    ? { regular: 'Inter-Regular', semibold: 'Inter-SemiBold', bold: 'Inter-Bold' }
    : { regular: 'Inter_400Regular', semibold: 'Inter_600SemiBold', bold: 'Inter_700Bold' };

export const ICON_FONT = 'Ionicons';

export const TYPE = {
  hero: { fontFamily: FONT.bold, fontSize: 40, lineHeight: 46, letterSpacing: -1 },
  display: { fontFamily: FONT.bold, fontSize: 28, lineHeight: 34, letterSpacing: -0.7 },
  title: { fontFamily: FONT.bold, fontSize: 24, lineHeight: 30, letterSpacing: -0.4 },
  heading: { fontFamily: FONT.bold, fontSize: 20, lineHeight: 26, letterSpacing: -0.4 },
  cardTitle: { fontFamily: FONT.semibold, fontSize: 17, lineHeight: 22, letterSpacing: -0.2 },
  strong: { fontFamily: FONT.semibold, fontSize: 15, lineHeight: 20, letterSpacing: -0.1 },
  body: { fontFamily: FONT.regular, fontSize: 15, lineHeight: 21, letterSpacing: -0.1 },
  label: { fontFamily: FONT.semibold, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: FONT.regular, fontSize: 13, lineHeight: 18 },
  tab: { fontFamily: FONT.semibold, fontSize: 11, lineHeight: 14 },
} as const;

/** How far text follows the phone's text size: running text, large type, and text in a fixed box. */
export const TEXT_GROWTH = { full: 2, large: 1.4, boxed: 1.2 } as const;
