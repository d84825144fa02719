import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { fitPlaneToBox } from '@/services/expression/fitPlane';
import { readNumber, requireValue } from '@/services/formula/readNumber';
import { italic } from '@/services/formula/typeset/box';
import {
  axisAcross,
  notchesOf,
  PLANE_TYPES,
  type PlaneType,
} from '@/services/geometry/section/planes';
import type { Box } from '@/services/geometry/space/types';
import { useExpression, useStores } from '@/stores/hooks';

import { FieldMessage } from '../formula/FieldMessage';
import { SliderField } from '../formula/SliderField';
import { Segmented } from '../ui/Segmented';
import { space } from '../ui/theme';
import { useIsCramped } from '../ui/useIsCramped';
import { useLayout } from '../ui/useLayout';

interface Props {
  box: Box;
}

const SEGMENTS = PLANE_TYPES.map((type) => ({ value: type, label: `${type} = c` }));
const SYMBOL = italic('c');

const PlaneTypes = memo(function PlaneTypes({ box, type }: Props & { type: PlaneType }): ReactNode {
  const { workspace } = useStores();

  function setPlaneType(next: PlaneType): void {
    if (next === type) return;
    const { data, edit } = workspace.getState();
    const plane = fitPlaneToBox({ ...data.slice.params.plane, type: next }, box);
    edit('slice', { params: { plane } });
  }

  return <Segmented label="Plane" segments={SEGMENTS} value={type} onChange={setPlaneType} />;
});

export function PlaneControls({ box }: Props): ReactNode {
  const [{ params }, edit] = useExpression('slice');
  const { plane } = params;
  const { isLarge, isWide } = useLayout();
  const isCramped = useIsCramped();
  const isOneRow = (isLarge || isWide) && !isCramped;
  const { min, max, step } = notchesOf(axisAcross(box, plane.type));
  const { error } = requireValue(readNumber(plane.typed), 'c');

  function moveTo(typed: string): void {
    edit({ params: { plane: { ...plane, typed, c: readNumber(typed).value ?? plane.c } } });
  }

  return (
    <View style={isOneRow ? styles.row : styles.column}>
      {!isCramped && (
        <View style={isOneRow && styles.types}>
          <PlaneTypes box={box} type={plane.type} />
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
          onChange={moveTo}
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
