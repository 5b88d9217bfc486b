import { MAX_COMPANY_LOOKUPS_PER_CALL } from '@metwell/core/companies/getCompanyLookupKey';
import { documentIdSchema } from '@metwell/core/fieldSchemas';
import { z } from 'zod';

import { defineCallable } from '../defineCallable.js';

export const lookUpCompanies = defineCallable({
  schema: z.object({
    contactIds: z.array(documentIdSchema).min(1).max(MAX_COMPANY_LOOKUPS_PER_CALL),
  }),
  // A call holds up to 20 pages of 1 MB, and parses them on one thread.
  options: { memory: '1GiB', concurrency: 8 },
  async handler(dependencies, { user, input }) {
    // The HTML parser and the domain lists are loaded only by this function.
    const { updateCompanyInfo } = await import('../../services/company/updateCompanyInfo.js');
    return { companyInfo: await updateCompanyInfo(dependencies, user.id, input.contactIds) };
  },
});
