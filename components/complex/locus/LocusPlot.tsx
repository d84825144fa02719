import type { ReactNode } from 'react';

import type { Real } from '@/services/complex/real';
import { type ComplexValue, fromParts, pointOf } from '@/services/complex/value';
import { snapped } from '@/services/complex/writing/dragText';
import type { Style } from '@/services/complex/writing/writeValue';
import {
  arcPoints,
  clipPolylines,
  distanceBetween,
  midpointOf,
  polylineOf,
} from '@/services/geometry/polylines';
import { tickLabel } from '@/services/geometry/ticks';
import type { Frame } from '@/services/geometry/types';
import { toPixels } from '@/services/geometry/viewport';

import { Curve } from '../../plot2d/Curve';
import { Ring } from '../../plot2d/Ring';
import { colors } from '../../ui/theme';
import { ComplexPlane, type Handle, ORIGIN } from '../plane/ComplexPlane';
import { Guide } from '../plane/Guide';
import { PointLabels } from '../plane/PointLabels';
import { usePlaneView } from '../plane/usePlaneView';

export interface Circle {
  centre: ComplexValue;
  /** Null while it has no good value, which leaves the centre drawn. */
  radius: Real | null;
}

interface Props {
  circle: Circle | null;
  description: string;
  style: Style;
  onCentreChange(typed: { re: string; im: string }): void;
}

/** The origin is kept in view unless it is more than this many radii away. */
const NEAR_ORIGIN = 8;
const RADIUS_ANGLE = Math.PI / 5;

export function LocusPlot({ circle, description, style, onCentreChange }: Props): ReactNode {
  const centre = circle ? pointOf(circle.centre) : ORIGIN;
  const radius = circle?.radius?.value ?? 0;
  const outline = radius > 0 ? arcPoints(centre, radius) : [centre];
  const rim = {
    x: centre.x + radius * Math.cos(RADIUS_ANGLE),
    y: centre.y + radius * Math.sin(RADIUS_ANGLE),
  };
  const lines = [outline, [centre, rim]];
  const distance = distanceBetween(centre, ORIGIN);
  const isPointlike = radius <= 1e-6 * distance;
  const view = usePlaneView(
    isPointlike || distance < NEAR_ORIGIN * radius ? [ORIGIN, ...outline] : outline,
  );

  const onMove: Handle['onMove'] = ({ x, y }, pixel) =>
    onCentreChange({ re: tickLabel(snapped(x, pixel)), im: tickLabel(snapped(y, pixel)) });

  function marks(frame: Frame): ReactNode {
    return (
      <>
        {circle?.radius && (
          <Curve
            testID="curve-a"
            frame={frame}
            polylines={clipPolylines([polylineOf(outline)], frame.bounds)}
            color={colors.cyan}
          />
        )}
        <Guide isSolid frame={frame} points={[centre, rim]} color={colors.lime} />
        {circle && <Ring at={toPixels(frame, centre)} color={colors.magenta} />}
      </>
    );
  }

  function labels(frame: Frame): ReactNode {
    if (!circle) return null;
    const middle = midpointOf(centre, rim);
    const alpha = {
      name: 'α',
      color: colors.magenta,
      value: circle.centre,
      direction: Math.PI - RADIUS_ANGLE,
    };
    const r = circle.radius && {
      name: 'r',
      color: colors.lime,
      value: fromParts(circle.radius),
      at: middle,
      direction: -Math.PI / 2 - RADIUS_ANGLE,
    };
    return (
      <PointLabels
        frame={frame}
        numbers={r && radius > 0 ? [r, alpha] : [alpha]}
        style={style}
        lines={lines}
      />
    );
  }

  const handles = circle ? [{ id: 'centre', point: centre, color: colors.magenta, onMove }] : [];
  return (
    <ComplexPlane
      view={view}
      description={description}
      lines={lines}
      handles={handles}
      marks={marks}
      labels={labels}
    />
  );
}
