import { memo, type ReactNode } from 'react';

import type { Frame, Polyline } from '@/services/geometry/types';
import { pixelOf } from '@/services/geometry/viewport';

import { GlowPath } from './GlowPath';
import { pathData } from './pathData';

interface Props {
  polylines: Polyline[];
  frame: Frame;
  color: string;
  testID?: string;
}

const DOT_WIDTH = 7;
/** Among more pieces than this, a speck is part of a texture and no point of its own. */
const MOST_DOTTED_PIECES = 200;

function isSpeck(line: Polyline, frame: Frame): boolean {
  const pixel = pixelOf(frame);
  return line.every(
    (value, i) => Math.abs(value - line[i % 2]) < (i % 2 === 0 ? pixel.x : pixel.y),
  );
}

function isClosed(line: Polyline): boolean {
  return line[0] === line[line.length - 2] && line[1] === line[line.length - 1];
}

/** Sampled polylines as a neon curve. Lone points and loops too small to see are drawn as dots. */
export const Curve = memo(function Curve({ polylines, frame, color, testID }: Props): ReactNode {
  if (polylines.length === 0) return null;
  const dots =
    polylines.length > MOST_DOTTED_PIECES
      ? []
      : polylines.filter((line) => isClosed(line) && isSpeck(line, frame));
  return (
    <>
      <GlowPath testID={testID} d={pathData(polylines, frame)} color={color} />
      {dots.length > 0 && <GlowPath d={pathData(dots, frame)} color={color} width={DOT_WIDTH} />}
    </>
  );
});
