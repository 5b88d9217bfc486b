import { getCountry, getLocales, getTimeZone } from 'react-native-localize';

export const deviceLocale = {
  getLanguageTag: () => getLocales()[0].languageTag,
  getCountry,
  getTimeZone,
};
