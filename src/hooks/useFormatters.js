import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { createFormatters } from '../i18n/createFormatters';
import { useAdapters } from './useAdapters';
import { useCurrentTime } from './useCurrentTime';

/** Dates and numbers in the app's language, and in the device's regional form of it. */
export function useFormatters() {
  const { t, i18n } = useTranslation();
  const { deviceLocale } = useAdapters();
  const currentTime = useCurrentTime();
  const { language } = i18n;

  return useMemo(() => {
    const deviceTag = deviceLocale.getLanguageTag();
    const locale = deviceTag.startsWith(`${language}-`) ? deviceTag : language;
    return createFormatters({ locale, t, currentTime });
  }, [currentTime, deviceLocale, language, t]);
}
