import { DEFAULT_LANGUAGE, LANGUAGES } from '@metwell/core/languages';

/** Returns the supported language that best matches the request's Accept-Language header. */
export function negotiateLanguage(request) {
  return request.acceptsLanguages(...LANGUAGES) || DEFAULT_LANGUAGE;
}
