import type { Page } from '@playwright/test';
import { PNG } from 'pngjs';

import type { Bounds, Point } from '../../services/geometry/types';
import { boundsAround, spansOf } from '../../services/geometry/viewport';

export const PIXEL_RATIO = 3;

/** In pixels: what the widest phone's card shows at three pixels to the point. */
const LARGEST = { width: 520, height: 420 };
const QUALITY = 88;
const SETTLE_MS = 300;
const MOST_TRIES = 30;

/** In points. */
function inkOf(screenshot: Buffer): Point[] {
  const { data, width, height } = PNG.sync.read(screenshot);
  const ink: Point[] = [];
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) {
      const opacity = data[4 * (y * width + x) + 3];
      if (opacity > 0) ink.push({ x: x / PIXEL_RATIO, y: y / PIXEL_RATIO });
    }
  }
  return ink;
}

async function settledInkBounds(page: Page): Promise<Bounds> {
  let previous: Buffer = Buffer.alloc(0);
  for (let tries = 0; tries < MOST_TRIES; tries++) {
    await page.waitForTimeout(SETTLE_MS);
    const screenshot = await page.screenshot({ omitBackground: true });
    const ink = screenshot.equals(previous) ? inkOf(screenshot) : [];
    if (ink.length > 0) return boundsAround(ink);
    previous = screenshot;
  }
  throw new Error(`No steady picture appeared at ${page.url()}`);
}

/** Whatever is drawn on a clear page, cropped and scaled, as WebP with transparency. */
export async function captureInk(page: Page): Promise<Buffer> {
  const bounds = await settledInkBounds(page);
  const spans = spansOf(bounds);
  const [x, y] = [bounds.xMin, bounds.yMin].map(Math.floor);
  const [width, height] = [spans.x + 1, spans.y + 1].map(Math.ceil);
  const scale = Math.min(LARGEST.width / width, LARGEST.height / height);

  // Playwright's own screenshots cannot be scaled.
  const devTools = await page.context().newCDPSession(page);
  await devTools.send('Emulation.setDefaultBackgroundColorOverride', {
    color: { r: 0, g: 0, b: 0, a: 0 },
  });
  const { data } = await devTools.send('Page.captureScreenshot', {
    format: 'webp',
    quality: QUALITY,
    clip: { x, y, width, height, scale },
  });
  return Buffer.from(data, 'base64');
}
