import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { getCalendars, getLocales } from 'expo-localization';
import { hide } from 'expo-splash-screen';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { AccessibilityInfo, Appearance } from 'react-native';
import type { Device } from '../types/services';

/** A missing buzz or window colour is not worth an error. */
const ignore = () => undefined;

let screenReader = false;
const setScreenReader = (running: boolean) => (screenReader = running);
AccessibilityInfo.isScreenReaderEnabled().then(setScreenReader, ignore);
AccessibilityInfo.addEventListener('screenReaderChanged', setScreenReader);

export const device: Device = {
  hasScreenReader: () => screenReader,

  // The library counts from 1, for Sunday.
  firstDayOfWeek: () => (getCalendars()[0].firstWeekday === 1 ? 0 : 1),
  tapFeedback() {
    impactAsync(ImpactFeedbackStyle.Light).catch(ignore);
  },

  uses24Hours: () => getCalendars()[0].uses24hourClock ?? true,

  country: () => getLocales()[0].regionCode ?? undefined,

  applyTheme(mode, background) {
    Appearance.setColorScheme(mode === 'system' ? 'unspecified' : mode);
    setBackgroundColorAsync(background).catch(ignore);
  },

  hideSplash: () => hide(),
};
