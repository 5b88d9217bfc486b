/** Writes assets/licenses.json, which Settings shows, from the app's direct dependencies. */
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

const MANIFEST_PATHS = ['package.json', 'functions/core/package.json'];
// The `expo` package's licence also covers the SDK's `expo-*` modules.
const SKIPPED_NAME_PATTERN = /^(@metwell\/|expo-)/;

const readJson = (path) => JSON.parse(readFileSync(path, 'utf8'));

/** Joins the hard-wrapped lines of each paragraph, so that a narrow screen can wrap them itself. */
function unwrapParagraphs(text) {
  const paragraphs = text.trim().split(/\n\s*\n/);
  return paragraphs.map((paragraph) => paragraph.replace(/\s+/g, ' ').trim()).join('\n\n');
}

function describeLibrary(name) {
  const directory = join('node_modules', name);
  const noticeFileName = readdirSync(directory).find((fileName) => /^licen[cs]e/i.test(fileName));
  return {
    name,
    license: readJson(join(directory, 'package.json')).license,
    notice:
      noticeFileName && unwrapParagraphs(readFileSync(join(directory, noticeFileName), 'utf8')),
  };
}

const names = new Set(MANIFEST_PATHS.flatMap((path) => Object.keys(readJson(path).dependencies)));
const libraries = [...names]
  .filter((name) => !SKIPPED_NAME_PATTERN.test(name))
  .sort()
  .map(describeLibrary);
writeFileSync('assets/licenses.json', `${JSON.stringify(libraries, null, 2)}\n`);
