import { memo, type ReactNode } from 'react';
import { Text } from 'react-native-svg';

import type { Label } from './axisText';

/** One axis label, styled by its parent group. Memoised, because SVG text is slow to update. */
export const AxisLabelText = memo(function AxisLabelText({ text, x, y }: Label): ReactNode {
  return (
    <Text x={x} y={y}>
      {text}
    </Text>
  );
});
