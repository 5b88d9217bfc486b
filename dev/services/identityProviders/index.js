import { generateKeyPairSync } from 'node:crypto';

import { Router } from 'express';
import { jwtVerify } from 'jose';

import { createProviderRouter } from './createProviderRouter.js';

const CLIENT_ID = 'metwell-development';
const CLIENT_SECRET = 'development-only-client-secret';
// Constant, because the emulator keeps encrypted tokens between runs.
const TOKEN_ENCRYPTION_KEY = Buffer.from('development-only-encryption-key!').toString('base64');

function createEndpointConfig(providerUrl) {
  return {
    clientId: CLIENT_ID,
    issuer: providerUrl,
    authorizeUrl: `${providerUrl}/authorize`,
    tokenUrl: `${providerUrl}/token`,
    keysUrl: `${providerUrl}/jwks`,
  };
}

function createSharedSecretClient(config) {
  return {
    config: { ...config, clientSecret: CLIENT_SECRET },
    isValidClientSecret: (clientSecret) => clientSecret === CLIENT_SECRET,
  };
}

function createAppleClient(providerUrl) {
  const { publicKey, privateKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  const teamId = 'DEVTEAM001';
  const expectedClaims = { issuer: teamId, subject: CLIENT_ID, audience: providerUrl };
  return {
    config: {
      teamId,
      keyId: 'DEVKEY0001',
      privateKey: privateKey.export({ type: 'pkcs8', format: 'pem' }),
      revokeUrl: `${providerUrl}/revoke`,
    },
    isValidClientSecret: (clientSecret) =>
      jwtVerify(clientSecret, publicKey, expectedClaims).then(
        () => true,
        () => false,
      ),
  };
}

/** Fakes of Sign in with Apple, Google and Microsoft. */
export async function createService({ baseUrl }) {
  const clients = {
    apple: createAppleClient(`${baseUrl}/apple`),
    google: createSharedSecretClient(),
    microsoft: createSharedSecretClient({ issuer: `${baseUrl}/microsoft/{tenantid}/v2.0` }),
  };
  const returnOrigins = [new URL(baseUrl).hostname, 'localhost'].flatMap((host) => [
    `http://${host}:*`,
    `exp://${host}:*`,
  ]);
  const config = { oauth: { tokenEncryptionKey: TOKEN_ENCRYPTION_KEY, returnOrigins } };
  const router = Router();

  for (const [providerName, client] of Object.entries(clients)) {
    const providerUrl = `${baseUrl}/${providerName}`;
    const { isValidClientSecret } = client;
    router.use(
      `/${providerName}`,
      await createProviderRouter({ providerName, providerUrl, isValidClientSecret }),
    );
    config[`${providerName}SignIn`] = { ...createEndpointConfig(providerUrl), ...client.config };
  }
  return { router, config };
}
