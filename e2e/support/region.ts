import { useCalendars, useLocales } from 'expo-localization';

export const UNITED_STATES = { regionCode: 'US', uses24hourClock: false };

/** Unless a test says otherwise, its phone is a British one that was set to pounds and inches. */
export function setRegion({ regionCode = 'GB', uses24hourClock = true } = {}) {
  useLocales.mockReturnValue([{ languageTag: 'en-US', regionCode, measurementSystem: 'us' }]);
  useCalendars.mockReturnValue([{ uses24hourClock, firstWeekday: 1 }]);
}
