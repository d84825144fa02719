import { type ReactNode, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { describeGraph } from '@/services/expression/describe';
import type { CurveKind } from '@/services/expression/plots';
import { isImplicitEquation, whatIsNeeded } from '@/services/formula/parse';
import { useExpression, useStores, useViewSetting } from '@/stores/hooks';

import { SaveButton } from '../favorites/SaveButton';
import { ExampleCard, ExampleChips } from '../formula/Examples';
import { PlotField } from '../formula/PlotField';
import { useParsed, useSettled } from '../formula/useFormula';
import { ToolButton } from '../navigation/ToolButton';
import { useOpenPlot } from '../navigation/useOpenPlot';
import { ActionBar } from '../ui/ActionBar';
import { Screen } from '../ui/Screen';
import { type Segment, Segmented } from '../ui/Segmented';
import { colors } from '../ui/theme';
import { useLayout } from '../ui/useLayout';
import { useSize } from '../ui/useSize';
import { CurvePlot } from './CurvePlot';
import { LandmarksCard } from './LandmarksCard';
import { useSelection } from './useSelection';
import { WindowActions } from './WindowActions';

const KINDS: Segment<CurveKind>[] = [
  { value: 'explicit2d', label: 'Explicit' },
  { value: 'implicit2d', label: 'Implicit' },
];

export function CurveScreen(): ReactNode {
  const closeKeyboard = useStores().keyboard.getState().close;
  const openPlot = useOpenPlot();
  const { isWide } = useLayout();
  const [kind, setKind] = useViewSetting('curveKind');
  const [viewport, setViewport] = useViewSetting('viewport');
  const [stored, edit] = useExpression(kind);
  const [plotSize, onPlotLayout] = useSize();
  const expression = { ...stored, params: { domain: viewport } };
  const source = useSettled(stored.source);
  const formula = useParsed(source, kind);
  const needs = whatIsNeeded(formula);
  const { compiled } = formula;
  const curves = useMemo(
    () => (compiled ? [{ formula: compiled, color: colors.cyan, testID: 'curve-a' }] : []),
    [compiled],
  );
  const [selected, select] = useSelection(curves);

  function switchTo(next: CurveKind): void {
    closeKeyboard();
    setKind(next);
  }

  function plotAsImplicit(): void {
    closeKeyboard();
    openPlot({ expression: { ...expression, kind: 'implicit2d' }, compareWith: null });
  }

  const isMisplaced = kind === 'explicit2d' && !formula.ok && isImplicitEquation(source);
  const offer = isMisplaced ? { label: 'Plot as implicit', run: plotAsImplicit } : null;
  return (
    <Screen
      header={<Segmented label="Kind of curve" segments={KINDS} value={kind} onChange={switchTo} />}
      above={
        <PlotField
          key={kind}
          expression={expression}
          error={formula.error}
          offer={offer}
          onChange={(typed) => edit({ source: typed })}
        />
      }
      plot={
        <View onLayout={onPlotLayout} style={styles.plot}>
          <CurvePlot
            description={describeGraph(kind, needs ? '' : source)}
            kind={kind}
            curves={curves}
            selected={selected}
            viewport={viewport}
            onViewportChange={setViewport}
            onSelect={select}
          />
          {source.trim() === '' && <ExampleChips kind={kind} />}
        </View>
      }
      below={
        <>
          <ActionBar>
            <ToolButton tool="compare" expression={expression} needs={needs} />
            {kind === 'explicit2d' && (
              <ToolButton tool="revolve" expression={expression} needs={needs} />
            )}
            <WindowActions
              kind={kind}
              curves={curves}
              needs={needs}
              viewport={viewport}
              plotSize={plotSize}
              onChange={setViewport}
            >
              <SaveButton isInBar plot={{ expression, compareWith: null }} needs={needs} />
            </WindowActions>
          </ActionBar>
          {isWide && kind === 'explicit2d' && compiled && (
            <LandmarksCard
              formula={compiled}
              viewport={viewport}
              plotSize={plotSize}
              selected={selected}
              onSelect={select}
            />
          )}
          <ExampleCard kind={kind} />
        </>
      }
    />
  );
}

const styles = StyleSheet.create({
  plot: { flex: 1 },
});
