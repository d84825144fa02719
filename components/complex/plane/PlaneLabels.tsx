import { groups } from 'd3-array';
import type { ReactNode } from 'react';
import { Rect } from 'react-native-svg';

import { type MathBox, overlay, placed } from '@/services/formula/typeset/box';
import type { Patch } from '@/services/geometry/labels';
import type { Size } from '@/services/geometry/types';

import { MathGlyphs } from '../../formula/MathGlyphs';
import { colors } from '../../ui/theme';

export interface PlaneLabel {
  box: MathBox;
  fontSize: number;
  patch: Patch;
  color: string;
}

/** In ems. */
const PADDING = 0.12;

export function sizeOfLabel({ width, ascent, descent }: MathBox, fontSize: number): Size {
  return {
    width: (width + 2 * PADDING) * fontSize,
    height: (ascent + descent + 2 * PADDING) * fontSize,
  };
}

function inPixels({ box, fontSize, patch }: PlaneLabel): MathBox {
  const left = patch.x - patch.width / 2 + PADDING * fontSize;
  const baseline = patch.y - patch.height / 2 + (PADDING + box.ascent) * fontSize;
  return placed(box, left, baseline, fontSize);
}

/** Mathematics on the plane, backed so that it reads over the grid's numbers. */
export function PlaneLabels({ labels }: { labels: PlaneLabel[] }): ReactNode {
  return (
    <>
      {labels.map(({ patch: { x, y, width, height } }, index) => (
        <Rect
          key={index}
          testID="plane-label"
          x={x - width / 2}
          y={y - height / 2}
          width={width}
          height={height}
          rx={4}
          fill={colors.background}
          fillOpacity={0.85}
        />
      ))}
      {groups(labels, ({ color }) => color).map(([color, alike]) => (
        <MathGlyphs
          key={color}
          box={overlay(...alike.map(inPixels))}
          size={1}
          color={color}
          x={0}
          y={0}
        />
      ))}
    </>
  );
}
