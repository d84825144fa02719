import { memo, type ReactNode, useMemo, useState } from 'react';

import type { CurveKind } from '@/services/expression/plots';
import type { CompiledFormula } from '@/services/formula/evaluation/compile';
import { CURVE_GEOMETRY } from '@/services/geometry/curve/kinds';
import { type Reading, TAP_REACH } from '@/services/geometry/curve/reading';
import { nearestOnPolylines } from '@/services/geometry/polylines';
import type { Point, Viewport } from '@/services/geometry/types';
import { toPixels } from '@/services/geometry/viewport';

import { Callout } from '../plot2d/Callout';
import { Curve } from '../plot2d/Curve';
import { Plot2D } from '../plot2d/Plot2D';
import { Ring } from '../plot2d/Ring';
import { usePlotView } from '../plot2d/usePlotView';
import { PlotNotice } from '../ui/PlotNotice';
import { colors } from '../ui/theme';
import { curveNotice } from './curveNotice';

interface Props {
  description: string;
  kind: CurveKind;
  formula: CompiledFormula | null;
  viewport: Viewport;
  onViewportChange(viewport: Viewport): void;
  onFit(): void;
}

export const CurvePlot = memo(function CurvePlot(props: Props): ReactNode {
  const { description, kind, formula, viewport, onViewportChange, onFit } = props;
  const view = usePlotView(viewport, onViewportChange);
  const { frame, isMoving } = view;
  const { trace, read } = CURVE_GEOMETRY[kind];
  const traced = useMemo(() => formula && frame && trace(formula, frame), [trace, formula, frame]);
  const [tapped, setTapped] = useState<{ formula: CompiledFormula; reading: Reading | null }>();
  const reading = tapped?.formula === formula ? tapped.reading : null;
  const isDrawn = formula && frame && traced;
  const notice = isDrawn && !isMoving && curveNotice(kind, formula, traced, frame.bounds, onFit);

  function onTap(at: Point): void {
    if (!isDrawn) return;
    const { point, pixels } = nearestOnPolylines(traced.polylines, at, frame);
    setTapped({ formula, reading: pixels <= TAP_REACH ? read(formula, point, frame) : null });
  }

  return (
    <>
      <Plot2D
        view={view}
        description={description}
        ink={traced?.polylines}
        onTap={onTap}
        labels={
          frame && reading && <Ring at={toPixels(frame, reading.point)} color={colors.lime} />
        }
      >
        {isDrawn && (
          <Curve testID="curve-a" polylines={traced.polylines} frame={frame} color={colors.cyan} />
        )}
      </Plot2D>
      {frame && reading && <Callout frame={frame} {...reading} />}
      {notice && <PlotNotice {...notice} />}
    </>
  );
});
