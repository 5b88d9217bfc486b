import { generateKeyPairSync } from 'node:crypto';

/** @param {'ec' | 'rsa'} type */
export function generatePemKeyPair(type) {
  return generateKeyPairSync(type, {
    ...(type === 'ec' ? { namedCurve: 'P-256' } : { modulusLength: 2048 }),
    publicKeyEncoding: { type: 'spki', format: 'pem' },
    privateKeyEncoding: { type: 'pkcs8', format: 'pem' },
  });
}
