import { type KeyboardEvent, type ReactNode, useState } from 'react';
import type { ViewProps } from 'react-native';

import type { Distribution } from '@/services/expression/distribution';
import { contains } from '@/services/geometry/viewport';
import { clamp } from '@/services/numbers/clamp';
import { formatNumber } from '@/services/numbers/format';
import { aroundBars, binomial } from '@/services/probability/binomial';
import { stateProbability } from '@/services/probability/chance';
import { fitBinomial } from '@/services/probability/fit';
import { rangeOf } from '@/services/probability/range';

import { Callout } from '../../plot2d/Callout';
import { Bars } from './Bars';
import { Chart } from './Chart';
import { PeakPointer } from './PeakPointer';
import { RangeBand } from './RangeBand';
import { useChartView } from './useChartView';

interface Props {
  dist: Distribution<'binomial'>;
  isHeld: boolean;
}

/** Screen readers offer these as actions, each named after the key that does the same. */
const STEPS = [
  { name: 'ArrowLeft', label: 'Previous bar', by: -1 },
  { name: 'ArrowRight', label: 'Next bar', by: 1 },
];

/** On a lower chart it would cover the bars. */
const LEAST_HEIGHT_FOR_CALLOUT = 150;

export function BinomialChart({ dist, isHeld }: Props): ReactNode {
  const model = binomial(dist.n, dist.p);
  const view = useChartView(fitBinomial(model), isHeld);
  const { frame } = view;
  const range = rangeOf(dist);
  const shaded = range && aroundBars(range);
  const [tapped, setTapped] = useState<number | null>(null);
  const hasBar = (k: number): boolean =>
    k <= model.n && frame !== null && contains(frame.area, { x: k, y: 0 });
  const chosen = tapped !== null && hasBar(tapped) ? tapped : model.mode;

  function choose(x: number): void {
    const k = clamp(Math.round(x), 0, model.n);
    if (hasBar(k)) setTapped(k === model.mode ? null : k);
  }

  function step(action: string): void {
    const by = STEPS.find(({ name }) => name === action)?.by;
    if (by) choose(chosen + by);
  }

  return (
    <>
      <Chart
        view={view}
        description={`Binomial distribution with n = ${dist.n} and p = ${formatNumber(dist.p, 15)}, tallest at k = ${model.mode}`}
        isDiscrete
        onTap={choose}
        onDrag={choose}
        accessibilityActions={STEPS}
        onAccessibilityAction={({ nativeEvent }) => step(nativeEvent.actionName)}
        {...({ onKeyDown: ({ key }: KeyboardEvent) => step(key) } as ViewProps)}
      >
        {frame && shaded && <RangeBand frame={frame} {...shaded} />}
        {frame && <Bars frame={frame} model={model} shaded={shaded} chosen={chosen} />}
      </Chart>
      {frame && frame.size.height >= LEAST_HEIGHT_FOR_CALLOUT && hasBar(chosen) && (
        <Callout
          frame={frame}
          point={{ x: chosen, y: Math.min(model.mass(chosen), frame.bounds.yMax) }}
          text={stateProbability(`P(X = ${chosen})`, model.mass(chosen))}
        />
      )}
      {frame && isHeld && <PeakPointer frame={frame} peak={model.mode} />}
    </>
  );
}
