import { group } from 'd3-array';
import { memo, type ReactNode } from 'react';
import { G, Path, Text } from 'react-native-svg';

import type { Glyph, MathBox } from '@/services/formula/typeset/box';

import { fonts } from '../ui/theme';

interface Props {
  box: MathBox;
  /** The font size, in the drawing's units. */
  size: number;
  color: string;
  /** The left end of the baseline. */
  x: number;
  y: number;
}

/** The glyphs of each style, which a single element can draw since each has its own place. */
function runsOf(glyphs: Glyph[]): Glyph[][] {
  return [...group(glyphs, ({ isItalic, size }) => `${isItalic} ${size}`).values()];
}

const Ink = memo(function Ink({ box, size }: Pick<Props, 'box' | 'size'>): ReactNode {
  const positions = (run: Glyph[], axis: 'x' | 'y'): string =>
    run.map((glyph) => (glyph[axis] * size).toFixed(2)).join(' ');
  return (
    <>
      {runsOf(box.glyphs).map((run, index) => (
        <Text
          key={index}
          x={positions(run, 'x')}
          y={positions(run, 'y')}
          fontFamily={run[0].isItalic ? fonts.mathItalic : fonts.math}
          fontSize={run[0].size * size}
          // Android would add pair kerning to the explicit x positions.
          kerning={0}
        >
          {run.map(({ character }) => character).join('')}
        </Text>
      ))}
      {box.shapes.map((shape, index) => (
        <Path
          key={index}
          d={shape.outline}
          transform={`translate(${shape.x * size} ${shape.y * size}) scale(${shape.size * size})`}
        />
      ))}
    </>
  );
});

/** Typeset mathematics inside an SVG drawing. */
export function MathGlyphs({ box, size, color, x, y }: Props): ReactNode {
  return (
    <G fill={color} transform={`translate(${x.toFixed(2)} ${y.toFixed(2)})`}>
      <Ink box={box} size={size} />
    </G>
  );
}
