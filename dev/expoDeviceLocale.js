import { getCalendars, getLocales } from 'expo-localization';

/** react-native-localize throws at import in Expo Go, which lacks its native module. */
export const expoDeviceLocale = {
  getLanguageTag: () => getLocales()[0].languageTag,
  getCountry: () => getLocales()[0].regionCode,
  getTimeZone: () => getCalendars()[0].timeZone,
};
