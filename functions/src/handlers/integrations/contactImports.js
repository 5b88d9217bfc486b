import { IMPORT_PROVIDERS } from '@metwell/core/crm/providers';
import { z } from 'zod';

import { importProviders } from '../../integrations/contactImports/index.js';
import { startAuthorization } from '../../services/integrations/authorization.js';
import { downloadContacts } from '../../services/integrations/downloadContacts.js';
import { defineCallable } from '../defineCallable.js';
import { returnUrlField, ticketField } from '../oauthFields.js';

const importSchema = z.object({ provider: z.enum(IMPORT_PROVIDERS) });

export const authorizeContactImport = defineCallable({
  schema: importSchema.extend(returnUrlField),
  handler(dependencies, { user, input }) {
    const parameters = importProviders[input.provider].authorizeParameters;
    return startAuthorization(dependencies, { ...input, userId: user.id, parameters });
  },
});

export const downloadAccountContacts = defineCallable({
  schema: importSchema.extend(ticketField),
  // A call holds a whole address book.
  options: { concurrency: 4, timeoutSeconds: 300 },
  handler: (dependencies, { user, input }) =>
    downloadContacts(dependencies, { ...input, userId: user.id }),
});
