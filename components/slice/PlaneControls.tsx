import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Plane } from '@/services/expression/plots';
import { readNumber } from '@/services/formula/readNumber';
import { italic } from '@/services/formula/typeset/box';
import {
  axisAcross,
  notchesOf,
  PLANE_TYPES,
  type PlaneType,
} from '@/services/geometry/section/planes';
import type { Box } from '@/services/geometry/space/types';
import { tickLabel } from '@/services/geometry/ticks';

import { FieldMessage } from '../formula/FieldMessage';
import { SliderField } from '../formula/SliderField';
import { Segmented } from '../ui/Segmented';
import { space } from '../ui/theme';
import { useIsCramped } from '../ui/useIsCramped';
import { useLayout } from '../ui/useLayout';

interface Props {
  box: Box;
  plane: Plane;
  onChange(plane: Plane): void;
}

const SEGMENTS = PLANE_TYPES.map((type) => ({ value: type, label: `${type} = c` }));
const SYMBOL = italic('c');

export function PlaneControls({ box, plane, onChange }: Props): ReactNode {
  const { isLarge, isWide } = useLayout();
  const isCramped = useIsCramped();
  const isOneRow = (isLarge || isWide) && !isCramped;
  const { min, max, step } = notchesOf(axisAcross(box, plane.type));
  const reading = readNumber(plane.typed);
  const error = reading.value === null ? (reading.error ?? 'Type a value for c') : null;

  function turnTo(type: PlaneType): void {
    if (type === plane.type) return;
    const notches = notchesOf(axisAcross(box, type));
    const stillCuts = plane.c > notches.min && plane.c < notches.max && !error;
    if (stillCuts) onChange({ ...plane, type });
    else onChange({ type, c: notches.middle, typed: tickLabel(notches.middle) });
  }

  return (
    <View style={isOneRow ? styles.row : styles.column}>
      {!isCramped && (
        <View style={isOneRow && styles.types}>
          <Segmented label="Plane" segments={SEGMENTS} value={plane.type} onChange={turnTo} />
        </View>
      )}
      <View style={isOneRow && styles.slider}>
        <SliderField
          key={plane.type}
          testID="field-c"
          label="c"
          symbol={SYMBOL}
          min={min}
          max={max}
          step={step}
          value={plane.c}
          typed={plane.typed}
          hasError={error !== null}
          onChange={(typed) => onChange({ ...plane, typed, c: readNumber(typed).value ?? plane.c })}
        />
        <FieldMessage isCompact error={error} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  column: { gap: space.sm },
  row: { flexDirection: 'row', gap: space.xl },
  types: { width: 300 },
  slider: { flex: 1 },
});
