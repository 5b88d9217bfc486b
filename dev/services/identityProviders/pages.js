import { BASE_STYLES } from '../../../functions/src/renderers/pages/baseStyles.js';
import { compileTemplate } from '../../../functions/src/renderers/pages/compileTemplate.js';

const HIDDEN_INPUTS =
  '{{#each parameters}}<input type="hidden" name="{{@key}}" value="{{this}}">{{/each}}';

export const renderAccountChooser = compileTemplate(`<!doctype html>
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>Fake {{providerName}} sign-in</title>
<style>${BASE_STYLES} form { display: grid; gap: 16px; } input { padding: 8px; font: inherit; }</style>
<main>
  <h1>Fake {{providerName}} sign-in</h1>
  <p class="secondary">This development server accepts any account.</p>
  <form>
    ${HIDDEN_INPUTS}
    <label>Email <input name="email" type="email" required></label>
    <label>Name <input name="name"></label>
    <label><input name="isVerified" type="checkbox" value="true" checked> Verified address</label>
    <label><input name="isWorkAccount" type="checkbox" value="true" checked> Work account</label>
    <button class="button accent">Sign in</button>
  </form>
</main>`);

export const renderFormPost = compileTemplate(`<!doctype html>
<body onload="document.forms[0].submit()">
<form method="post" action="{{action}}">${HIDDEN_INPUTS}</form>`);
