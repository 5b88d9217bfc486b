import { getPublishedCard } from '@metwell/core/card/publishedCard';
import { resolveLanguage } from '@metwell/core/languages';
import { z } from 'zod';

import { getConfigSection } from '../config.js';
import { getOrCreateCardUrl } from './cardLinks.js';

export const APPLE_PASS_FILE_NAME = 'card.pkpass';

const appleConfigSchema = z.object({
  passTypeIdentifier: z.string(),
  teamIdentifier: z.string(),
  wwdr: z.string(),
  signerCert: z.string(),
  signerKey: z.string(),
  signerKeyPassphrase: z.string().optional(),
});

const googleConfigSchema = z.object({
  issuerId: z.string(),
  serviceAccountEmail: z.string(),
  privateKey: z.string(),
  saveUrl: z.url().default('https://pay.google.com/gp/v/save'),
});

function getAppleConfig(dependencies) {
  return getConfigSection(dependencies, 'appleWallet', appleConfigSchema);
}

/** Returns the signed .pkpass archive of a shared card. */
export async function createApplePass(dependencies, sharedCard) {
  const config = getAppleConfig(dependencies);
  const { renderApplePass } = await import('../../renderers/wallet/renderApplePass.js');
  return renderApplePass(config, sharedCard);
}

/** Returns a URL that offers the pass to Apple Wallet when Safari opens it. */
export async function createApplePassUrl(dependencies, user) {
  // A missing configuration is refused here, in the app, instead of later in the browser.
  getAppleConfig(dependencies);
  return `${await getOrCreateCardUrl(dependencies, user.id)}/${APPLE_PASS_FILE_NAME}`;
}

export async function createGooglePassUrl(dependencies, user) {
  const config = getConfigSection(dependencies, 'googleWallet', googleConfigSchema);
  const url = await getOrCreateCardUrl(dependencies, user.id);
  const { signGooglePass } = await import('../../renderers/wallet/signGooglePass.js');
  const jwt = await signGooglePass(config, {
    card: getPublishedCard(user),
    url,
    language: resolveLanguage(user.locale),
  });
  return `${config.saveUrl}/${jwt}`;
}
