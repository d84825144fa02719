import { memo, type ReactNode, useMemo } from 'react';

import type { CompiledFormula } from '@/services/formula/evaluation/compile';
import type { Reading } from '@/services/geometry/curve/reading';
import { findLandmarks } from '@/services/geometry/points/landmarks';
import type { Size, Viewport } from '@/services/geometry/types';

import { Card } from '../ui/Card';
import { Text } from '../ui/Text';
import { colors } from '../ui/theme';
import { PointButton } from './PointButton';
import { useRestingFrame } from './useRestingFrame';

interface Props {
  formula: CompiledFormula;
  viewport: Viewport;
  plotSize: Size | null;
  selected: Reading | null;
  onSelect(reading: Reading | null): void;
}

/** The zeros, turning points and y-intercept of an explicit curve that are in view. */
export const LandmarksCard = memo(function LandmarksCard(props: Props): ReactNode {
  const { formula, viewport, plotSize, ...selection } = props;
  const frame = useRestingFrame(viewport, plotSize);
  const landmarks = useMemo(() => frame && findLandmarks(formula, frame), [formula, frame]);
  if (!landmarks) return null;
  const { readings, isCrowded } = landmarks;
  return (
    <Card title="Points in view">
      {(isCrowded || readings.length === 0) && (
        <Text variant="caption" color={colors.muted}>
          {isCrowded
            ? 'Too many to list them all. Zoom in, or tap the curve.'
            : 'No zero, turning point or y-intercept to pick out here'}
        </Text>
      )}
      {readings.map((reading) => (
        <PointButton key={reading.text} reading={reading} showsName {...selection} />
      ))}
    </Card>
  );
});
