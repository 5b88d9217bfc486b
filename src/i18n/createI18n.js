// Hermes has no Intl.PluralRules, and i18next would silently pick wrong plural forms.
import 'intl-pluralrules';

import { DEFAULT_LANGUAGE } from '@metwell/core/languages';
import { createInstance } from 'i18next';

import { loadStrings } from './loadStrings';

export const NAMESPACES = [
  'common',
  'account',
  'auth',
  'billing',
  'communities',
  'company',
  'contacts',
  'crm',
  'events',
  'followUps',
  'messages',
  'network',
  'reports',
  'scan',
  'sync',
];

const bundledStringsBackend = {
  type: 'backend',
  read: (language, namespace, callback) => callback(null, loadStrings(language)[namespace]),
};

export function createI18n(language = DEFAULT_LANGUAGE) {
  const i18n = createInstance().use(bundledStringsBackend);
  i18n.init({
    lng: language,
    fallbackLng: DEFAULT_LANGUAGE,
    ns: NAMESPACES,
    defaultNS: 'common',
    fallbackNS: 'common',
    initAsync: false,
    // React renders text as text.
    interpolation: { escapeValue: false },
    react: { useSuspense: false },
  });
  return i18n;
}
