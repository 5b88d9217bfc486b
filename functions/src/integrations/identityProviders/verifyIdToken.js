import { createRemoteJWKSet, decodeJwt, errors, jwtVerify } from 'jose';
import memoize from 'lodash/memoize.js';

const CLOCK_TOLERANCE_SECONDS = 30;

const getKeySet = memoize((keysUrl) => createRemoteJWKSet(new URL(keysUrl)));

/** Returns the claims of `idToken` after checking its signature, issuer, audience, expiry and nonce. */
export async function verifyIdToken(idToken, { provider, nonce, currentTime }) {
  const { config } = provider;
  const { payload } = await jwtVerify(idToken, getKeySet(config.keysUrl), {
    algorithms: ['RS256'],
    issuer: provider.listIssuers(config, decodeJwt(idToken)),
    audience: config.clientId,
    requiredClaims: ['sub', 'exp', 'nonce'],
    currentDate: currentTime,
    clockTolerance: CLOCK_TOLERANCE_SECONDS,
  });
  if (payload.nonce !== nonce) {
    throw new errors.JWTClaimValidationFailed('unexpected "nonce" claim value', payload, 'nonce');
  }
  return payload;
}
