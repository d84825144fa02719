import type { ReactNode } from 'react';
import { G, Path } from 'react-native-svg';

import { useLayout } from '../ui/useLayout';

interface Props {
  /** SVG path data, in pixels. */
  d: string;
  color: string;
  width?: number;
  /** Names the core stroke. */
  testID?: string;
}

/** A path this long fills its area, so a glow would add nothing but time. */
const LONGEST_GLOWING_PATH = 60_000;

/** A neon stroke. */
export function GlowPath({ d, color, width = 2.5, testID }: Props): ReactNode {
  const { inkScale } = useLayout();
  return (
    <G fill="none" strokeLinecap="round" strokeLinejoin="round">
      {d.length <= LONGEST_GLOWING_PATH && (
        <>
          <Path d={d} stroke={color} strokeWidth={(width + 9) * inkScale} strokeOpacity={0.06} />
          <Path d={d} stroke={color} strokeWidth={(width + 3.5) * inkScale} strokeOpacity={0.16} />
        </>
      )}
      <Path testID={testID} d={d} stroke={color} strokeWidth={width * inkScale} />
    </G>
  );
}
