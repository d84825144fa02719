import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { Reading } from '@/services/geometry/curve/reading';

import { Text } from '../ui/Text';
import { colors, radius, space, TOUCH_TARGET } from '../ui/theme';
import { Touchable } from '../ui/Touchable';

interface Props {
  reading: Reading;
  selected: Reading | null;
  showsName?: boolean;
  onSelect(reading: Reading | null): void;
}

/** A listed point, which a tap picks out on the plot. */
export function PointButton({ reading, selected, showsName, onSelect }: Props): ReactNode {
  const { name, text } = reading;
  const isSelected = selected?.text === text;
  return (
    <Touchable
      role="radio"
      aria-label={`${name} ${text}`}
      aria-checked={isSelected}
      onPress={() => onSelect(isSelected ? null : reading)}
      style={[styles.button, isSelected && styles.selected]}
    >
      {showsName && (
        <Text variant="caption" color={colors.muted} style={styles.name}>
          {name}
        </Text>
      )}
      <Text variant="label" color={isSelected ? colors.lime : colors.text}>
        {text}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: colors.raised,
    backgroundColor: colors.raised,
  },
  selected: { borderColor: colors.lime },
  name: { flex: 1 },
});
