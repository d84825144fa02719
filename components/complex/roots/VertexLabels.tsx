import type { ReactNode } from 'react';

import { type ComplexValue, pointOf } from '@/services/complex/value';
import { rectForm, type Style } from '@/services/complex/writing/writeValue';
import { type MathBox, upright } from '@/services/formula/typeset/box';
import { layoutPhrase } from '@/services/formula/typeset/phrase';
import { variable } from '@/services/formula/typeset/structures';
import { beside, keptInside, overlapArea, type Patch } from '@/services/geometry/labels';
import { distanceBetween } from '@/services/geometry/polylines';
import type { Frame } from '@/services/geometry/types';
import { contains, toPixels } from '@/services/geometry/viewport';

import { getResetButtonArea } from '../../plot2d/ResetViewButton';
import { colors } from '../../ui/theme';
import { useLayout } from '../../ui/useLayout';
import { PlaneLabels, sizeOfLabel } from '../plane/PlaneLabels';

interface Props {
  frame: Frame;
  roots: ComplexValue[];
  chosen: number;
  style: Style;
}

interface Scheme {
  fontSize: number;
  /** Only every so many vertices are labelled. */
  every: number;
  boxOf(k: number): MathBox;
}

interface Label {
  k: number;
  box: MathBox;
  patch: Patch;
  fontSize: number;
}

const GAP = 9;
const MOST_LABELLED_BY_VALUE = 16;

/** Null if any label overlaps another or the reset button, or is clamped onto its vertex. */
function tryScheme(
  { fontSize, every, boxOf }: Scheme,
  roots: ComplexValue[],
  frame: Frame,
): Label[] | null {
  const labels: Label[] = [];
  for (let k = 0; k + every <= Math.max(roots.length, every); k += every) {
    const point = pointOf(roots[k]);
    if (!contains(frame.bounds, point)) continue;
    const box = boxOf(k);
    // On the real axis a label leans upwards, clear of its numbers and name.
    const leans = point.y === 0 && roots.length <= MOST_LABELLED_BY_VALUE;
    const direction = leans ? Math.atan2(-1, point.x) : -roots[k].angle.value;
    const wish = { anchor: toPixels(frame, point), size: sizeOfLabel(box, fontSize), direction };
    const wanted = beside(wish, GAP);
    if (leans) wanted.y -= fontSize;
    const patch = keptInside(wanted, frame.size);
    if (
      distanceBetween(patch, wanted) > GAP ||
      overlapArea(patch, getResetButtonArea(frame.size)) > 0 ||
      labels.some((other) => overlapArea(patch, other.patch) > 0)
    )
      return null;
    labels.push({ k, box, patch, fontSize });
  }
  return labels;
}

/** Labels the vertices by value where there is room, and by index where there is not. */
export function VertexLabels({ frame, roots, chosen, style }: Props): ReactNode {
  const { inkScale } = useLayout();
  const byValue: Scheme = {
    fontSize: 15 * inkScale,
    every: 1,
    boxOf: (k) => layoutPhrase(rectForm(roots[k], { ...style, figures: 3 }).phrase),
  };
  const schemes: Scheme[] = [
    ...(roots.length <= MOST_LABELLED_BY_VALUE
      ? [byValue, { ...byValue, fontSize: 12 * inkScale }]
      : []),
    { fontSize: 16 * inkScale, every: 1, boxOf: (k) => variable('ω', k) },
    ...[1, 2, 4, 12].map((every) => ({
      fontSize: 11 * inkScale,
      every,
      boxOf: (k: number) => upright(String(k)),
    })),
  ];
  const labels = schemes.reduce<Label[] | null>(
    (found, scheme) => found ?? tryScheme(scheme, roots, frame),
    null,
  );
  const colored = (labels ?? []).map(({ k, ...label }) => ({
    ...label,
    color: k === chosen ? colors.lime : colors.text,
  }));
  return <PlaneLabels labels={colored} />;
}
