// Draws the app's icons into assets/. Run with `npx tsx scripts/drawIcons.ts`.
import { chromium } from '@playwright/test';
import { range } from 'd3-array';

import { colors } from '../components/ui/theme';
import { launchOptions } from '../test/e2e/support/browser';

const WAVE = range(-1, 1.001, 0.02)
  .map((x, index) => `${index ? 'L' : 'M'}${x} ${0.56 * Math.sin(Math.PI * x)}`)
  .join('');

const DEFINITIONS = `
  <linearGradient id="neon">
    <stop offset="0.25" stop-color="${colors.cyan}"/>
    <stop offset="0.75" stop-color="${colors.magenta}"/>
  </linearGradient>
  <radialGradient id="night" r="0.7">
    <stop stop-color="${colors.raised}"/>
    <stop offset="1" stop-color="${colors.background}"/>
  </radialGradient>
  <filter id="glow" x="-1" y="-1" width="3" height="3"><feGaussianBlur stdDeviation="0.12"/></filter>`;

const stroke = (paint: string, width: number, extra = '') =>
  `<path d="${WAVE}" stroke="${paint}" stroke-width="${width}" ${extra}/>`;

const NEON_TUBE = [
  stroke('url(#neon)', 0.24, 'filter="url(#glow)"'),
  stroke('url(#neon)', 0.2),
  stroke('white', 0.06, 'opacity="0.8"'),
].join('');

const GROUND = '<rect x="-1.5" y="-1.5" width="3" height="3" fill="url(#night)"/>';

/** `reach` is half the picture's side, where the wave runs from −1 to 1. */
const ICONS = [
  { name: 'icon', size: 1024, reach: 1.5, content: GROUND + NEON_TUBE },
  { name: 'adaptive-icon', size: 1024, reach: 2.15, content: NEON_TUBE },
  { name: 'monochrome-icon', size: 1024, reach: 2.15, content: stroke('white', 0.2) },
  { name: 'splash', size: 768, reach: 1.6, content: NEON_TUBE },
];

async function drawIcons() {
  const browser = await chromium.launch(launchOptions);
  for (const { name, size, reach, content } of ICONS) {
    const page = await browser.newPage({ viewport: { width: size, height: size } });
    await page.setContent(`
      <body style="margin: 0">
        <svg viewBox="${-reach} ${-reach} ${2 * reach} ${2 * reach}" fill="none" stroke-linecap="round" stroke-linejoin="round">
          <defs>${DEFINITIONS}</defs>${content}
        </svg>
      </body>`);
    await page.screenshot({ path: `assets/${name}.png`, omitBackground: name !== 'icon' });
  }
  await browser.close();
}

void drawIcons();
