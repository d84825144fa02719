import { type ReactNode, useCallback } from 'react';

import { describeGraph } from '@/services/expression/describe';
import { whatIsNeeded } from '@/services/formula/parse';
import { DEFAULT_CAMERA } from '@/services/geometry/space/camera';
import type { Bounds } from '@/services/geometry/types';
import { useExpression, useStores } from '@/stores/hooks';

import { DomainButton } from '../domain/DomainButton';
import { SurfaceDomainSheet } from '../domain/SurfaceDomainSheet';
import { SaveButton } from '../favorites/SaveButton';
import { ExampleCard, ExampleChips } from '../formula/Examples';
import { PlotField } from '../formula/PlotField';
import { useParsed, useSettled } from '../formula/useFormula';
import { ToolButton } from '../navigation/ToolButton';
import { ActionBar, ActionButton } from '../ui/ActionBar';
import { Screen } from '../ui/Screen';
import { SurfacePlot } from './SurfacePlot';
import { Wordmark } from './Wordmark';

export function SurfaceScreen(): ReactNode {
  const { view } = useStores();
  const [expression, edit] = useExpression('surface3d');
  const { kind, params } = expression;
  const source = useSettled(expression.source);
  const formula = useParsed(source, kind);
  const needs = whatIsNeeded(formula);
  const isEmpty = source.trim() === '';
  const setDomain = useCallback((domain: Bounds) => edit({ params: { domain } }), [edit]);

  return (
    <Screen
      above={
        <PlotField
          expression={expression}
          error={formula.error}
          onChange={(typed) => edit({ source: typed })}
        />
      }
      plot={
        <>
          {isEmpty && <Wordmark />}
          <SurfacePlot
            {...params}
            description={describeGraph(kind, needs ? '' : source)}
            formula={formula.compiled}
            onDomainChange={setDomain}
          />
          {isEmpty && <ExampleChips kind={kind} />}
        </>
      }
      below={
        <>
          <ActionBar>
            <ToolButton tool="slice" expression={expression} needs={needs} />
            <ToolButton tool="compare" expression={expression} needs={needs} />
            <DomainButton
              sheet={(onClose) => (
                <SurfaceDomainSheet
                  {...params}
                  onApply={(settings) => edit({ params: settings })}
                  onClose={onClose}
                />
              )}
            />
            <SaveButton isInBar plot={{ expression, compareWith: null }} needs={needs} />
            <ActionButton
              icon="restore"
              label="Reset view"
              onPress={() => view.getState().change({ camera: DEFAULT_CAMERA })}
            />
          </ActionBar>
          <ExampleCard kind={kind} />
        </>
      }
    />
  );
}
