import type { Device } from '../../src/types/services';

export const device: Device = {
  // A browser has no haptics and no splash screen.
  tapFeedback: () => undefined,
  hideSplash: () => undefined,

  uses24Hours: () =>
    !new Intl.DateTimeFormat(undefined, { hour: 'numeric' }).resolvedOptions().hour12,

  // A page cannot tell.
  hasScreenReader: () => false,

  firstDayOfWeek() {
    const locale: Intl.Locale & { getWeekInfo?(): { firstDay: number } } = new Intl.Locale(
      navigator.language,
    );
    return locale.getWeekInfo?.().firstDay === 7 ? 0 : 1;
  },

  country: () => new Intl.Locale(navigator.language).region,

  applyTheme(mode, background) {
    document.documentElement.style.colorScheme = mode === 'system' ? 'light dark' : mode;
    document.body.style.backgroundColor = background;
  },
};
