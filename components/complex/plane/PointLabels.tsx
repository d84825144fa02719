import { groups, range } from 'd3-array';
import type { ReactNode } from 'react';

import { areEqual, type ComplexValue, pointOf } from '@/services/complex/value';
import { relationOf, type Style, writeBrief } from '@/services/complex/writing/writeValue';
import type { MathBox } from '@/services/formula/typeset/box';
import { layoutPhrase } from '@/services/formula/typeset/phrase';
import { type Obstacle, placeLabels } from '@/services/geometry/labels';
import type { Frame, Point } from '@/services/geometry/types';
import { toPixels } from '@/services/geometry/viewport';

import { getResetButtonArea } from '../../plot2d/ResetViewButton';
import { colors } from '../../ui/theme';
import { useLayout } from '../../ui/useLayout';
import { visibleEnd } from './Arrow';
import { HANDLE_RADIUS, ORIGIN } from './ComplexPlane';
import { PlaneLabels, sizeOfLabel } from './PlaneLabels';

export interface Named {
  name: string;
  color: string;
  value: ComplexValue;
  /** Where its label belongs, if not at the value itself. */
  at?: Point;
  /** The side for its label as an angle on the screen, if not away from the origin. */
  direction?: number;
}

interface Props {
  frame: Frame;
  numbers: Named[];
  style: Style;
  /** The lines that labels should keep off. */
  lines: Point[][];
}

const FONT_SIZE = 16;
const SPOTS_PER_LINE = 14;
const WIDEST_SHARE = 0.52;

/** The name with its exact value if that fits, else with a rounded one, else alone. */
function fittingBox(name: string, value: ComplexValue, style: Style, widest: number): MathBox {
  for (const attempt of [style, { ...style, longest: 0, figures: 3 }]) {
    const written = writeBrief(value, attempt);
    const box = layoutPhrase([name, relationOf(written), written]);
    if (box.width <= widest) return box;
  }
  return layoutPhrase([name]);
}

/** The numbers and names of both axes, and the reset button. */
function furnitureOf(frame: Frame): Obstacle[] {
  const { width, height } = frame.size;
  const origin = toPixels(frame, ORIGIN);
  return [
    { x: width / 2, y: origin.y + 10, width, height: 24, weight: 0.3 },
    { x: origin.x - 12, y: height / 2, width: 28, height, weight: 0.5 },
    { x: width - 16, y: origin.y - 12, width: 24, height: 18, weight: 10 },
    { x: origin.x + 16, y: 14, width: 24, height: 18, weight: 10 },
    { ...getResetButtonArea(frame.size), weight: 20 },
  ];
}

function spotsAlong(line: Point[]): Point[] {
  return range(SPOTS_PER_LINE).map((spot) => {
    const place = (spot / SPOTS_PER_LINE) * (line.length - 1);
    const from = line[Math.floor(place)];
    const to = line[Math.ceil(place)];
    return { x: from.x + (to.x - from.x) * (place % 1), y: from.y + (to.y - from.y) * (place % 1) };
  });
}

/** A label for each number. Equal numbers share one. */
export function PointLabels({ frame, numbers, style, lines }: Props): ReactNode {
  const { inkScale } = useLayout();
  const fontSize = FONT_SIZE * inkScale;
  const gap = (HANDLE_RADIUS + 3) * inkScale;
  const placeOf = ({ at, value }: Named): Point => at ?? pointOf(value);
  const findFirstEqual = (named: Named): Named | undefined =>
    numbers.find((other) => !other.at && areEqual(other.value, named.value));

  const labels = groups(numbers, (named) => (named.at ? named : findFirstEqual(named))).map(
    ([, equals]) => {
      const [first] = equals;
      const name = equals.map((each) => each.name).join(' = ');
      const box = fittingBox(
        name,
        first.value,
        style,
        (WIDEST_SHARE * frame.size.width) / fontSize,
      );
      const anchor = visibleEnd(frame, placeOf(first));
      const color = equals.length > 1 ? colors.text : first.color;
      return {
        box,
        color,
        anchor,
        direction: first.direction ?? anchor.direction,
        size: sizeOfLabel(box, fontSize),
      };
    },
  );
  const obstacles = [
    ...furnitureOf(frame),
    ...lines
      .flatMap(spotsAlong)
      .map((point) => ({ ...toPixels(frame, point), width: 12, height: 12, weight: 4 })),
    ...labels.map(({ anchor }) => ({ ...anchor, width: 1.4 * gap, height: 1.4 * gap, weight: 10 })),
  ];
  const patches = placeLabels(labels, obstacles, frame.size, gap);
  const placed = labels.map((label, index) => ({ ...label, fontSize, patch: patches[index] }));
  return <PlaneLabels labels={placed} />;
}
