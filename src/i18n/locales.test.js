import { LANGUAGES } from '@metwell/core/languages';

import { loadStrings } from './loadStrings';

const PLURAL_SUFFIX = /_(zero|one|two|few|many|other)$/;

function flattenStrings(strings, prefix = '') {
  return Object.entries(strings).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [[`${prefix}${key}`, value]]
      : flattenStrings(value, `${prefix}${key}.`),
  );
}

/** A form for zero, one or two may spell its number out. */
function listPlaceholders(text, key) {
  const placeholders = [...new Set(text.match(/\{\{.*?\}\}/g))].sort();
  return /_(zero|one|two)$/.test(key)
    ? placeholders.filter((placeholder) => !placeholder.startsWith('{{count'))
    : placeholders;
}

const englishStrings = new Map(flattenStrings(loadStrings('en')));

describe.each(LANGUAGES)('the strings of %s', (language) => {
  const strings = flattenStrings(loadStrings(language));

  test("have the English keys, each plural in all of the language's forms", () => {
    const { pluralCategories } = new Intl.PluralRules(language).resolvedOptions();
    const expectedKeys = [...englishStrings.keys()].flatMap((key) =>
      PLURAL_SUFFIX.test(key)
        ? pluralCategories.map((category) => key.replace(PLURAL_SUFFIX, `_${category}`))
        : key,
    );

    expect(strings.map(([key]) => key).sort()).toEqual([...new Set(expectedKeys)].sort());
  });

  test('keep the English placeholders', () => {
    const changedStrings = strings.filter(([key, text]) => {
      const englishText =
        englishStrings.get(key) ?? englishStrings.get(key.replace(PLURAL_SUFFIX, '_other')) ?? '';
      return listPlaceholders(text, key).join() !== listPlaceholders(englishText, key).join();
    });

    expect(changedStrings).toEqual([]);
  });
});
