import { createPublicKey } from 'node:crypto';

import { Router } from 'express';
import { jwtVerify } from 'jose';

import { createPassCertificates, generateRsaKeyPair } from './createPassCertificates.js';

const SERVICE_ACCOUNT_EMAIL = 'wallet@demo-metwell.example';

/** Generated signing keys for both wallets, and a fake of Google's save page that shows the pass as JSON. */
export function createService({ baseUrl }) {
  const { publicKey, privateKey } = generateRsaKeyPair();

  const router = Router().get('/save/:jwt', async (request, response) => {
    const expectedClaims = { issuer: SERVICE_ACCOUNT_EMAIL, audience: 'google' };
    try {
      const { payload } = await jwtVerify(
        request.params.jwt,
        createPublicKey(publicKey),
        expectedClaims,
      );
      response.json(payload);
    } catch (error) {
      response.status(400).json({ error: error.code });
    }
  });

  const config = {
    appleWallet: {
      passTypeIdentifier: 'pass.example.metwell.card',
      teamIdentifier: 'DEVTEAM001',
      ...createPassCertificates(),
    },
    googleWallet: {
      issuerId: '3388000000000000001',
      serviceAccountEmail: SERVICE_ACCOUNT_EMAIL,
      privateKey,
      saveUrl: `${baseUrl}/save`,
    },
  };
  return { router, config };
}
