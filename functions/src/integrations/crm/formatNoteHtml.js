import escape from 'lodash/escape.js';

/** Formats a note for the CRMs whose notes are HTML and have no title field. */
export function formatNoteHtml({ title, body }) {
  return `<b>${escape(title)}</b><br>${escape(body).replaceAll('\n', '<br>')}`;
}
