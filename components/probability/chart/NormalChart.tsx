import { type ReactNode, useState } from 'react';

import type { Distribution } from '@/services/expression/distribution';
import { formatNumber } from '@/services/numbers/format';
import { standardised } from '@/services/probability/bell';
import { fitNormal } from '@/services/probability/fit';
import { rangeOf } from '@/services/probability/range';

import { Callout } from '../../plot2d/Callout';
import { Bell } from './Bell';
import { Chart } from './Chart';
import { EndHandles } from './EndHandles';
import { PeakPointer } from './PeakPointer';
import { RangeBand } from './RangeBand';
import { useChartView } from './useChartView';
import { useEndDrag } from './useEndDrag';

interface Props {
  dist: Distribution<'normal'>;
  /** What the axis measures. */
  variable: 'x' | 'z';
  isHeld: boolean;
}

export function NormalChart({ dist, variable, isHeld }: Props): ReactNode {
  const normal = variable === 'z' ? standardised(dist) : dist;
  const [isDragging, setIsDragging] = useState(false);
  const view = useChartView(fitNormal(normal), isHeld || isDragging);
  const { frame } = view;
  const endDrag = useEndDrag(dist, frame, setIsDragging);
  const shaded = rangeOf(normal);
  const [mu, sigma] = [dist.mu, dist.sigma].map((value) => formatNumber(value, 15));
  return (
    <>
      <Chart
        {...(variable === 'x' && endDrag)}
        view={view}
        variable={variable}
        description={`Normal distribution with μ = ${mu} and σ = ${sigma}`}
      >
        {frame && shaded && <RangeBand frame={frame} {...shaded} />}
        {frame && <Bell frame={frame} normal={normal} shaded={shaded} />}
        {frame && <EndHandles frame={frame} a={normal.a} b={normal.b} />}
      </Chart>
      {frame && variable === 'z' && (
        <Callout
          frame={frame}
          point={{ x: frame.area.xMax, y: frame.bounds.yMax }}
          text="Drawn in z-scores"
        />
      )}
      {frame && isHeld && <PeakPointer frame={frame} peak={normal.mu} />}
    </>
  );
}
