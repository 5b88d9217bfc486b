import { LANGUAGES } from '@metwell/core/languages';
import * as logger from 'firebase-functions/logger';

import { RENDER_LIMIT } from '../../functions/src/handlers/account/cardRouter.js';
import { REQUEST_LIMIT } from '../../functions/src/handlers/createSiteApp.js';
import { CARD_PAGE_STRINGS } from '../../functions/src/renderers/cardPage/strings.js';
import { CLIENT_LIMIT } from '../../functions/src/services/card/saveCardReply.js';
import { consumeRateLimit } from '../../functions/src/services/rateLimits.js';
import { parseVcardText } from '../../src/domain/contactFiles/parseVcardText.js';
import { SITE_URL } from '../support/backend.js';
import { matchRefusal } from '../support/functions.js';
import { createTestServerWithSite } from '../support/site.js';

jest.mock('firebase-functions/logger');

const CARD = {
  email: 'lena@voltaro.example',
  phone: '+4920155501420',
  links: ['https://voltaro.example/team'],
  publishedFields: ['email', 'phone', 'links'],
};
const REPLY = { fullName: 'Amara Okafor', email: 'amara@nordwind.example', note: 'Hall 3' };

const server = createTestServerWithSite({ getCurrentTime: () => new Date('2027-02-16T09:00:00Z') });

afterEach(() => jest.restoreAllMocks());

async function shareCard({ card, ...profile } = {}) {
  const user = await server.createUser({ ...profile, card: { ...CARD, ...card } });
  const { url } = await server.callFunction('getCardLink', {}, user);
  return { user, url, token: url.split('/').at(-1) };
}

const fetchText = async (url, options) => (await fetch(url, options)).text();
const postReply = (url, fields) =>
  fetch(url, { method: 'POST', body: new URLSearchParams(fields) });

describe('the card link', () => {
  test('stays the same until it is replaced', async () => {
    const { user, url } = await shareCard();

    expect(await server.callFunction('getCardLink', {}, user)).toEqual({ url });
  });

  test.each(['', '/contact.vcf', '/card.json', '/card.pkpass', '/preview.png'])(
    'stops serving "%s" once replaced',
    async (path) => {
      const { user, url } = await shareCard();

      await server.callFunction('replaceCardLink', {}, user);

      const response = await fetch(url + path);
      expect(response.status).toBe(404);
      expect(await response.text()).toContain('Link no longer available');
    },
  );

  test('is replaced by a link that works', async () => {
    const { user } = await shareCard();

    const { url } = await server.callFunction('replaceCardLink', {}, user);

    expect(await fetchText(url)).toContain('Lena Fischer');
  });
});

describe('the page', () => {
  test.each(['', '/contact.vcf', '/card.json'])(
    'shows only published fields at "%s"',
    async (path) => {
      const { user, url } = await shareCard({ card: { publishedFields: ['email'] } });

      const text = await fetchText(url + path);

      expect(text).toContain(CARD.email);
      expect(text).not.toMatch(new RegExp(`55501420|/team|${user.email}|${user.id}`));
    },
  );

  test.each([
    ['de-AT,de;q=0.9,en;q=0.5', 'lang="de" dir="ltr"'],
    ['sv,ar;q=0.8', 'lang="ar" dir="rtl"'],
    ['sv', 'lang="en" dir="ltr"'],
  ])('follows Accept-Language %s', async (acceptLanguage, expectedAttributes) => {
    const { url } = await shareCard();

    expect(await fetchText(url, { headers: { 'Accept-Language': acceptLanguage } })).toContain(
      expectedAttributes,
    );
  });

  test.each(LANGUAGES)('has every string in %s', (language) => {
    expect(Object.keys(CARD_PAGE_STRINGS[language])).toEqual(Object.keys(CARD_PAGE_STRINGS.en));
  });

  test('allows no script and no cache', async () => {
    const { headers } = await fetch((await shareCard()).url);

    expect(headers.get('content-security-policy')).toMatch(/default-src 'none'.*script-src 'none'/);
    expect(headers.get('cache-control')).toBe('no-store');
  });

  test('weighs under 50 KB with the largest card that the rules accept', async () => {
    const text = '"'.repeat(200);
    const links = Array(10).fill('https://a.example/'.padEnd(500, '"'));
    const card = { links, email: '"'.repeat(254), phone: '"'.repeat(60) };
    const { url } = await shareCard({ name: text, title: text, company: text, card });

    expect(Buffer.byteLength(await fetchText(url))).toBeLessThan(50_000);
  });

  test('leaves out a link that is not a web address', async () => {
    const { url } = await shareCard({ card: { links: ['javascript:alert(1)'] } });

    expect(await fetchText(url)).not.toContain('javascript:');
  });

  test('names a 1200 by 630 link preview image', async () => {
    const html = await fetchText((await shareCard()).url);

    const [, imageUrl] = html.match(/property="og:image" content="([^"]+)"/);
    const png = Buffer.from(await (await fetch(imageUrl)).arrayBuffer());
    expect([png.readUInt32BE(16), png.readUInt32BE(20)]).toEqual([1200, 630]);
  });
});

test('a line break in a name adds no property to the vCard', async () => {
  const { url } = await shareCard({ name: 'Lena\r\nEMAIL:other@x.example' });

  const [contact] = parseVcardText(await fetchText(`${url}/contact.vcf`), { defaultCountry: 'DE' });

  expect(contact.fullName).toMatch(/^Lena\sEMAIL:other@x\.example$/);
  expect(contact.emails).toEqual([CARD.email]);
});

describe('a reply', () => {
  test('reaches the owner once, even if it is submitted twice', async () => {
    const { user, url } = await shareCard();

    await postReply(url, REPLY);
    await postReply(url, REPLY);

    expect(await server.readRecords(user, 'cardReplies')).toEqual([expect.objectContaining(REPLY)]);
  });

  test.each([
    [{ fullName: ' ' }, 'Enter your name.'],
    [{ email: 'amara@' }, 'Enter a valid email address.'],
    [{ email: '' }, 'Enter an email address or a phone number.'],
    [{ company: 'x'.repeat(201) }, 'This is too long.'],
  ])(
    'with invalid input %# shows its error and keeps what was typed',
    async (fields, expectedError) => {
      const { user, url } = await shareCard();

      const html = await (await postReply(url, { ...REPLY, ...fields })).text();

      expect(html).toContain(expectedError);
      expect(html).toContain('value="Hall 3"');
      expect(await server.readRecords(user, 'cardReplies')).toEqual([]);
    },
  );

  test('is refused past the rate limit', async () => {
    const { user, url } = await shareCard();
    await consumeRateLimit(
      server.dependencies,
      CLIENT_LIMIT,
      `${user.id}:127.0.0.1`,
      CLIENT_LIMIT.maxCount,
    );

    expect((await postReply(url, REPLY)).status).toBe(429);
    expect(await server.readRecords(user, 'cardReplies')).toEqual([]);
  });
});

describe('a scanned member card', () => {
  async function linkCard(token) {
    const scanner = await server.createUser();
    await server.seedRecords(scanner, {
      contacts: [{ id: 'lena', fullName: 'Lena Fischer', emails: [] }],
    });
    await server.callFunction('linkMemberCard', { token, contactId: 'lena' }, scanner);
    return server.readRecords(scanner, 'contacts');
  }

  test('links the contact to the member', async () => {
    const { user, token } = await shareCard();

    expect(await linkCard(token)).toEqual([expect.objectContaining({ memberUserId: user.id })]);
  });

  test('links nothing once its link is revoked', async () => {
    const { user, token } = await shareCard();
    await server.callFunction('replaceCardLink', {}, user);

    await expect(linkCard(token)).rejects.toEqual(matchRefusal('linkUnavailable'));
  });
});

describe('links to the app', () => {
  beforeEach(() => {
    server.config.app = {
      ios: { teamId: 'TEAM', bundleId: 'example.metwell', appStoreId: '1' },
      android: { packageName: 'example.metwell', certificateFingerprints: ['AA:BB'] },
    };
  });

  const fetchWellKnown = async (name) =>
    (await fetch(`${server.config.site.url}/.well-known/${name}`)).json();

  test('are associated with the iOS app and its App Clip', async () => {
    expect(await fetchWellKnown('apple-app-site-association')).toMatchObject({
      applinks: { details: [{ appIDs: ['TEAM.example.metwell'] }] },
      appclips: { apps: ['TEAM.example.metwell.clip'] },
    });
  });

  test('are associated with the Android app', async () => {
    expect(await fetchWellKnown('assetlinks.json')).toMatchObject([
      { target: { package_name: 'example.metwell', sha256_cert_fingerprints: ['AA:BB'] } },
    ]);
  });

  test('still show the page while the iOS settings are incomplete', async () => {
    delete server.config.app.ios.appStoreId;

    expect(await fetchText((await shareCard()).url)).toContain('Google Play');
  });

  test('offer the App Clip from the page', async () => {
    expect(await fetchText((await shareCard()).url)).toMatch(
      /name="apple-itunes-app" content="[^"]*example\.metwell\.clip/,
    );
  });
});

describe('request guards', () => {
  const fetchStatus = async (url, clientAddress) =>
    (await fetch(url, { headers: { 'X-Forwarded-For': clientAddress } })).status;

  test.each([
    ['', REQUEST_LIMIT],
    ['/card.pkpass', RENDER_LIMIT],
  ])('"%s" refuses only the client that is past its limit', async (path, limit) => {
    const url = (await shareCard()).url + path;
    jest.replaceProperty(limit, 'maxCount', 1);
    await fetchStatus(url, '192.0.2.1');

    expect(await fetchStatus(url, '192.0.2.1')).toBe(429);
    expect(await fetchStatus(url, '192.0.2.2')).toBe(200);
  });

  test('a malformed URL is refused, and its token is not logged', async () => {
    expect((await fetch(`${(await shareCard()).url}%`)).status).toBe(400);
    expect(logger.error).not.toHaveBeenCalled();
  });

  test('an oversized body is refused, although the functions runtime has parsed it', async () => {
    const response = await postReply(`${SITE_URL}/c/token`, { note: 'x'.repeat(100_000) });

    expect(response.status).toBe(413);
  });
});
