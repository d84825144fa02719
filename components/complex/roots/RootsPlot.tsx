import { minIndex } from 'd3-array';
import type { ReactNode } from 'react';

import { type ComplexValue, pointOf } from '@/services/complex/value';
import type { Style } from '@/services/complex/writing/writeValue';
import {
  arcPoints,
  clipPolylines,
  distanceBetween,
  polylineOf,
} from '@/services/geometry/polylines';
import type { Frame, Point } from '@/services/geometry/types';
import { pixelOf } from '@/services/geometry/viewport';

import { Curve } from '../../plot2d/Curve';
import { colors, TOUCH_TARGET } from '../../ui/theme';
import { Arrow } from '../plane/Arrow';
import { ComplexPlane, ORIGIN } from '../plane/ComplexPlane';
import { Guide } from '../plane/Guide';
import { usePlaneView } from '../plane/usePlaneView';
import { VertexLabels } from './VertexLabels';

interface Props {
  roots: ComplexValue[];
  chosen: number;
  style: Style;
  onChoose(k: number): void;
}

const UNIT_CIRCLE = arcPoints(ORIGIN, 1);

export function RootsPlot({ roots, chosen, style, onChoose }: Props): ReactNode {
  const view = usePlaneView(UNIT_CIRCLE);
  const vertices = roots.map(pointOf);
  const polygon = [polylineOf([...vertices, vertices[0]])];
  const dots = vertices.map(({ x, y }) => [x, y]);

  function onTap(at: Point, frame: Frame): void {
    const nearest = minIndex(vertices, (vertex) => distanceBetween(vertex, at));
    if (distanceBetween(vertices[nearest], at) <= TOUCH_TARGET * pixelOf(frame).x)
      onChoose(nearest);
  }

  return (
    <ComplexPlane
      view={view}
      description={`Roots of unity for n = ${roots.length}, evenly spaced on the unit circle from 1 + 0i`}
      lines={[UNIT_CIRCLE]}
      onTap={onTap}
      marks={(frame) => (
        <>
          <Guide frame={frame} points={UNIT_CIRCLE} color={colors.muted} />
          <Curve
            testID="curve-a"
            frame={frame}
            polylines={clipPolylines(polygon, frame.bounds)}
            color={colors.cyan}
          />
          <Curve
            frame={frame}
            polylines={clipPolylines(dots, frame.bounds)}
            color={colors.magenta}
          />
          <Arrow id="result" frame={frame} point={vertices[chosen]} color={colors.lime} />
        </>
      )}
      labels={(frame) => <VertexLabels frame={frame} roots={roots} chosen={chosen} style={style} />}
    />
  );
}
