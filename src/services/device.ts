import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { getCalendars, getLocales } from 'expo-localization';
import { hide } from 'expo-splash-screen';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { Appearance } from 'react-native';
import type { Device } from '../types/services';

/** A missing buzz or window colour is not worth an error. */
const ignore = () => undefined;

export const device: Device = {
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
