import { MAX_REPLY_NOTE_LENGTH } from '@metwell/core/card/cardSchema';
import { CONTACT_LIMITS } from '@metwell/core/contactSchema';
import { MAX_EMAIL_LENGTH } from '@metwell/core/fieldSchemas';

import { compileTemplate } from '../pages/compileTemplate.js';

export const REPLY_INPUTS = [
  {
    name: 'fullName',
    type: 'text',
    autocomplete: 'name',
    maxLength: CONTACT_LIMITS.fullName,
    isRequired: true,
  },
  { name: 'email', type: 'email', autocomplete: 'email', maxLength: MAX_EMAIL_LENGTH },
  { name: 'phone', type: 'tel', autocomplete: 'tel', maxLength: CONTACT_LIMITS.phone },
  {
    name: 'company',
    type: 'text',
    autocomplete: 'organization',
    maxLength: CONTACT_LIMITS.company,
  },
  {
    name: 'title',
    type: 'text',
    autocomplete: 'organization-title',
    maxLength: CONTACT_LIMITS.title,
  },
  { name: 'note', type: 'text', autocomplete: 'off', maxLength: MAX_REPLY_NOTE_LENGTH },
];

const renderForm = compileTemplate(`
<details class="panel" id="reply"{{#if isOpen}} open{{/if}}>
  <summary>{{strings.replyTitle}}</summary>
  <form method="post" action="#reply">
    <p class="secondary">{{strings.replyHelp}}</p>
    {{#if formError}}<p class="banner error" role="alert">{{formError}}</p>{{/if}}
    {{#each inputs}}
    <div>
      <label class="secondary" for="{{name}}">{{label}}</label>
      <input id="{{name}}" name="{{name}}" type="{{type}}" value="{{value}}" dir="auto"
        autocomplete="{{autocomplete}}" maxlength="{{maxLength}}"{{#if isRequired}} required{{/if}}
        {{#if error}}aria-invalid="true" aria-describedby="{{name}}-error"{{/if}}>
      {{#if error}}<p class="field-error" id="{{name}}-error" role="alert">{{error}}</p>{{/if}}
    </div>
    {{/each}}
    <button class="button">{{strings.send}}</button>
  </form>
</details>`);

/** @param {object} form The submitted `values`, and `errors`: string keys by input name or `form`. */
export function renderReplyForm(strings, { values = {}, errors = {} }) {
  const inputs = REPLY_INPUTS.map((input) => ({
    ...input,
    label: strings[input.name],
    value: values[input.name]?.slice(0, input.maxLength),
    error: strings[errors[input.name]],
  }));
  return renderForm({
    strings,
    inputs,
    formError: strings[errors.form],
    isOpen: Object.keys(errors).length > 0,
  });
}
