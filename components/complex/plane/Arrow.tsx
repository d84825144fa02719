import type { ReactNode } from 'react';
import { G, Path } from 'react-native-svg';

import { clipPolylines, distanceBetween, pointsOf } from '@/services/geometry/polylines';
import type { Frame, Point } from '@/services/geometry/types';
import { centreOf, contains, toPixels, toPlane } from '@/services/geometry/viewport';

import { GlowPath } from '../../plot2d/GlowPath';
import { pathData } from '../../plot2d/pathData';
import { Ring } from '../../plot2d/Ring';
import { colors } from '../../ui/theme';
import { useLayout } from '../../ui/useLayout';
import { ORIGIN } from './ComplexPlane';

interface Props {
  id: string;
  frame: Frame;
  tail?: Point;
  point: Point;
  color: string;
}

const HEAD_LENGTH = 14;
const MARKER_INSET = 6;

/** The screen angle of the way from one point of the plane to another. */
function directionOf(from: Point, to: Point): number {
  return Math.atan2(from.y - to.y, to.x - from.x);
}

/** A point's pixel. For one out of view: where its arrow leaves, or else the edge that faces it. */
export function visibleEnd(
  frame: Frame,
  point: Point,
  tail = ORIGIN,
): Point & { direction: number } {
  const direction = directionOf(tail, point);
  if (contains(frame.bounds, point)) return { ...toPixels(frame, point), direction };
  const lines = [tail, centreOf(frame.bounds)].map(({ x, y }) => [x, y, point.x, point.y]);
  const [, exit] = pointsOf(clipPolylines(lines, frame.bounds)[0]);
  const onward = directionOf(exit, point);
  const { x, y } = toPixels(frame, exit);
  return {
    x: x - MARKER_INSET * Math.cos(onward),
    y: y - MARKER_INSET * Math.sin(onward),
    direction: onward,
  };
}

/** A number as an arrow. Zero is a dot, and a tip out of view is a hollow marker. */
export function Arrow({ id, frame, tail = ORIGIN, point, color }: Props): ReactNode {
  const { inkScale } = useLayout();
  const isInView = contains(frame.bounds, point);
  const end = visibleEnd(frame, point, tail);
  const length = isInView ? distanceBetween(end, toPixels(frame, tail)) : Infinity;
  const head = Math.min(HEAD_LENGTH * inkScale, length);
  const neck = toPlane(frame, {
    x: end.x - 0.8 * head * Math.cos(end.direction),
    y: end.y - 0.8 * head * Math.sin(end.direction),
  });
  const shaftEnd = isInView ? neck : point;
  const shaft = clipPolylines([[tail.x, tail.y, shaftEnd.x, shaftEnd.y]], frame.bounds);

  return (
    <G testID={`arrow-${id}`}>
      {length < HEAD_LENGTH / 3 ? (
        <Ring at={end} color={color} />
      ) : (
        <>
          <GlowPath d={pathData(shaft, frame)} color={color} />
          <Path
            d={`M0 0L${-head} ${-0.4 * head}V${0.4 * head}z`}
            transform={`translate(${end.x} ${end.y}) rotate(${(end.direction * 180) / Math.PI})`}
            fill={isInView ? color : colors.background}
            stroke={color}
            strokeWidth={isInView ? 0.5 : 2}
            strokeLinejoin="round"
          />
        </>
      )}
    </G>
  );
}
