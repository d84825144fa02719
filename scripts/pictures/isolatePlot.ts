import type { Page } from '@playwright/test';

import { colors } from '../../components/ui/theme';

const PLOT_3D = '[data-testid="plot-3d"]';
const PLOT_2D = '[data-testid="plot-2d"]';
const LABELS = `text, text *, text ~ *, [fill="${colors.background}"]`;
const GRID = `[stroke="${colors.grid}"], [stroke="${colors.axis}"]`;
const RANGE_EDGES = '[stroke-dasharray="4 5"]';
const RANGE_BAND = `${RANGE_EDGES}, :has(+ ${RANGE_EDGES})`;
const FADE = 'transparent, black 8%, black 92%, transparent';

const EMPTY_PAGE = `
  * { visibility: hidden !important; background: none !important; color-scheme: light; }
  div { overflow: visible !important; }
`;

const SURFACES_ALONE = `
  ${PLOT_3D} { position: fixed; inset: 0; width: 390px; height: 390px; }
  ${PLOT_3D} canvas { visibility: visible !important; }
`;

/** Near a card's size, so that strokes keep their weight. A curve that runs on fades at the edge. */
const MARKS_ALONE = `
  ${PLOT_2D} { position: fixed; inset: 0; width: 260px; height: 220px; }
  ${PLOT_2D} svg { mask: linear-gradient(to right, ${FADE}) intersect, linear-gradient(${FADE}); }
  ${PLOT_2D} :not(${LABELS}, ${GRID}, ${RANGE_BAND}) { visibility: visible !important; }
`;

/** Every curve opens in cyan, which would be dull across a screenful of cards. */
const TINTS: Record<string, string | undefined> = {
  astroid: colors.magenta,
  beats: colors.magenta,
  cardioid: colors.magenta,
  'damped-oscillation': colors.lime,
  'devils-curve': colors.magenta,
  'folium-of-descartes': colors.lime,
  heart: colors.magenta,
  trifolium: colors.lime,
};

/** Runs in the page before the app. Only surfaces and solids are indexed meshes with normals. */
export function isolateSurfaces(): void {
  const gl = WebGL2RenderingContext.prototype;
  const { drawElements } = gl;
  gl.clearColor = () => {};
  gl.drawArrays = () => {};
  gl.drawElements = function (...args) {
    const program = this.getParameter(this.CURRENT_PROGRAM);
    if (this.getAttribLocation(program, 'normal') >= 0) drawElements.apply(this, args);
  };
}

/** Leaves the mathematics alone on a clear page, without its grid, numbers, labels and controls. */
export async function isolatePlot(page: Page, presetId: string): Promise<void> {
  await page.locator(`${PLOT_3D}, ${PLOT_2D}`).first().waitFor();
  const is3d = await page.locator(PLOT_3D).isVisible();
  const tint = `[stroke="${colors.cyan}"] { stroke: ${TINTS[presetId] ?? colors.cyan}; }`;
  await page.addStyleTag({ content: EMPTY_PAGE + (is3d ? SURFACES_ALONE : MARKS_ALONE + tint) });
}
