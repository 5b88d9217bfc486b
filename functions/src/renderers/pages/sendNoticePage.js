import { compileTemplate } from './compileTemplate.js';
import { negotiateLanguage } from './negotiateLanguage.js';
import { sendPage } from './sendPage.js';

const renderNotice = compileTemplate(`
<section class="notice">
  <svg width="112" height="112" viewBox="0 0 24 24" fill="none" stroke="currentColor"
    stroke-width="1.75" stroke-linecap="round" aria-hidden="true">
    <circle cx="12" cy="12" r="10"/><path d="M12 11v6M12 7.5v.01"/>
  </svg>
  <h1>{{title}}</h1>
  <p class="secondary">{{message}}</p>
</section>`);

/** Sends a page that consists of a `title` and a `message`, in the visitor's language. */
export function sendNoticePage(request, response, { status, stringsByLanguage }) {
  const language = negotiateLanguage(request);
  const strings = stringsByLanguage[language];
  sendPage(response, { status, language, title: strings.title, body: renderNotice(strings) });
}
