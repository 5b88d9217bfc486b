import { describeGlobe } from '@metwell/core/events/sharing/describeGlobe';
import { GLOBE_COLORS } from '@metwell/core/globe/style';
import pick from 'lodash/pick.js';

import { compileTemplate } from '../pages/compileTemplate.js';
import { sendPage } from '../pages/sendPage.js';
import { createDateFormatter } from './createDateFormatter.js';

/** The page's script, relative to `functions/`. */
export const PAGE_MODULE_PATH = 'src/renderers/globe/globePageScript.js';

const MARKER_FIELDS = ['city', 'lat', 'lng', 'isAttended'];

const STYLES = `
:root {
  color-scheme: dark; --background: ${GLOBE_COLORS.background}; --surface: #182142; --fill: #232e57;
  --divider: #2a3560; --text: #f3f5fb; --text-secondary: ${GLOBE_COLORS.labelSecondary};
  --primary: #dce3ff; --accent: ${GLOBE_COLORS.marker};
}
header, .hint { text-align: center; }
.hint { font-size: 0.8125rem; }
.owner, .status { color: var(--accent); font-weight: 700; }
.globe { position: relative; }
canvas { display: block; width: 100%; aspect-ratio: 1; border-radius: 50%; cursor: grab; touch-action: none; }
button { border: 0; color: inherit; font: inherit; cursor: pointer; }
button:active { opacity: 0.7; }
.zoom { position: absolute; bottom: 0; width: 44px; height: 44px; border-radius: 50%; background: var(--fill); font-size: 22px; }
#zoom-in { inset-inline-end: 0; }
#zoom-out { inset-inline-start: 0; }
ul, ol { padding: 0; list-style: none; }
.statistics { display: flex; padding: 12px; border-radius: 16px; background: var(--fill); text-align: center; }
.statistics li { flex: 1; }
.statistics strong { display: block; font-size: 1.5rem; }
.events { display: grid; gap: 8px; }
.event { display: grid; justify-items: start; width: 100%; text-align: start; }
.event .secondary, .status { font-size: 0.875rem; }
`;

const renderBody = compileTemplate(`
<header><p class="owner"><bdi>{{ownerName}}</bdi></p><h1>{{title}}</h1></header>
<div class="globe">
  <canvas role="img" tabindex="0" aria-label="{{title}}" aria-describedby="hint" data-events="{{markerJson}}"></canvas>
  <button class="zoom" id="zoom-out" aria-label="{{strings.zoomOut}}">−</button>
  <button class="zoom" id="zoom-in" aria-label="{{strings.zoomIn}}">+</button>
</div>
<p class="hint secondary" id="hint">{{strings.hint}}</p>
{{#if events.length}}
<ul class="statistics">
  {{#each statistics}}<li><strong>{{value}}</strong> <span class="secondary">{{label}}</span></li>{{/each}}
</ul>
<ol class="events">
  {{#each events}}
  <li><button class="event panel">
    <strong><bdi>{{name}}</bdi></strong>
    <span class="secondary"><bdi>{{dates}}</bdi> · <bdi>{{location}}</bdi></span>
    {{#if status}}<span class="status">○ {{status}}</span>{{/if}}
  </button></li>
  {{/each}}
</ol>
{{else}}
<p class="panel hint">{{strings.empty}}</p>
{{/if}}`);

export function sendGlobePage(response, publicGlobe, language) {
  const globe = describeGlobe(publicGlobe, {
    language,
    formatDates: createDateFormatter(language),
  });
  const markerJson = JSON.stringify(globe.events.map((event) => pick(event, MARKER_FIELDS)));
  sendPage(response, {
    language,
    title: `${globe.ownerName} · ${globe.title}`,
    description: globe.statistics.map(({ value, label }) => `${value} ${label}`).join(' · '),
    body: renderBody({ ...globe, markerJson }),
    styles: STYLES,
    moduleUrl: `modules/${PAGE_MODULE_PATH}`,
  });
}
