import { z } from 'zod';

import { documentIdSchema } from '../fieldSchemas.js';
import { LANGUAGES } from '../languages.js';

export const MAX_REPORT_CONTACTS = 10_000;

const PDF = { extension: 'pdf', mimeType: 'application/pdf' };
const OFFICE_MIME_PREFIX = 'application/vnd.openxmlformats-officedocument';

export const REPORT_FORMATS = {
  pdf: PDF,
  docx: { extension: 'docx', mimeType: `${OFFICE_MIME_PREFIX}.wordprocessingml.document` },
  pptx: { extension: 'pptx', mimeType: `${OFFICE_MIME_PREFIX}.presentationml.presentation` },
  print: PDF,
};

/** Width and height in points. */
export const PAPER_SIZES = {
  a4: { width: 595.28, height: 841.89 },
  letter: { width: 612, height: 792 },
};

/** The territories for which Unicode CLDR lists US Letter. */
const LETTER_COUNTRIES = 'BZ CA CL CO CR GT MX NI PA PH PR SV US VE'.split(' ');

export function getDefaultPaperSize(country) {
  return LETTER_COUNTRIES.includes(country) ? 'letter' : 'a4';
}

export const reportOptionsSchema = z.object({
  scope: z.discriminatedUnion('kind', [
    z.object({ kind: z.literal('all') }),
    z.object({ kind: z.enum(['event', 'group']), id: documentIdSchema }),
  ]),
  format: z.enum(Object.keys(REPORT_FORMATS)),
  paperSize: z.enum(Object.keys(PAPER_SIZES)).default('a4'),
  includeNotes: z.boolean().default(false),
  locale: z.enum(LANGUAGES).default('en'),
});
