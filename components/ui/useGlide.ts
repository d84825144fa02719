import { useEffect, useState } from 'react';
import { Easing } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import type { Bounds } from '@/services/geometry/types';

import { MOTION_MS } from './theme';

const EDGES = ['xMin', 'xMax', 'yMin', 'yMax'] as const;
const ease = Easing.out(Easing.cubic);

/** The window `to`, reached smoothly from `from` each time that is a new object. */
export function useGlide<Window extends Bounds>(from: Bounds | null, to: Window): Window {
  const isStill = useReducedMotion() || from === null;
  const [progress, setProgress] = useState({ from, share: 1 });

  useEffect(() => {
    if (isStill) return;
    const start = performance.now();
    let frame = requestAnimationFrame(function advance() {
      const share = Math.min((performance.now() - start) / MOTION_MS, 1);
      setProgress({ from, share: ease(share) });
      if (share < 1) frame = requestAnimationFrame(advance);
    });
    return () => cancelAnimationFrame(frame);
  }, [from, isStill]);

  const share = progress.from === from ? progress.share : 0;
  if (isStill || share === 1) return to;
  const between = EDGES.map((edge) => [edge, from[edge] * (1 - share) + to[edge] * share]);
  return { ...to, ...Object.fromEntries(between) };
}
