import Handlebars from 'handlebars';

/**
 * Compiles a Handlebars source to `(context) => html`. `{{value}}` is HTML-escaped; `{{{value}}}`
 * is reserved for markup that another template produced.
 */
export function compileTemplate(source) {
  return Handlebars.compile(source, { knownHelpersOnly: true });
}
