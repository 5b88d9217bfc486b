import { hash } from 'node:crypto';

import { getTextDirection } from '@metwell/core/languages';

import { BASE_STYLES } from './baseStyles.js';
import { compileTemplate } from './compileTemplate.js';
import { formatFontFaces } from './formatFontFaces.js';

const renderDocument = compileTemplate(`<!doctype html>
<html lang="{{language}}" dir="{{direction}}">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>{{title}}</title>
<link rel="icon" href="data:,">
<meta property="og:site_name" content="Metwell">
<meta property="og:title" content="{{title}}">
{{#if description}}
<meta name="description" content="{{description}}">
<meta property="og:description" content="{{description}}">
{{/if}}
{{#each metaTags}}
<meta {{#if property}}property="{{property}}"{{else}}name="{{name}}"{{/if}} content="{{content}}">
{{/each}}
<style>{{{styleSheet}}}</style>
</head>
<body>
<main>{{{body}}}</main>
<footer>Metwell</footer>
{{#if moduleUrl}}<script type="module" src="{{moduleUrl}}"></script>{{/if}}
</body>
</html>`);

/** Keeps a response out of caches and search indexes, so that a revocation takes effect at once. */
export const PRIVATE_RESPONSE_HEADERS = {
  'Cache-Control': 'no-store',
  'Referrer-Policy': 'no-referrer',
  'X-Content-Type-Options': 'nosniff',
  'X-Robots-Tag': 'noindex',
};

function buildContentSecurityPolicy({ styleSheet, moduleUrl }) {
  return [
    "default-src 'none'",
    `style-src 'sha256-${hash('sha256', styleSheet, 'base64')}'`,
    `script-src ${moduleUrl ? "'self'" : "'none'"}`,
    "font-src 'self'",
    "connect-src 'self'",
    "img-src 'self' data:",
    "form-action 'self'",
    "base-uri 'none'",
    "frame-ancestors 'none'",
  ].join('; ');
}

/**
 * Sends a complete HTML document. The content security policy allows `styles` by hash, so `style`
 * attributes and inline scripts have no effect.
 *
 * @param {object} response Express response.
 * @param {object} page
 * @param {string} page.body Markup from a `compileTemplate` template.
 * @param {string} [page.styles] Trusted CSS; must not contain user input.
 * @param {string} [page.moduleUrl] A same-origin ES module. Without it the page runs no script.
 * @param {{ property?: string, name?: string, content: string }[]} [page.metaTags]
 */
export function sendPage(response, { status = 200, language, styles = '', moduleUrl, ...content }) {
  const [pagePath] = response.req.originalUrl.split('?');
  const styleSheet = formatFontFaces(pagePath) + BASE_STYLES + styles;
  const direction = getTextDirection(language);
  response
    .status(status)
    .set(PRIVATE_RESPONSE_HEADERS)
    .set('Content-Language', language)
    .set('Content-Security-Policy', buildContentSecurityPolicy({ styleSheet, moduleUrl }))
    .vary('Accept-Language')
    .type('html')
    .send(renderDocument({ ...content, language, direction, styleSheet, moduleUrl }));
}
