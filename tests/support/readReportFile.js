import { execFileSync } from 'node:child_process';

import JSZip from 'jszip';
import unescape from 'lodash/unescape.js';

const TEXT_PARTS = { docx: /^word\/document\.xml$/, pptx: /^ppt\/slides\/slide\d+\.xml$/ };

/** Runs a poppler-utils command with the PDF on its standard input. */
export function inspectPdf(command, base64, ...outputArguments) {
  const input = Buffer.from(base64, 'base64');
  return execFileSync(command, ['-', ...outputArguments], { input, encoding: 'utf8' });
}

/** The XML of those parts of an Office file whose path matches `pathPattern`. */
export async function readOfficeParts(base64, pathPattern) {
  const archive = await JSZip.loadAsync(base64, { base64: true });
  return Promise.all(archive.file(pathPattern).map((part) => part.async('string')));
}

export async function readReportText(base64, format) {
  if (!TEXT_PARTS[format]) return inspectPdf('pdftotext', base64, '-');
  const parts = await readOfficeParts(base64, TEXT_PARTS[format]);
  return unescape(
    parts
      .join('')
      .replace(/<\/[aw]:p>/g, '\n')
      .replace(/<[^>]+>/g, ''),
  );
}
