import { extname, join } from 'node:path';

import type { Browser, Page, Route } from '@playwright/test';

import { destinationOf } from '../../services/expression/destination';
import { slotsOf } from '../../services/expression/workspace';
import type { Preset } from '../../services/presets/presets';
import { encode, type Entries, type StoredFormat } from '../../services/storage/format';
import { viewStateFormat, workspaceFormat } from '../../services/storage/formats';
import { PIXEL_RATIO } from './captureInk';
import { isolateSurfaces } from './isolatePlot';

/** Nothing listens here: every request is answered from dist/. */
const ORIGIN = 'http://localhost';

function answerFromBuild(route: Route): Promise<void> {
  const file = decodeURIComponent(new URL(route.request().url()).pathname);
  return route.fulfill({ path: join('dist', extname(file) ? file : 'index.html') });
}

function stored<Data extends Entries>(
  format: StoredFormat<Data>,
  changes: Partial<Data>,
): { name: string; value: string } {
  return { name: format.key, value: encode(format, { ...format.defaults, ...changes }) };
}

/** Launches the web build as if it had last been closed on a preset. */
export async function openPreset(browser: Browser, { expression }: Preset): Promise<Page> {
  const plot = { expression, compareWith: null };
  const { screen, view } = destinationOf(plot);
  const localStorage = [stored(workspaceFormat, slotsOf(plot)), stored(viewStateFormat, view)];
  const page = await browser.newPage({
    viewport: { width: 390, height: 700 },
    deviceScaleFactor: PIXEL_RATIO,
    reducedMotion: 'reduce',
    storageState: { cookies: [], origins: [{ origin: ORIGIN, localStorage }] },
  });
  await page.route('**/*', answerFromBuild);
  await page.addInitScript(isolateSurfaces);
  await page.goto(`${ORIGIN}/${screen}`);
  return page;
}
