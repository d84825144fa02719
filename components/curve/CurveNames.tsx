import { memo, type ReactNode } from 'react';
import { Text } from 'react-native-svg';

import { placeNames } from '@/services/geometry/curve/placeNames';
import type { Frame } from '@/services/geometry/types';

import { fonts } from '../ui/theme';
import { useLayout } from '../ui/useLayout';
import type { TracedCurve } from './plottedCurve';

interface Props {
  curves: TracedCurve[];
  frame: Frame;
}

/** A letter beside each named curve, so that colour is not all that tells them apart. */
export const CurveNames = memo(function CurveNames({ curves, frame }: Props): ReactNode {
  const fontSize = 18 * useLayout().inkScale;
  const named = curves.filter(({ name }) => name);
  const spots = placeNames(
    named.map(({ polylines }) => polylines),
    frame,
    fontSize,
  );
  return named.map(({ name, color }, index) => {
    const spot = spots[index];
    if (!spot) return null;
    return (
      <Text
        key={name}
        x={spot.x}
        y={spot.y + 0.33 * fontSize}
        textAnchor="middle"
        fill={color}
        fontFamily={fonts.math}
        fontSize={fontSize}
      >
        {name}
      </Text>
    );
  });
});
