import { memo, type ReactNode } from 'react';
import { Defs, LinearGradient, Path, Stop } from 'react-native-svg';

interface Fade {
  /** Unique in its chart. It also names the shape for tests. */
  id: string;
  color: string;
  topOpacity: number;
  footOpacity: number;
}

const Gradient = memo(function Gradient({ id, color, topOpacity, footOpacity }: Fade): ReactNode {
  return (
    <Defs>
      <LinearGradient id={id} x1="0%" y1="0%" x2="0%" y2="100%">
        <Stop offset={0} stopColor={color} stopOpacity={topOpacity} />
        <Stop offset={1} stopColor={color} stopOpacity={footOpacity} />
      </LinearGradient>
    </Defs>
  );
});

/** A shape whose colour fades towards the axis. `d` is SVG path data, in pixels. */
export function FadingFill({ d, ...fade }: Fade & { d: string }): ReactNode {
  if (d === '') return null;
  return (
    <>
      <Gradient {...fade} />
      <Path testID={fade.id} d={d} fill={`url(#${fade.id})`} />
    </>
  );
}
