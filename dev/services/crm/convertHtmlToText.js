import unescape from 'lodash/unescape.js';

/** Returns what a reader of an HTML note sees: markup that was not escaped disappears. */
export function convertHtmlToText(html) {
  return unescape(html.replaceAll('<br>', '\n').replace(/<[^>]*>/g, ''));
}
