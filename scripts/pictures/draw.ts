// Draws the Gallery's pictures with the app's own web build. Run it after changing a preset or the
// look of a plot. Name presets to draw only those: npm run pictures -- monkey-saddle vase
import { execSync } from 'node:child_process';
import { readdirSync, rmSync, writeFileSync } from 'node:fs';

import { chromium } from '@playwright/test';

import { PRESETS } from '../../services/presets/presets';
import { launchOptions } from '../../test/e2e/support/browser';
import { captureInk } from './captureInk';
import { isolatePlot } from './isolatePlot';
import { openPreset } from './openPreset';

const FOLDER = 'assets/presets';
const INDEX = `${FOLDER}/index.ts`;

const fileOf = (id: string): string => `${id}.webp`;

async function drawPictures(ids: string[]): Promise<void> {
  const presets = ids.map((id) => {
    const preset = PRESETS.find((candidate) => candidate.id === id);
    if (!preset) throw new Error(`No preset has the id "${id}"`);
    return preset;
  });
  execSync('npm run build:web');
  const browser = await chromium.launch(launchOptions);
  for (const preset of presets) {
    const page = await openPreset(browser, preset);
    await isolatePlot(page, preset.id);
    const picture = await captureInk(page);
    writeFileSync(`${FOLDER}/${fileOf(preset.id)}`, picture);
    console.log(`${preset.id}: ${Math.round(picture.length / 1000)} kB`);
    await page.close();
  }
  await browser.close();
}

function removeUnusedPictures(ids: string[]): void {
  for (const file of readdirSync(FOLDER)) {
    if (file.endsWith('.webp') && !ids.map(fileOf).includes(file)) rmSync(`${FOLDER}/${file}`);
  }
}

/** The bundler takes only files that the source names one by one. */
function writeIndex(ids: string[]): void {
  const lines = [
    '// Written by `npm run pictures`.',
    "import type { ImageSourcePropType } from 'react-native';\n",
    'export const PICTURES: Record<string, ImageSourcePropType> = {',
    ...ids.map((id) => `'${id}': require('./${fileOf(id)}'),`),
    '};',
  ];
  writeFileSync(INDEX, lines.join('\n'));
  execSync(`npx prettier --write ${INDEX}`);
}

async function main(namedIds: string[]): Promise<void> {
  const allIds = PRESETS.map(({ id }) => id).sort();
  await drawPictures(namedIds.length > 0 ? namedIds : allIds);
  removeUnusedPictures(allIds);
  writeIndex(allIds);
}

main(process.argv.slice(2));
