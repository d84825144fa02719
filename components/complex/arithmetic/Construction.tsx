import type { ReactNode } from 'react';
import { G } from 'react-native-svg';

import type { Calculation } from '@/services/complex/modes/operators';
import { isZero, pointOf } from '@/services/complex/value';
import { type AngleSettings, argumentOf } from '@/services/complex/writing/writeValue';
import type { Frame } from '@/services/geometry/types';

import { colors } from '../../ui/theme';
import { AngleArc } from '../plane/AngleArc';
import { Arrow } from '../plane/Arrow';
import { ORIGIN } from '../plane/ComplexPlane';
import { Guide } from '../plane/Guide';

interface Props {
  frame: Frame;
  calculation: Calculation;
  settings: AngleSettings;
}

const ONE = { x: 1, y: 0 };
const COLORS = [colors.cyan, colors.magenta, colors.lime];

/** The geometry that explains a result. */
export function Construction({ frame, calculation, settings }: Props): ReactNode {
  const { operator } = calculation;
  const values = [calculation.z1, calculation.z2, calculation.result];
  const [z1, z2, result] = values.map(pointOf);

  if (operator === 'add') {
    return <Guide isFilled frame={frame} points={[ORIGIN, z1, result, z2]} color={colors.lime} />;
  }
  if (isZero(calculation.result)) return null;
  if (operator === 'subtract') {
    return (
      <>
        <Guide frame={frame} points={[result, z1]} color={colors.magenta} />
        <G opacity={0.5}>
          <Arrow id="difference" frame={frame} tail={z2} point={z1} color={colors.lime} />
        </G>
      </>
    );
  }

  // Multiplying by z₂ carries the triangle on 1 to the similar one on z₂.
  const [onOne, onZ2] = operator === 'multiply' ? [0, 2] : [2, 0];
  return (
    <>
      <Guide
        isFilled
        frame={frame}
        points={[ORIGIN, ONE, pointOf(values[onOne])]}
        color={COLORS[onOne]}
      />
      <Guide
        isFilled
        frame={frame}
        points={[ORIGIN, z2, pointOf(values[onZ2])]}
        color={COLORS[onZ2]}
      />
      {values.map((value, order) => (
        <AngleArc
          key={order}
          frame={frame}
          order={order}
          angle={argumentOf(value, settings).value}
          color={COLORS[order]}
        />
      ))}
    </>
  );
}
