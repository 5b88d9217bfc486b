import { getClientAddress } from './getClientAddress.js';

const getForwardedAddress = (header) =>
  getClientAddress({ headers: { 'x-forwarded-for': header } });

test('entries that the caller put in X-Forwarded-For are ignored', () => {
  expect(getForwardedAddress('192.0.2.1, 192.0.2.7')).toBe('192.0.2.7');
});

test('the addresses of one IPv6 /64 network count as one', () => {
  expect(getForwardedAddress('2001:db8:1:2:a:b:c:d')).toBe(getForwardedAddress('2001:db8:1:2::1'));
});

test('different IPv6 /64 networks count separately', () => {
  expect(getForwardedAddress('2001:db8:1:2::1')).not.toBe(getForwardedAddress('2001:db8:1:3::1'));
});
