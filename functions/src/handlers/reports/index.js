import { documentIdSchema } from '@metwell/core/fieldSchemas';
import { reportOptionsSchema } from '@metwell/core/reports/reportOptions';
import { z } from 'zod';

import { deleteReportRecord } from '../../services/reports/deleteReportRecord.js';
import { defineCallable } from '../defineCallable.js';

export const generateReport = defineCallable({
  access: 'paid',
  schema: reportOptionsSchema,
  options: { memory: '2GiB', concurrency: 1, timeoutSeconds: 180 },
  handler: async (dependencies, { user, input }) => {
    const { createReport } = await import('../../services/reports/createReport.js');
    return createReport(dependencies, user, input);
  },
});

export const deleteReport = defineCallable({
  schema: z.object({ reportId: documentIdSchema }),
  handler: (dependencies, { user, input }) =>
    deleteReportRecord(dependencies, user.id, input.reportId),
});
