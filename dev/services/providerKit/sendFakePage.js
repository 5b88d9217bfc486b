import { BASE_STYLES } from '../../../functions/src/renderers/pages/baseStyles.js';
import { compileTemplate } from '../../../functions/src/renderers/pages/compileTemplate.js';

const renderDocument = compileTemplate(`<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
{{#if refreshSeconds}}<meta http-equiv="refresh" content="{{refreshSeconds}}">{{/if}}
<title>{{title}}</title>
<style>${BASE_STYLES}
form, section, .panel { display: grid; gap: 8px; }
.note { padding: 12px; border-radius: 12px; background: var(--fill); white-space: pre-wrap; }
.actions { grid-template-columns: repeat(auto-fit, minmax(150px, 1fr)); }
</style>
<main><h1>{{title}}</h1>{{{body}}}</main>
<footer>A fake service for Metwell development</footer>
</html>`);

/** @param {{ title: string, body: string, refreshSeconds?: number }} page */
export function sendFakePage(response, page) {
  response.type('html').send(renderDocument(page));
}
