import type { ReactNode } from 'react';

import type { Calculation } from '@/services/complex/modes/operators';
import type { Style } from '@/services/complex/writing/writeValue';

import { Arrow } from '../plane/Arrow';
import { ComplexPlane, ORIGIN } from '../plane/ComplexPlane';
import { PointLabels } from '../plane/PointLabels';
import { usePlaneView } from '../plane/usePlaneView';
import { describeVectors, vectorsOf } from '../plane/vectors';
import type { Operand } from '../useOperand';
import { Construction } from './Construction';

interface Props {
  first: Operand;
  second: Operand;
  resultName: string;
  calculation: Calculation | null;
  style: Style;
}

export function ArithmeticPlot(props: Props): ReactNode {
  const { first, second, resultName, calculation, style } = props;
  const vectors = vectorsOf([first, second], resultName, calculation?.result ?? null);
  const tips = vectors.map(({ point }) => point);
  const arrows = tips.map((tip) => [ORIGIN, tip]);
  const betweenTips = tips.map((tip, index) => [tip, tips[(index + 1) % tips.length]]);
  const view = usePlaneView([ORIGIN, ...tips]);
  return (
    <ComplexPlane
      view={view}
      description={describeVectors(vectors, style)}
      lines={arrows}
      handles={[...first.handles, ...second.handles]}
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
