import type { Device } from '../../src/types/services';

const locale: Intl.Locale & { getWeekInfo?(): { firstDay: number } } = new Intl.Locale(
  navigator.language,
);

export const device: Device = {
  // A browser has no haptics and no splash screen.
  tapFeedback: () => undefined,
  hideSplash: () => undefined,

  // A phone just reads a setting. Asking Intl would load all its date formats first.
  uses24Hours: () => !['US', 'CA', 'AU', 'NZ', 'IN', 'PH'].includes(locale.region ?? ''),

  // A page cannot tell.
  hasScreenReader: () => false,

  firstDayOfWeek: () => (locale.getWeekInfo?.().firstDay === 7 ? 0 : 1),
  country: () => locale.region,

  applyTheme(mode, background) {
    document.documentElement.style.colorScheme = mode === 'system' ? 'light dark' : mode;
    document.body.style.backgroundColor = background;
  },
};
