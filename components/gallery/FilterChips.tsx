import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { type Filter, FILTERS } from '@/services/presets/filters';

import { Row } from '../ui/Row';
import { Text } from '../ui/Text';
import { colors, radius, space, TOUCH_TARGET, withOpacity } from '../ui/theme';
import { Touchable } from '../ui/Touchable';

interface Props {
  value: Filter;
  onChange(filter: Filter): void;
}

export function FilterChips({ value, onChange }: Props): ReactNode {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.strip}
    >
      <Row role="radiogroup" aria-label="Kind of plot" style={styles.chips}>
        {FILTERS.map((filter) => (
          <Touchable
            key={filter}
            role="radio"
            aria-label={filter}
            aria-checked={filter === value}
            onPress={() => onChange(filter)}
            style={[styles.chip, filter === value && styles.chosen]}
          >
            <Text variant="label" color={filter === value ? colors.cyan : colors.text}>
              {filter}
            </Text>
          </Touchable>
        ))}
      </Row>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0, flexShrink: 0 },
  chips: { paddingHorizontal: space.lg, paddingTop: space.xs, paddingBottom: space.md },
  chip: {
    minHeight: TOUCH_TARGET,
    justifyContent: 'center',
    paddingHorizontal: space.lg - 1,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.raised,
    backgroundColor: colors.raised,
  },
  chosen: { borderColor: colors.cyan, backgroundColor: withOpacity(colors.cyan, 0.1) },
});
