import type { ReactNode } from 'react';

import { arcPoints } from '@/services/geometry/polylines';
import type { Frame } from '@/services/geometry/types';
import { pixelOf } from '@/services/geometry/viewport';

import { useLayout } from '../../ui/useLayout';
import { ORIGIN } from './ComplexPlane';
import { Guide } from './Guide';

interface Props {
  frame: Frame;
  angle: number;
  /** Arcs nest outwards in this order. */
  order: number;
  color: string;
}

/** An angle at the origin, from the positive real axis. */
export function AngleArc({ frame, angle, order, color }: Props): ReactNode {
  const pixels = (26 + 10 * order) * useLayout().inkScale;
  return (
    <Guide
      isSolid
      frame={frame}
      points={arcPoints(ORIGIN, pixels * pixelOf(frame).x, angle)}
      color={color}
    />
  );
}
