import { createI18n } from './createI18n';

test.each([
  ['en', 'ليلى حداد', true],
  ['de', 'נועה לוי', true],
  ['en', 'Lena Fischer', false],
  ['ar', 'ليلى حداد', false],
])(
  'in %s, a sentence about %s starts with a left-to-right mark: %s',
  (language, name, expected) => {
    const sentence = createI18n(language).t('account:received.added', { name });

    expect(sentence.startsWith('\u200e')).toBe(expected);
  },
);
