import { assertTrustedUrl } from './assertTrustedUrl.js';

const TRUSTED_ORIGINS = ['https://*.crm.example', 'https://accounts.other.example'];

test.each(['https://acme.my.crm.example/api', 'https://accounts.other.example'])(
  'accepts %s',
  (url) => {
    expect(() => assertTrustedUrl(url, TRUSTED_ORIGINS)).not.toThrow();
  },
);

test.each([
  'http://acme.crm.example',
  'https://notcrm.example',
  'https://acme.crm.example.test',
  'https://acme.crm.example@unknown.example',
  'https://unknown.example/.crm.example',
  undefined,
])('refuses %s', (url) => {
  expect(() => assertTrustedUrl(url, TRUSTED_ORIGINS)).toThrow('is not trusted');
});
