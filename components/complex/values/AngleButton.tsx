import { memo, type ReactNode, useState } from 'react';

import { RANGES } from '@/services/complex/writing/working';
import { useViewSetting } from '@/stores/hooks';

import { Button } from '../../ui/Button';
import { Segmented } from '../../ui/Segmented';
import { Sheet } from '../../ui/Sheet';
import { Text } from '../../ui/Text';
import { colors } from '../../ui/theme';

const UNITS = { radians: 'Radians', degrees: 'Degrees' };

function segmentsOf<Value extends string>(
  labels: Record<Value, string>,
): { value: Value; label: string }[] {
  return (Object.keys(labels) as Value[]).map((value) => ({ value, label: labels[value] }));
}

/** Opens the two switches for how angles are shown. */
export const AngleButton = memo(function AngleButton(): ReactNode {
  const [unit, setUnit] = useViewSetting('angleUnit');
  const [range, setRange] = useViewSetting('argumentRange');
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button label={UNITS[unit]} icon="menu-down" isSnug onPress={() => setIsOpen(true)} />
      {isOpen && (
        <Sheet title="Show angles in" onClose={() => setIsOpen(false)}>
          <Segmented label="Unit" segments={segmentsOf(UNITS)} value={unit} onChange={setUnit} />
          <Segmented
            label="Range of arguments"
            segments={segmentsOf(RANGES[unit])}
            value={range}
            onChange={setRange}
          />
          <Text variant="caption" color={colors.muted}>
            An angle that you type without ° is always read as radians.
          </Text>
        </Sheet>
      )}
    </>
  );
});
