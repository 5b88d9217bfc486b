import fc from 'fast-check';

import { readSiteMetadata } from './readSiteMetadata.js';

function readPage(html, contentType = 'text/html') {
  return readSiteMetadata({
    url: 'https://orbis.example/en/',
    body: Buffer.from(html),
    contentType,
  });
}

const readJsonLd = (value) =>
  readPage(`<script type="application/ld+json">${JSON.stringify(value)}</script>`);

test('reads the organization in a JSON-LD graph', () => {
  const organization = {
    '@type': ['Corporation'],
    name: 'Orbis',
    industry: 'Renewable Energy',
    numberOfEmployees: { minValue: 200, maxValue: 500 },
    address: [{ addressLocality: 'Essen', addressCountry: { name: 'Germany' } }],
    logo: { '@type': 'ImageObject', url: 'logo.png' },
  };
  expect(readJsonLd({ '@graph': [{ '@type': 'WebSite', name: 'Home' }, organization] })).toEqual({
    name: 'Orbis',
    description: '',
    industry: 'Renewable Energy',
    sector: 'energy',
    size: '200-500',
    hq: 'Essen, Germany',
    logoUrls: ['https://orbis.example/en/logo.png'],
  });
});

test.each([
  [{ '@type': 'LegalService' }, { sector: 'legal' }],
  [{ '@type': 'Bakery' }, { sector: 'food' }],
  [{ industry: 'Soil remediation' }, { sector: null }],
  [{ numberOfEmployees: '50 to 200' }, { size: '50-200' }],
  [{ numberOfEmployees: '1.5k' }, { size: '1500' }],
  [{ name: 'Ash &amp; Grove' }, { name: 'Ash & Grove' }],
])('an organization with %j has %j', (properties, expected) => {
  expect(readJsonLd({ '@type': 'Organization', ...properties })).toMatchObject(expected);
});

test('follows a reference to the logo', () => {
  const { logoUrls } = readJsonLd([
    { '@type': 'Organization', logo: { '@id': '#logo' } },
    { '@type': 'ImageObject', '@id': '#logo', url: '/logo.png' },
  ]);
  expect(logoUrls).toEqual(['https://orbis.example/logo.png']);
});

test('nothing is inferred from the text of a page', () => {
  const metadata = readPage('<meta name="description" content="500 solar experts in Essen">');
  expect(metadata).toMatchObject({ industry: '', sector: null, size: '', hq: '', logoUrls: [] });
});

test("decodes the page in the response's charset", () => {
  const body = Buffer.from('<meta property="og:site_name" content="Müller">', 'latin1');
  expect(readPage(body, 'text/html; charset=ISO-8859-1').name).toBe('Müller');
});

test('any JSON in the properties gives plain text', () => {
  const checkValue = (value) => {
    const properties = { name: value, address: value, numberOfEmployees: value, logo: value };
    const { name, hq, size } = readJsonLd([value, { '@type': 'Organization', ...properties }]);
    expect(name + hq).not.toContain('[object');
    expect(size).toMatch(/^(\d+(-\d+|\+)?)?$/);
  };
  fc.assert(fc.property(fc.jsonValue(), checkValue), { seed: 1 });
});
