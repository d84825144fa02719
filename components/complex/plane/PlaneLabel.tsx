import type { ReactNode } from 'react';
import { Rect } from 'react-native-svg';

import type { MathBox } from '@/services/formula/typeset/box';
import type { Patch } from '@/services/geometry/labels';
import type { Size } from '@/services/geometry/types';

import { MathGlyphs } from '../../formula/MathGlyphs';
import { colors } from '../../ui/theme';

interface Props {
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

/** Mathematics on the plane, backed so that it reads over the grid's numbers. */
export function PlaneLabel({ box, fontSize, patch, color }: Props): ReactNode {
  const { width, height } = patch;
  const left = patch.x - width / 2;
  const top = patch.y - height / 2;
  return (
    <>
      <Rect
        testID="plane-label"
        x={left}
        y={top}
        width={width}
        height={height}
        rx={4}
        fill={colors.background}
        fillOpacity={0.85}
      />
      <MathGlyphs
        box={box}
        size={fontSize}
        color={color}
        x={left + PADDING * fontSize}
        y={top + (PADDING + box.ascent) * fontSize}
      />
    </>
  );
}
