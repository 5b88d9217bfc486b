import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

/** Returns a function that gives the sentence for an error's `reason`, from any area's `errors`. */
export function useErrorMessage() {
  const { t, i18n } = useTranslation();
  return useCallback(
    (error) =>
      t([`errors.${error.reason}`, 'errors.unexpected'], { ...error.details, ns: i18n.options.ns }),
    [t, i18n],
  );
}
