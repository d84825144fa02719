import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ComparableExpression } from '@/services/expression/plots';
import { DEFAULT_WORKSPACE } from '@/services/expression/workspace';
import { layoutTree } from '@/services/formula/typeset/layoutTree';
import { useIsTyping } from '@/stores/hooks';

import { useOpenPlot } from '../navigation/useOpenPlot';
import { Card } from '../ui/Card';
import { Row } from '../ui/Row';
import { Text } from '../ui/Text';
import { colors, radius, space, TOUCH_TARGET } from '../ui/theme';
import { Touchable } from '../ui/Touchable';
import { useIsCramped } from '../ui/useIsCramped';
import { useLayout } from '../ui/useLayout';
import { Typeset } from './Typeset';
import { useParsed } from './useFormula';

type Kind = ComparableExpression['kind'];

interface Example {
  name: string;
  source: string;
}

const EXAMPLES: Record<Kind, Example[]> = {
  surface3d: [
    { name: 'Waves', source: 'sin(x)cos(y/2)' },
    { name: 'Saddle', source: 'x^2-y^2' },
    { name: 'Bell', source: '8e^(-(x^2+y^2)/6)' },
  ],
  explicit2d: [
    { name: 'Growing wave', source: 'x sin(3x)' },
    { name: 'Cubic', source: 'x^3-3x' },
    { name: 'Tangent', source: 'tan(x)' },
  ],
  implicit2d: [
    { name: 'Circle', source: 'x^2+y^2=9' },
    { name: 'Cusp', source: 'y^2=x^3' },
    { name: 'Ripples', source: 'cos(xy)=0' },
  ],
};

function ExampleButton({
  kind,
  name,
  source,
  isRow,
}: Example & { kind: Kind; isRow?: boolean }): ReactNode {
  const openPlot = useOpenPlot();
  const { tree } = useParsed(source, kind);
  if (!tree) return null;
  return (
    <Touchable
      aria-label={`Try ${source}`}
      onPress={() =>
        openPlot({ expression: { ...DEFAULT_WORKSPACE[kind], source }, compareWith: null })
      }
      style={[styles.example, isRow && styles.row]}
    >
      <Typeset box={layoutTree(tree, 'inline')} size={isRow ? 19 : 16} />
      {isRow && (
        <Text variant="caption" color={colors.muted}>
          {name}
        </Text>
      )}
    </Touchable>
  );
}

/** Formulas to tap, at the foot of an empty plot. A wide screen has ExampleCard instead. */
export function ExampleChips({ kind }: { kind: Kind }): ReactNode {
  const { isWide, isShort } = useLayout();
  if (useIsTyping() || isWide) return null;
  return (
    <View style={!isShort && styles.foot}>
      <Row style={styles.chips}>
        {EXAMPLES[kind].map((example) => (
          <ExampleButton key={example.source} kind={kind} {...example} />
        ))}
      </Row>
    </View>
  );
}

export const ExampleCard = memo(function ExampleCard({ kind }: { kind: Kind }): ReactNode {
  const { isWide } = useLayout();
  if (useIsCramped() || !isWide) return null;
  return (
    <Card title="Try one">
      {EXAMPLES[kind].map((example) => (
        <ExampleButton key={example.source} kind={kind} isRow {...example} />
      ))}
    </Card>
  );
});

const styles = StyleSheet.create({
  example: {
    flexShrink: 1,
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: space.md,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.raised,
  },
  row: { justifyContent: 'space-between', borderRadius: radius.md, borderColor: colors.raised },
  foot: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: space.sm,
    pointerEvents: 'box-none',
  },
  chips: { justifyContent: 'center', paddingHorizontal: space.lg, pointerEvents: 'box-none' },
});
