import { expect, type Locator } from '@playwright/test';
import { PNG } from 'pngjs';

import type { App } from './App';
import type { Spot } from './Fingers';

const WINDOW = /from (\S+) to (\S+), \w+ from (\S+) to (\S+)$/;

/** The window that the 2D plot says it shows, and where that is on the page. */
export async function windowOf(app: App) {
  const plot = app.id('plot-2d');
  await expect(plot).toHaveAttribute('aria-label', WINDOW);
  // The picture follows its box a frame after the keyboard comes or goes.
  const lag = () =>
    plot.evaluate((box) => Math.abs(box.querySelector('svg')!.clientHeight - box.clientHeight));
  await expect.poll(lag).toBeLessThanOrEqual(1);
  const ends = (await plot.getAttribute('aria-label'))!.match(WINDOW)!.slice(1);
  const [xMin, xMax, yMin, yMax] = ends.map((end) => Number(end.replace('−', '-')));
  return { xMin, xMax, yMin, yMax, box: (await plot.boundingBox())! };
}

/** Where a point of the plane is on the page. */
export async function spotOf(app: App, x: number, y: number): Promise<Spot> {
  const { xMin, xMax, yMin, yMax, box } = await windowOf(app);
  return {
    x: box.x + (box.width * (x - xMin)) / (xMax - xMin),
    y: box.y + (box.height * (yMax - y)) / (yMax - yMin),
  };
}

/** The pieces of a drawn curve, as points of the plane. */
export async function drawnCurve(app: App, testID = 'curve-a'): Promise<Spot[][]> {
  const path = (await app.page.getByTestId(testID).getAttribute('d'))!;
  const { xMin, xMax, yMin, yMax, box } = await windowOf(app);
  const toPlane = (pair: string) => {
    const [left, top] = pair.split(' ').map(Number);
    return {
      x: xMin + ((xMax - xMin) * left) / box.width,
      y: yMax - ((yMax - yMin) * top) / box.height,
    };
  };
  return path
    .split('M')
    .slice(1)
    .map((piece) => piece.split('L').map(toPlane));
}

type Colour = (red: number, green: number, blue: number) => boolean;

export const isNeon: Colour = (...channels) => Math.max(...channels) - Math.min(...channels) > 70;

/** The pixels of an element's picture that have a colour. */
export async function pixelsOf(element: Locator, hasColour = isNeon): Promise<Spot[]> {
  const { data, width } = PNG.sync.read(await element.screenshot({ scale: 'css' }));
  const pixels: Spot[] = [];
  for (let index = 0; index < data.length / 4; index++) {
    const isMatch = hasColour(data[4 * index], data[4 * index + 1], data[4 * index + 2]);
    if (isMatch) pixels.push({ x: index % width, y: Math.floor(index / width) });
  }
  return pixels;
}

/** The share of two sets of pixels that is in one but not the other. */
export function difference(a: Spot[], b: Spot[]) {
  const union = new Set([...a, ...b].map(({ x, y }) => y * 4096 + x)).size;
  return (2 * union - a.length - b.length) / union;
}
