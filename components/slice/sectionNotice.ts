import type { Contour } from '@/services/geometry/contour/traceContour';
import { axisAcross, isInBox } from '@/services/geometry/section/planes';
import { isCutBeyondBox, type Section } from '@/services/geometry/section/traceSection';
import { formatNumber } from '@/services/numbers/format';

import { INTRICATE_NOTICE } from '../curve/curveNotice';
import type { Notice } from '../ui/PlotNotice';

/** Why one or both views show no section curve, if that is so. */
export function sectionNotice(section: Section, traced: Contour): Notice | null {
  const { box, plane } = section;
  if (traced.isEverywhere) return { message: 'The whole surface lies in this plane' };
  if (traced.isPartial) return INTRICATE_NOTICE;
  const hasCurve = traced.polylines.length > 0;
  if (hasCurve && isInBox(box, plane)) return null;
  if (hasCurve || isCutBeyondBox(section)) {
    return { message: 'The cut is beyond the z-range shown' };
  }

  const message = 'The plane misses the surface';
  if (isInBox(box, plane) || plane.type === 'z') return { message };
  const { name, min, max } = axisAcross(box, plane.type);
  return { message, detail: `${name} runs from ${formatNumber(min)} to ${formatNumber(max)}` };
}
