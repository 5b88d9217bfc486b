/**
 * `npm run screenshots -- [areas] [--variants light,dark] [--tour name]`
 * Runs the tours in dev/screenshots/tours and writes screenshots/<area>/<name>.<variant>.png.
 */
import { mkdtempSync, readdirSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { basename, join } from 'node:path';
import { parseArgs } from 'node:util';

import { startBackend } from '../dev/backend/startBackend.mjs';
import { startWebApp } from '../dev/backend/startWebApp.mjs';
import { launchBrowser } from '../dev/browser/launchBrowser.js';
import { seedDemoData } from '../dev/demo/seedDemoData.js';
import { createDevDependencies } from '../dev/functions/createDevDependencies.js';
import { drawCameraImage } from '../dev/screenshots/drawCameraImage.js';
import { runTour } from '../dev/screenshots/runTour.js';
import { VARIANTS } from '../dev/screenshots/variants.js';

const TOURS_URL = new URL('../dev/screenshots/tours/', import.meta.url);

const { values, positionals } = parseArgs({
  allowPositionals: true,
  options: { variants: { type: 'string' }, tour: { type: 'string' } },
});
const areas =
  positionals.length > 0
    ? positionals
    : readdirSync(TOURS_URL).map((name) => basename(name, '.js'));
const variantNames = values.variants?.split(',') ?? Object.keys(VARIANTS);

async function captureArea(area, environment) {
  const { tours } = await import(new URL(`${area}.js`, TOURS_URL));
  for (const tour of tours.filter(({ name }) => !values.tour || name === values.tour)) {
    for (const variantName of variantNames) {
      const getImagePath = (name) => `screenshots/${area}/${name}.${variantName}.png`;
      try {
        await runTour(tour, VARIANTS[variantName], { ...environment, getImagePath });
        console.log(`Captured ${area}/${tour.name} (${variantName})`);
      } catch (error) {
        console.error(
          `Tour ${area}/${tour.name} failed in variant ${variantName}: ${error.message}`,
        );
        process.exitCode = 1;
        break;
      }
    }
  }
}

for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => process.exit(1));

const temporaryDirectory = mkdtempSync(join(tmpdir(), 'metwell-'));
const cameraImagePath = join(temporaryDirectory, 'card.mjpeg');
writeFileSync(cameraImagePath, drawCameraImage());

const servers = await Promise.all([startBackend(), startWebApp()]);
const dependencies = createDevDependencies();
const demoUsers = await seedDemoData(dependencies);
const browser = await launchBrowser({ cameraImagePath });

for (const area of areas) await captureArea(area, { browser, dependencies, demoUsers });

await browser.close();
await Promise.all(servers.map((server) => server.stop()));
rmSync(temporaryDirectory, { recursive: true });
process.exit();
