import { memo, type ReactNode, useMemo } from 'react';

import type { CurveKind } from '@/services/expression/plots';
import { CURVE_GEOMETRY } from '@/services/geometry/curve/kinds';
import type { Reading } from '@/services/geometry/curve/reading';
import { readTap } from '@/services/geometry/curve/readTap';
import type { Viewport } from '@/services/geometry/types';

import { Callout } from '../plot2d/Callout';
import { Curve } from '../plot2d/Curve';
import { Plot2D } from '../plot2d/Plot2D';
import { usePlotView } from '../plot2d/usePlotView';
import { PlotNotice } from '../ui/PlotNotice';
import { CurveNames } from './CurveNames';
import { curveNotice } from './curveNotice';
import { Dashes } from './Dashes';
import type { PlottedCurve } from './plottedCurve';
import { PointMarks } from './PointMarks';
import { useFit } from './useFit';

interface Props {
  description: string;
  kind: CurveKind;
  /** Memoise it: a new array is traced anew. */
  curves: PlottedCurve[];
  /** Points to ring. */
  marks?: Reading[];
  /** The second curve covers part of the first, which then shows through in dashes. */
  overlaps?: boolean;
  selected: Reading | null;
  viewport: Viewport;
  onSelect(reading: Reading | null): void;
  onViewportChange(viewport: Viewport): void;
}

/** Curves of one kind, to pan, pinch and tap. */
export const CurvePlot = memo(function CurvePlot(props: Props): ReactNode {
  const { description, kind, curves, marks = [], selected, onSelect, onViewportChange } = props;
  const view = usePlotView(props.viewport, onViewportChange);
  const { frame, isMoving } = view;
  const geometry = CURVE_GEOMETRY[kind];
  const fit = useFit(kind, onViewportChange);
  const traced = useMemo(
    () =>
      frame ? curves.map((curve) => ({ ...curve, ...geometry.trace(curve.formula, frame) })) : [],
    [geometry, curves, frame],
  );
  const ink = useMemo(() => traced.flatMap(({ polylines }) => polylines), [traced]);
  const notice =
    frame &&
    !isMoving &&
    traced.map((curve) => curveNotice(kind, curve, frame.bounds, () => fit([curve]))).find(Boolean);

  return (
    <>
      <Plot2D
        view={view}
        description={description}
        ink={ink}
        onTap={(at, tapped) =>
          onSelect(readTap(at, { geometry, curves: traced, marks, frame: tapped }))
        }
        labels={
          frame && (
            <>
              {!isMoving && <CurveNames curves={traced} frame={frame} />}
              <PointMarks marks={marks} selected={selected} frame={frame} />
            </>
          )
        }
      >
        {frame &&
          traced.map(({ testID, polylines, color }) => (
            <Curve key={testID} testID={testID} polylines={polylines} frame={frame} color={color} />
          ))}
        {frame && props.overlaps && <Dashes curve={traced[0]} frame={frame} />}
      </Plot2D>
      {frame && selected && <Callout frame={frame} {...selected} />}
      {notice && <PlotNotice {...notice} />}
    </>
  );
});
