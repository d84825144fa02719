import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Path, Svg } from 'react-native-svg';

import type { PlotKind } from '@/services/expression/describe';

import { colors, radius } from '../ui/theme';

export const EMBLEM_SIZE = 56;
const AXES = 'M7 28H49M28 7V49';
const BASELINE = 'M7 43H49';

type Strokes = Partial<Record<keyof typeof colors, string>>;

/** SVG path data by colour, from back to front. */
const DRAWINGS: Record<PlotKind, Strokes> = {
  surface3d: {
    magenta: 'M11 17Q28 73 45 17M21 22Q28 68 35 22M16 31Q28 38 40 31',
    cyan: 'M11 17a17 5.5 0 0 0 34 0a17 5.5 0 0 0-34 0',
  },
  explicit2d: { axis: AXES, cyan: 'M8 28C15 46 21 46 28 28S41 10 48 28' },
  implicit2d: { axis: AXES, cyan: 'M28 28C37 16 48 18 48 28S37 40 28 28S8 18 8 28S19 40 28 28' },
  slice: {
    axis: 'M14 20H51L42 35H5Z',
    magenta: 'M12 45C21 42 20 11 28 11S35 42 44 45',
    lime: 'M20 27a8 3 0 0 0 16 0a8 3 0 0 0-16 0',
  },
  revolution: {
    axis: 'M28 5V51',
    magenta: 'M19 13C27 23 13 25 13 34Q13 46 28 46T43 34C43 25 29 23 37 13M13 34q15 7 30 0',
    cyan: 'M19 13a9 3 0 0 0 18 0a9 3 0 0 0-18 0',
  },
  compare: { axis: 'M7 40H49M25 7V49', cyan: 'M9 11Q25 69 41 11', magenta: 'M18 47L47 18' },
  locus: {
    axis: 'M7 36H49M20 7V49',
    lime: 'M30 26L40 16',
    cyan: 'M16 26a14 14 0 0 0 28 0a14 14 0 0 0-28 0',
  },
  arithmetic: {
    cyan: 'M12 44L38 38m-5-2l5 2l-4 4',
    magenta: 'M12 44L18 18m-4 4l4-4l2 5',
    lime: 'M12 44L44 12m-6 1l6-1l-1 6',
  },
  power: {
    axis: 'M7 34H49M33 7V49',
    cyan: 'M40 34C44 27 39 18 31 17C19 16 10 28 12 43',
    lime: 'M33 34L12 43',
  },
  roots: { axis: AXES, cyan: 'M45 28L36.5 13.3H19.5L11 28L19.5 42.7H36.5Z' },
  binomial: {
    axis: BASELINE,
    cyan: 'M10 43V41M16 43V35M40 43V35M46 43V41',
    magenta: 'M22 43V21M28 43V13M34 43V21',
  },
  normal: {
    axis: BASELINE,
    magenta: 'M22 43V25M34 43V25',
    cyan: 'M7 42C21 42 21 13 28 13S35 42 49 42',
  },
};

/** A small picture of a kind of plot. The row beside it names the kind. */
export const KindEmblem = memo(function KindEmblem({ kind }: { kind: PlotKind }): ReactNode {
  return (
    <View aria-hidden style={styles.tile}>
      <Svg width={EMBLEM_SIZE} height={EMBLEM_SIZE}>
        {Object.entries(DRAWINGS[kind]).map(([color, path]) => (
          <Path
            key={color}
            d={path}
            fill="none"
            stroke={colors[color as keyof Strokes]}
            strokeWidth={color === 'axis' ? 1 : 2}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        ))}
      </Svg>
    </View>
  );
});

const styles = StyleSheet.create({
  tile: { borderRadius: radius.md, backgroundColor: colors.background, pointerEvents: 'none' },
});
