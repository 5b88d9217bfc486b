import { CRM_PROVIDERS, MAX_CONTACTS_PER_EXPORT_REQUEST } from '@metwell/core/crm/providers';
import { documentIdSchema } from '@metwell/core/fieldSchemas';
import { onDocumentCreated } from 'firebase-functions/firestore';
import uniq from 'lodash/uniq.js';
import { z } from 'zod';

import { crmProviders } from '../../integrations/crm/index.js';
import { createConnection, disconnectLink } from '../../services/crm/connections.js';
import { enqueueExports, failPendingExports } from '../../services/crm/exportQueue.js';
import { JOB_TIMEOUT_SECONDS, runExportJob } from '../../services/crm/runExportJob.js';
import { startAuthorization } from '../../services/integrations/authorization.js';
import { assertEncryptionConfigured } from '../../services/oauth/tokenEncryption.js';
import { consumeRateLimit } from '../../services/rateLimits.js';
import { defineCallable } from '../defineCallable.js';
import { returnUrlField, ticketField } from '../oauthFields.js';

const EXPORT_LIMIT = { name: 'crmExportedContacts', maxCount: 25_000, windowSeconds: 86_400 };

const crmSchema = z.object({ provider: z.enum(CRM_PROVIDERS) });

export const authorizeCrm = defineCallable({
  access: 'paid',
  schema: crmSchema.extend(returnUrlField),
  handler(dependencies, { user, input }) {
    assertEncryptionConfigured(dependencies);
    const parameters = crmProviders[input.provider].authorizeParameters;
    return startAuthorization(dependencies, { ...input, userId: user.id, parameters });
  },
});

export const connectCrm = defineCallable({
  access: 'paid',
  schema: crmSchema.extend(ticketField),
  handler: (dependencies, { user, input }) =>
    createConnection(dependencies, { ...input, userId: user.id }),
});

/** Open to every tier, so that a former subscriber can still revoke access. */
export const disconnectCrm = defineCallable({
  schema: crmSchema,
  async handler(dependencies, { user, input }) {
    const link = { userId: user.id, provider: input.provider };
    await disconnectLink(dependencies, link);
    await failPendingExports(dependencies, link, 'revoked');
  },
});

export const exportToCrm = defineCallable({
  access: 'paid',
  schema: crmSchema.extend({
    contactIds: z
      .array(documentIdSchema)
      .min(1)
      .max(MAX_CONTACTS_PER_EXPORT_REQUEST)
      .transform(uniq),
    includesPrivateNotes: z.boolean().default(false),
  }),
  async handler(dependencies, { user, input }) {
    await consumeRateLimit(dependencies, EXPORT_LIMIT, user.id, input.contactIds.length);
    return enqueueExports(dependencies, { userId: user.id, provider: input.provider }, input);
  },
});

export function processCrmExportJob(dependencies) {
  return onDocumentCreated(
    { document: 'crmExportJobs/{jobId}', retry: true, timeoutSeconds: JOB_TIMEOUT_SECONDS },
    ({ data }) => runExportJob(dependencies, { ...data.data(), id: data.id }),
  );
}
