// Hermes has no Intl.PluralRules, and i18next would silently pick wrong plural forms.
import 'intl-pluralrules';

import { DEFAULT_LANGUAGE, getTextDirection } from '@metwell/core/languages';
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

// Hebrew and Arabic.
const RIGHT_TO_LEFT_START = /^\P{L}*[\u0590-\u06FF]/u;
const LEFT_TO_RIGHT_MARK = '\u200e';

/** Text takes its direction from its first letter, which can be that of an interpolated name. */
const directionPostProcessor = {
  type: 'postProcessor',
  name: 'direction',
  process: (text, keys, options, { language }) =>
    RIGHT_TO_LEFT_START.test(text) && getTextDirection(language) === 'ltr'
      ? LEFT_TO_RIGHT_MARK + text
      : text,
};

export function createI18n(language = DEFAULT_LANGUAGE) {
  const i18n = createInstance().use(bundledStringsBackend).use(directionPostProcessor);
  i18n.init({
    lng: language,
    fallbackLng: DEFAULT_LANGUAGE,
    ns: NAMESPACES,
    defaultNS: 'common',
    fallbackNS: 'common',
    initAsync: false,
    // React renders text as text.
    interpolation: { escapeValue: false },
    postProcess: directionPostProcessor.name,
    react: { useSuspense: false },
  });
  return i18n;
}
