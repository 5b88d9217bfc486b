const WORK_TENANT_ID = '0f0f0f0f-0000-4000-8000-000000000001';
const PERSONAL_TENANT_ID = '9188040d-6c67-4c5b-b112-36a304b66dad';

/** Each provider's own ID token claims for the account that was chosen on its page. */
export const CLAIM_BUILDERS = {
  apple: ({ isVerified }) => ({ email_verified: String(isVerified) }),

  google({ email, name, isVerified, isWorkAccount }) {
    return {
      name,
      email_verified: isVerified,
      hd: isWorkAccount ? email.split('@')[1] : undefined,
    };
  },

  microsoft({ name, isWorkAccount }, providerUrl) {
    const tid = isWorkAccount ? WORK_TENANT_ID : PERSONAL_TENANT_ID;
    return { name, tid, iss: `${providerUrl}/${tid}/v2.0` };
  },
};

/** Claims that make a correctly signed token invalid, by the name of the `fault` parameter. */
export const FAULTY_CLAIMS = {
  expired: { iat: 0, nbf: 0, exp: 3_600 },
  wrongAudience: { aud: 'another-client' },
  wrongIssuer: { iss: 'https://another-issuer.example' },
  wrongNonce: { nonce: 'another-nonce' },
};

function encodeSegment(value) {
  return Buffer.from(JSON.stringify(value)).toString('base64url');
}

/** Functions that invalidate the signature of a JWT's three segments, by `fault` name. */
export const SIGNATURE_FAULTS = {
  forged([header, payload, signature]) {
    const claims = JSON.parse(Buffer.from(payload, 'base64url'));
    return [header, encodeSegment({ ...claims, sub: 'forged-subject' }), signature];
  },
  unsigned: ([, payload]) => [encodeSegment({ alg: 'none' }), payload, ''],
};
