import { type ReactNode, useCallback, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import type { CurveKind } from '@/services/expression/plots';
import { findMeeting } from '@/services/geometry/points/meeting';
import type { Viewport } from '@/services/geometry/types';
import { useExpression } from '@/stores/hooks';

import { CurvePlot } from '../curve/CurvePlot';
import type { PlottedCurve } from '../curve/plottedCurve';
import { useRestingFrame } from '../curve/useRestingFrame';
import { useSelection } from '../curve/useSelection';
import { WindowActions } from '../curve/WindowActions';
import { ActionBar } from '../ui/ActionBar';
import { Card } from '../ui/Card';
import { space } from '../ui/theme';
import { useIsCramped } from '../ui/useIsCramped';
import { useLayout } from '../ui/useLayout';
import { useSize } from '../ui/useSize';
import { CompareLayout } from './CompareLayout';
import { Legend } from './Legend';
import { MeetingList } from './MeetingList';
import { describeSides, type Side, type Sides, whatSidesNeed } from './useSide';

interface Props {
  sides: Sides;
  kind: CurveKind;
  viewport: Viewport;
}

function curvesOf({ name, color, formula, isShown }: Side): PlottedCurve[] {
  if (!isShown || !formula.compiled) return [];
  return [{ name, color, formula: formula.compiled, testID: `curve-${name.toLowerCase()}` }];
}

export function CurveComparison({ sides, kind, viewport }: Props): ReactNode {
  const [, edit] = useExpression('compareA');
  const setViewport = useCallback((domain: Viewport) => edit({ params: { domain } }), [edit]);
  const { isWide } = useLayout();
  const isCramped = useIsCramped();
  const [plotSize, onPlotLayout] = useSize();
  const frame = useRestingFrame(viewport, plotSize);
  const curves = useMemo(() => sides.flatMap(curvesOf), [sides]);
  const [selected, select] = useSelection(curves);
  const meeting = useMemo(() => {
    const [a, b] = sides.map(({ isShown, formula }) => isShown && formula.tree);
    return a && b && frame ? findMeeting(kind, a, b, frame) : null;
  }, [kind, sides, frame]);
  const nextStep = whatSidesNeed(sides) ?? 'Show both curves';
  const hint = curves.length < 2 ? `${nextStep} to see where they meet` : '';

  return (
    <CompareLayout
      sides={sides}
      plot={
        <View onLayout={onPlotLayout} style={styles.plot}>
          <CurvePlot
            description={describeSides(sides)}
            kind={kind}
            curves={curves}
            marks={meeting?.readings}
            overlaps={meeting?.overlaps}
            selected={selected}
            viewport={viewport}
            onSelect={select}
            onViewportChange={setViewport}
          />
        </View>
      }
      below={
        <View style={[styles.below, isWide && styles.actionsFirst]}>
          <Card style={[styles.card, isCramped && styles.bare]}>
            {!isCramped && <Legend sides={sides} />}
            <MeetingList
              summary={meeting?.summary ?? hint}
              readings={meeting?.readings}
              selected={selected}
              onSelect={select}
            />
          </Card>
          <ActionBar>
            <WindowActions
              kind={kind}
              curves={curves}
              needs={curves.length > 0 ? null : `${nextStep} first`}
              viewport={viewport}
              plotSize={plotSize}
              onChange={setViewport}
            />
          </ActionBar>
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  plot: { flex: 1 },
  below: { gap: space.sm },
  // In a column the list can be long.
  actionsFirst: { flexDirection: 'column-reverse' },
  bare: {
    paddingVertical: 0,
    paddingHorizontal: space.xs,
    borderWidth: 0,
    backgroundColor: 'transparent',
  },
  card: { gap: space.xs, paddingVertical: space.sm },
});
