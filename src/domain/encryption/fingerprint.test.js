import {
  compareFingerprintCode,
  computeFingerprint,
  formatFingerprintCode,
} from './fingerprint.js';

const phone = { publicKey: 'phone-key', removedAt: null };
const tablet = { publicKey: 'tablet-key', removedAt: null };
const peerPhone = { publicKey: 'peer-phone-key', removedAt: null };
const localKey = { userId: 'lena', publicKey: phone.publicKey };
const peerLocalKey = { userId: 'jonas', publicKey: peerPhone.publicKey };
const fingerprint = computeFingerprint({ lena: [phone, tablet], jonas: [peerPhone] }, localKey);

describe('computeFingerprint', () => {
  test('returns twelve groups of five digits', () => {
    expect(fingerprint).toMatch(/^\d{5}( \d{5}){11}$/);
  });

  test("is equal on the peer's device, whatever the order of members and devices", () => {
    expect(computeFingerprint({ jonas: [peerPhone], lena: [tablet, phone] }, peerLocalKey)).toBe(
      fingerprint,
    );
  });

  test('does not change when localKey is published', () => {
    expect(computeFingerprint({ lena: [tablet], jonas: [peerPhone] }, localKey)).toBe(fingerprint);
  });

  test('differs between members who both downloaded the same substituted keys', () => {
    const devicesByUserId = {
      lena: [{ publicKey: 'substituted-key-1' }],
      jonas: [{ publicKey: 'substituted-key-2' }],
    };

    expect(computeFingerprint(devicesByUserId, localKey)).not.toBe(
      computeFingerprint(devicesByUserId, peerLocalKey),
    );
  });

  test.each([
    ['is added', { lena: [phone, tablet], jonas: [peerPhone, { publicKey: 'new-key' }] }],
    ['is removed', { lena: [phone, { ...tablet, removedAt: '2027-01-01' }], jonas: [peerPhone] }],
    ['changes owner', { lena: [phone], jonas: [peerPhone, tablet] }],
  ])('changes when a device %s', (_name, devicesByUserId) => {
    expect(computeFingerprint(devicesByUserId, localKey)).not.toBe(fingerprint);
  });
});

describe('compareFingerprintCode', () => {
  test.each([
    ['match', formatFingerprintCode(fingerprint)],
    [
      'mismatch',
      formatFingerprintCode(computeFingerprint({ lena: [phone], jonas: [peerPhone] }, localKey)),
    ],
    ['unrelated', 'https://example.com'],
  ])('returns %s', (expected, payload) => {
    expect(compareFingerprintCode(payload, fingerprint)).toBe(expected);
  });
});
