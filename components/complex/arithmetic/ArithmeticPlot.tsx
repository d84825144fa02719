import type { ReactNode } from 'react';

import type { Calculation } from '@/services/complex/modes/operators';
import type { Style } from '@/services/complex/writing/writeValue';

import { Arrow } from '../plane/Arrow';
import { ComplexPlane, type Handle, ORIGIN } from '../plane/ComplexPlane';
import { PointLabels } from '../plane/PointLabels';
import { usePlaneView } from '../plane/usePlaneView';
import { describeVectors, type Vector } from '../plane/vectors';
import { Construction } from './Construction';

interface Props {
  vectors: Vector[];
  handles: Handle[];
  calculation: Calculation | null;
  style: Style;
}

export function ArithmeticPlot({ vectors, handles, calculation, style }: Props): ReactNode {
  const tips = vectors.map(({ point }) => point);
  const arrows = tips.map((tip) => [ORIGIN, tip]);
  const betweenTips = tips.map((tip, index) => [tip, tips[(index + 1) % tips.length]]);
  const view = usePlaneView([ORIGIN, ...tips]);
  return (
    <ComplexPlane
      view={view}
      description={describeVectors(vectors, style)}
      lines={arrows}
      handles={handles}
      marks={(frame) => (
        <>
          {calculation && <Construction frame={frame} calculation={calculation} settings={style} />}
          {vectors.map((vector) => (
            <Arrow key={vector.id} frame={frame} {...vector} />
          ))}
        </>
      )}
      labels={(frame) => (
        <PointLabels
          frame={frame}
          numbers={vectors}
          lines={[...arrows, ...betweenTips]}
          style={style}
        />
      )}
    />
  );
}
