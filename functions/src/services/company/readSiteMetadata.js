import { load, loadBuffer } from 'cheerio';
import truncate from 'lodash/truncate.js';

import { readOrganization } from './readOrganization.js';

const MAX_FACT_LENGTH = 100;
const MAX_DESCRIPTION_LENGTH = 240;
const MAX_URL_LENGTH = 500;

/** Site generators leave HTML entities and tags in JSON-LD strings. */
function cleanText(html, length = MAX_FACT_LENGTH) {
  const text = load(html, null, false).text();
  return truncate(text.replace(/\s+/g, ' ').trim(), { length, omission: '…' });
}

/**
 * Returns `{ name, description, industry, sector, size, hq, logoUrls }` for a home page.
 * Nothing is inferred: a fact that the page's metadata does not state is `''` or null.
 */
export function readSiteMetadata({ url, body, contentType }) {
  const transportLayerEncodingLabel = /charset="?([\w-]+)/i.exec(contentType)?.[1];
  const select = loadBuffer(body, {
    encoding: { transportLayerEncodingLabel, defaultEncoding: 'utf-8' },
  });
  const getAttribute = (selector, name) => select(selector).attr(name) ?? '';
  const scripts = select('script[type="application/ld+json"]').toArray();
  const organization = readOrganization(scripts.map((script) => select(script).text()));

  const description =
    organization.description ||
    getAttribute('meta[name="description"], meta[property="og:description"]', 'content');
  // The touch icon is square and opaque, so it suits a small tile better than a wide logo.
  const logoLocations = [
    getAttribute('link[rel~="apple-touch-icon"]', 'href'),
    organization.logoLocation || getAttribute('meta[property="og:logo"]', 'content'),
    getAttribute('link[rel~="icon"]', 'href'),
  ];
  return {
    name: cleanText(organization.name || getAttribute('meta[property="og:site_name"]', 'content')),
    description: cleanText(description, MAX_DESCRIPTION_LENGTH),
    industry: cleanText(organization.industry),
    sector: organization.sector,
    size: organization.size,
    hq: cleanText(organization.hq),
    logoUrls: logoLocations
      .filter(
        (location) => location && location.length <= MAX_URL_LENGTH && URL.canParse(location, url),
      )
      .map((location) => new URL(location, url).href),
  };
}
