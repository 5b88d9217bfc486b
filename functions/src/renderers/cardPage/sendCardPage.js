import { formatCardDeepLink } from '@metwell/core/card/cardUrls';
import { formatCardSubtitle, formatLinkLabel } from '@metwell/core/card/publishedCard';
import { formatPhoneNumber } from '@metwell/core/phoneNumbers';
import { getInitials } from '@metwell/core/text/getInitials';

import { compileTemplate } from '../pages/compileTemplate.js';
import { sendPage } from '../pages/sendPage.js';
import { renderReplyForm } from './renderReplyForm.js';
import { CARD_PAGE_STRINGS } from './strings.js';
import { formatCardPageStyles } from './styles.js';

const renderBody = compileTemplate(`
{{#if isReplySent}}<p class="banner success" role="status">✓ {{strings.sent}}</p>{{/if}}
<header class="card {{card.layout}}">
  <div>
    <h1><bdi>{{card.name}}</bdi></h1>
    {{#if card.title}}<p><bdi>{{card.title}}</bdi></p>{{/if}}
    {{#if card.company}}<p><bdi>{{card.company}}</bdi></p>{{/if}}
  </div>
  <span class="initials" aria-hidden="true">{{initials}}</span>
</header>
{{#if addresses}}
<ul class="panel addresses">
  {{#each addresses}}
  <li><a href="{{href}}" rel="nofollow ugc">
    {{#if label}}<small class="secondary">{{label}}</small>{{/if}}<bdi dir="ltr">{{#each textParts}}{{this}}<wbr>{{/each}}</bdi>
  </a></li>
  {{/each}}
</ul>
{{/if}}
<a class="button accent" href="{{url}}/contact.vcf">{{strings.saveContact}}</a>
<a class="button" href="{{deepLink}}">{{strings.openApp}}</a>
{{#unless isReplySent}}{{{replyForm}}}{{/unless}}
<p class="stores">{{#each storeLinks}}<a href="{{href}}">{{text}}</a>{{/each}}</p>`);

/** A long address wraps before these separators instead of within a word. */
const splitAddress = (address) => address.split(/(?=[@./])/);

function listAddresses({ email, phone, links }, strings) {
  return [
    email && {
      label: strings.email,
      textParts: splitAddress(email),
      href: `mailto:${encodeURIComponent(email).replace('%40', '@')}`,
    },
    phone && {
      label: strings.phone,
      textParts: [formatPhoneNumber(phone)],
      href: `tel:${phone.replace(' ext. ', ',').replace(/[^\d+,]/g, '')}`,
    },
    ...links.map((link) => ({ textParts: splitAddress(formatLinkLabel(link)), href: link })),
  ].filter(Boolean);
}

function listStoreLinks({ ios, android }) {
  return [
    ios && { text: 'App Store', href: `https://apps.apple.com/app/id${ios.appStoreId}` },
    android && {
      text: 'Google Play',
      href: `https://play.google.com/store/apps/details?id=${android.packageName}`,
    },
  ].filter(Boolean);
}

function listMetaTags(url, { ios }) {
  return [
    { property: 'og:type', content: 'profile' },
    { property: 'og:url', content: url },
    { property: 'og:image', content: `${url}/preview.png` },
    { name: 'twitter:card', content: 'summary_large_image' },
    ios && {
      name: 'apple-itunes-app',
      content: `app-id=${ios.appStoreId}, app-clip-bundle-id=${ios.bundleId}.clip, app-clip-display=card`,
    },
  ].filter(Boolean);
}

/** Sends the public page of `sharedCard`. `form` is the state of a refused reply. */
export function sendCardPage(
  response,
  { sharedCard, language, appConfig, status, isReplySent, form = {} },
) {
  const { card, token, url } = sharedCard;
  const strings = CARD_PAGE_STRINGS[language];
  sendPage(response, {
    status,
    language,
    title: card.name,
    description: formatCardSubtitle(card),
    metaTags: listMetaTags(url, appConfig),
    styles: formatCardPageStyles(card.color),
    body: renderBody({
      card,
      url,
      strings,
      isReplySent,
      initials: getInitials(card.name),
      addresses: listAddresses(card, strings),
      deepLink: formatCardDeepLink(token),
      storeLinks: listStoreLinks(appConfig),
      replyForm: renderReplyForm(strings, form),
    }),
  });
}
