import type { CurveKind } from '@/services/expression/plots';
import { CURVE_GEOMETRY } from '@/services/geometry/curve/kinds';
import type { Bounds } from '@/services/geometry/types';

import { undefinedNotice } from '../domain/undefinedNotice';
import type { Notice } from '../ui/PlotNotice';
import type { TracedCurve } from './plottedCurve';

export const INTRICATE_NOTICE: Notice = {
  message: 'Too intricate to draw in full',
  detail: 'Zoom in to see all of it',
};

/** A notice that says which of several formulas it is about. */
export function noticeAbout(name: string | undefined, notice: Notice): Notice {
  return name ? { ...notice, message: `${name}: ${notice.message}` } : notice;
}

/** Why a curve's picture is empty or nearly so, if it is. */
export function curveNotice(
  kind: CurveKind,
  { name, formula, isEverywhere, isPartial, polylines }: TracedCurve,
  bounds: Bounds,
  fit: () => void,
): Notice | null {
  const remnant = CURVE_GEOMETRY[kind].remnant(formula, bounds);
  if (remnant) return noticeAbout(name, undefinedNotice(remnant, fit));
  if (isEverywhere) {
    return noticeAbout(name, {
      message: 'Every point solves this equation',
      detail: 'Its sides are equal wherever they are defined in view',
    });
  }
  if (isPartial) return noticeAbout(name, INTRICATE_NOTICE);
  if (polylines.length > 0) return null;
  const message =
    kind === 'explicit2d' ? 'The curve is out of view' : 'No point in view solves this equation';
  return noticeAbout(name, { message, action: { label: 'Fit', run: fit } });
}
