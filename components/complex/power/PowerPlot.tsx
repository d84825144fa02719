import type { ReactNode } from 'react';

import { spiralOf } from '@/services/complex/modes/power';
import type { ComplexValue } from '@/services/complex/value';
import type { Style } from '@/services/complex/writing/writeValue';
import { arcPoints, clipPolylines } from '@/services/geometry/polylines';

import { Curve } from '../../plot2d/Curve';
import { colors } from '../../ui/theme';
import { Arrow } from '../plane/Arrow';
import { ComplexPlane, type Handle, ORIGIN } from '../plane/ComplexPlane';
import { Guide } from '../plane/Guide';
import { PointLabels } from '../plane/PointLabels';
import { usePlaneView } from '../plane/usePlaneView';
import { describeVectors, type Vector } from '../plane/vectors';

interface Props {
  /** Null if it has no kth power. */
  z: ComplexValue | null;
  k: number;
  vectors: Vector[];
  handles: Handle[];
  style: Style;
}

const UNIT_CIRCLE = arcPoints(ORIGIN, 1);
const POINTS_PER_POWER = 40;

export function PowerPlot({ z, k, vectors, handles, style }: Props): ReactNode {
  const spiral = z ? spiralOf(z, k, POINTS_PER_POWER, style) : [];
  const wholePowers = spiral
    .filter((_, index) => index % POINTS_PER_POWER === 0)
    .slice(0, -1)
    .map(({ x, y }) => [x, y]);
  const lines = [spiral, ...vectors.map(({ point }) => [ORIGIN, point])].filter(
    ({ length }) => length > 0,
  );
  const view = usePlaneView([...UNIT_CIRCLE, ...spiral, ...vectors.map(({ point }) => point)]);
  return (
    <ComplexPlane
      view={view}
      description={describeVectors(vectors, style)}
      lines={lines}
      handles={handles}
      marks={(frame) => (
        <>
          <Guide frame={frame} points={UNIT_CIRCLE} color={colors.muted} />
          <Guide isSolid frame={frame} points={spiral} color={colors.magenta} />
          <Curve
            frame={frame}
            polylines={clipPolylines(wholePowers, frame.bounds)}
            color={colors.magenta}
          />
          {vectors.map((vector) => (
            <Arrow key={vector.id} frame={frame} {...vector} />
          ))}
        </>
      )}
      labels={(frame) => (
        <PointLabels frame={frame} numbers={vectors} lines={lines} style={style} />
      )}
    />
  );
}
