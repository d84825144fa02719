// Draws the Gallery's pictures with the app's own web build. Run it after changing a preset or the
// look of a plot. Name presets to draw only those: npm run pictures -- monkey-saddle vase
import { execSync } from 'node:child_process';
import { readFileSync, writeFileSync } from 'node:fs';

import { type Browser, chromium } from '@playwright/test';

import { type Preset, PRESETS } from '../../services/presets/presets';
import { launchOptions } from '../../test/e2e/support/browser';
import { captureInk } from './captureInk';
import { isolatePlot } from './isolatePlot';
import { openPreset } from './openPreset';

/** Data URIs by preset id. Unlike image files, they reach a browser with the app and work offline. */
const PICTURES_FILE = 'assets/presets/pictures.json';

async function drawPicture(browser: Browser, preset: Preset): Promise<string> {
  const page = await openPreset(browser, preset);
  await isolatePlot(page, preset.id);
  const picture = await captureInk(page);
  await page.close();
  console.log(`${preset.id}: ${Math.round(picture.length / 1000)} kB`);
  return `data:image/webp;base64,${picture.toString('base64')}`;
}

async function main(namedIds: string[]): Promise<void> {
  const unknownId = namedIds.find((named) => !PRESETS.some(({ id }) => id === named));
  if (unknownId) throw new Error(`No preset has the id "${unknownId}"`);

  execSync('npm run build:web');
  const previous: Record<string, string> = JSON.parse(readFileSync(PICTURES_FILE, 'utf8'));
  const pictures: Record<string, string> = {};
  const browser = await chromium.launch(launchOptions);
  for (const preset of PRESETS) {
    const isKept = preset.id in previous && namedIds.length > 0 && !namedIds.includes(preset.id);
    pictures[preset.id] = isKept ? previous[preset.id] : await drawPicture(browser, preset);
  }
  await browser.close();
  writeFileSync(PICTURES_FILE, `${JSON.stringify(pictures, null, 2)}\n`);
}

main(process.argv.slice(2));
