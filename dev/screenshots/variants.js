const PHONE = {
  viewport: { width: 390, height: 844 },
  safeAreaInsets: { top: 47, bottom: 20 },
  colorScheme: 'light',
  locale: 'en',
  textScale: 1,
};

export const VARIANTS = {
  light: PHONE,
  dark: { ...PHONE, colorScheme: 'dark' },
  arabic: { ...PHONE, locale: 'ar' },
  'german-large': { ...PHONE, locale: 'de', textScale: 2 },
  narrow: { ...PHONE, viewport: { width: 320, height: 568 }, safeAreaInsets: { top: 20 } },
  tablet: {
    ...PHONE,
    viewport: { width: 820, height: 1180 },
    safeAreaInsets: { top: 24, bottom: 20 },
  },
  desktop: {
    ...PHONE,
    viewport: { width: 1280, height: 800 },
    safeAreaInsets: {},
    isAudited: true,
  },
};
