import { memo, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { rootName } from '@/services/complex/modes/rootsOfUnity';
import type { ComplexValue } from '@/services/complex/value';
import type { Style } from '@/services/complex/writing/writeValue';

import { Card } from '../../ui/Card';
import { colors, radius, space } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { useLayout } from '../../ui/useLayout';
import { ValueRow } from '../values/ValueRow';

interface Props {
  roots: ComplexValue[];
  /** They are not yet those of the slider's value. */
  isStale: boolean;
  chosen: number;
  style: Style;
  onChoose(k: number): void;
}

export const RootList = memo(function RootList({
  roots,
  isStale,
  chosen,
  style,
  onChoose,
}: Props): ReactNode {
  const { isWide } = useLayout();
  return (
    <Card style={[styles.card, !isWide && styles.belowPlot]}>
      <ScrollView
        nestedScrollEnabled
        role="radiogroup"
        aria-label="All roots"
        style={isStale && styles.stale}
      >
        {roots.map((root, k) => (
          <Touchable
            key={k}
            testID={`root-${k}`}
            role="radio"
            aria-checked={k === chosen}
            onPress={() => onChoose(k)}
            style={[styles.row, k === chosen && styles.chosen]}
          >
            <ValueRow
              name={rootName(k)}
              color={k === chosen ? colors.lime : colors.magenta}
              value={root}
              style={style}
            />
          </Touchable>
        ))}
      </ScrollView>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { paddingHorizontal: space.xs, paddingVertical: space.xs },
  belowPlot: { height: 124 },
  stale: { opacity: 0.3 },
  row: { paddingHorizontal: 10, paddingVertical: space.xs, borderRadius: radius.md },
  chosen: { backgroundColor: colors.raised },
});
