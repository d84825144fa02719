import { range as wholeNumbers } from 'd3-array';
import type { ReactNode } from 'react';
import { Path } from 'react-native-svg';

import type { Range } from '@/services/geometry/types';
import { pixelOf, toPixels } from '@/services/geometry/viewport';
import { clamp } from '@/services/numbers/clamp';
import { type Binomial, countsIn } from '@/services/probability/binomial';

import { colors } from '../../ui/theme';
import type { ChartFrame } from './chartFrame';
import { FadingFill } from './FadingFill';

interface Props {
  frame: ChartFrame;
  model: Binomial;
  shaded: Range | null;
  chosen: number;
}

const WIDTH_SHARE = 0.8;
const WIDEST = 120;
const ROUNDEST = 5;
const FADE = { topOpacity: 1, footOpacity: 0.4 };

const short = (pixels: number): number => Math.round(100 * pixels) / 100;

/** One path for many bars, each with a rounded top. A count that can happen is at least a sliver. */
function outlineOf(counts: number[], model: Binomial, frame: ChartFrame): string {
  const pixel = pixelOf(frame);
  const origin = toPixels(frame, { x: 0, y: 0 });
  const width = Math.min(WIDTH_SHARE / pixel.x, WIDEST);
  const bars = counts.map((k) => {
    const mass = model.mass(k);
    if (mass === 0) return '';
    const height = clamp(mass / pixel.y, 1, origin.y + ROUNDEST);
    const r = short(Math.min(width / 4, height, ROUNDEST));
    const left = short(origin.x + k / pixel.x - width / 2);
    const side = short(height - r);
    const top = `q0 ${-r} ${r} ${-r}h${short(width - 2 * r)}q${r} 0 ${r} ${r}`;
    return `M${left} ${short(origin.y)}v${-side}${top}v${side}z`;
  });
  return bars.join('');
}

export function Bars({ frame, model, shaded, chosen }: Props): ReactNode {
  const inView = countsIn({ min: frame.area.xMin, max: frame.area.xMax });
  const counts = wholeNumbers(inView.min, inView.max + 1);
  const barsWhere = (isWanted: (k: number) => boolean): string =>
    outlineOf(counts.filter(isWanted), model, frame);
  const isShaded = (k: number): boolean => shaded !== null && k >= shaded.min && k <= shaded.max;
  return (
    <>
      <FadingFill {...FADE} id="bars" color={colors.cyan} d={barsWhere((k) => !isShaded(k))} />
      <FadingFill {...FADE} id="shaded" color={colors.magenta} d={barsWhere(isShaded)} />
      <Path d={barsWhere((k) => k === chosen)} fill={colors.text} fillOpacity={0.45} />
    </>
  );
}
