import { IMPORT_PROVIDERS } from '@metwell/core/crm/providers';
import { Router } from 'express';

import { createFakeAddressBook } from './createFakeAddressBook.js';

export function createService({ baseUrl, siteUrl }) {
  const router = Router();
  const integrations = {};
  for (const provider of IMPORT_PROVIDERS) {
    const addressBook = createFakeAddressBook({
      provider,
      baseUrl: `${baseUrl}/${provider}`,
      siteUrl,
    });
    router.use(`/${provider}`, addressBook.router);
    integrations[provider] = addressBook.config;
  }
  return { router, config: { integrations } };
}
