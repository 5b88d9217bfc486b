import {
  compareFingerprintCode,
  computeFingerprint,
  formatFingerprintCode,
} from './fingerprint.js';

const phone = { publicKey: 'phone-key', removedAt: null };
const tablet = { publicKey: 'tablet-key', removedAt: null };
const peerPhone = { publicKey: 'peer-phone-key', removedAt: null };
const fingerprint = computeFingerprint({ lena: [phone, tablet], jonas: [peerPhone] });

describe('computeFingerprint', () => {
  test('returns twelve groups of five digits', () => {
    expect(fingerprint).toMatch(/^\d{5}( \d{5}){11}$/);
  });

  test('does not depend on the order of members or devices', () => {
    expect(computeFingerprint({ jonas: [peerPhone], lena: [tablet, phone] })).toBe(fingerprint);
  });

  test.each([
    ['is added', { lena: [phone, tablet], jonas: [peerPhone, { publicKey: 'new-key' }] }],
    ['is removed', { lena: [phone, { ...tablet, removedAt: '2027-01-01' }], jonas: [peerPhone] }],
    ['changes owner', { lena: [phone], jonas: [peerPhone, tablet] }],
  ])('changes when a device %s', (_name, devicesByUserId) => {
    expect(computeFingerprint(devicesByUserId)).not.toBe(fingerprint);
  });
});

describe('compareFingerprintCode', () => {
  test.each([
    ['match', formatFingerprintCode(fingerprint)],
    ['mismatch', formatFingerprintCode(computeFingerprint({ lena: [phone], jonas: [peerPhone] }))],
    ['unrelated', 'https://example.com'],
  ])('returns %s', (expected, payload) => {
    expect(compareFingerprintCode(payload, fingerprint)).toBe(expected);
  });
});
