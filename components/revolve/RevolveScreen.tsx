import type { ReactNode } from 'react';

import { describeExpression } from '@/services/expression/describe';
import { whatIsNeeded } from '@/services/formula/parse';
import type { Revolution } from '@/services/geometry/solid/revolution';
import { readInterval } from '@/services/geometry/solid/readInterval';
import { useExpression, useIsTyping } from '@/stores/hooks';

import { SaveButton } from '../favorites/SaveButton';
import { PlotField } from '../formula/PlotField';
import { useParsed, useSettled } from '../formula/useFormula';
import { BackHeader } from '../navigation/BackHeader';
import { EmptyState } from '../ui/EmptyState';
import { Screen } from '../ui/Screen';
import { type Segment, Segmented } from '../ui/Segmented';
import { useIsCramped } from '../ui/useIsCramped';
import { useLayout } from '../ui/useLayout';
import { IntervalFields } from './IntervalFields';
import { RegionCard } from './RegionCard';
import { SolidScene } from './SolidScene';
import { useSolid } from './useSolid';
import { VolumeCard } from './VolumeCard';

const AXES: Segment<Revolution['axis']>[] = [
  { value: 'x', label: 'x-axis' },
  { value: 'y', label: 'y-axis' },
];

const NO_CURVE = (
  <EmptyState
    icon="rotate-360"
    title="No curve to revolve"
    message="Type y = f(x), such as √x, to turn it into a solid."
  />
);

export function RevolveScreen(): ReactNode {
  const { isWide, isLarge } = useLayout();
  const hasSpareRoom = !useIsTyping() && isWide && isLarge;
  const isCramped = useIsCramped();
  const [expression, edit] = useExpression('revolution');
  const settled = useSettled(expression);
  const { axis, interval, typed } = settled.params;
  const formula = useParsed(settled.source, 'explicit2d');
  const { errors } = readInterval(typed);
  const needs = whatIsNeeded(formula) ?? ((errors.a ?? errors.b) && 'Fix the interval first');

  const { revolution, solid, remnant } = useSolid(formula.compiled, axis, interval);
  const description = `Solid made by turning ${describeExpression(settled)}`;
  const isEmpty = settled.source.trim() === '' && !isCramped;

  function typeEnds(ends: typeof typed): void {
    edit({ params: { typed: ends, interval: readInterval(ends).interval ?? interval } });
  }

  return (
    <Screen
      header={
        <BackHeader title="Surface of Revolution">
          <SaveButton plot={{ expression, compareWith: null }} needs={needs} />
        </BackHeader>
      }
      above={
        <PlotField
          expression={{ kind: 'explicit2d', source: expression.source }}
          error={formula.error}
          onChange={(source) => edit({ source })}
        />
      }
      plot={
        isEmpty ? (
          NO_CURVE
        ) : (
          <SolidScene description={description} solid={solid} remnant={remnant} />
        )
      }
      below={
        <>
          {!isCramped && (
            <Segmented
              label="Axis to revolve about"
              segments={AXES}
              value={expression.params.axis}
              onChange={(next) => edit({ params: { axis: next } })}
            />
          )}
          <IntervalFields typed={expression.params.typed} errors={errors} onChange={typeEnds} />
          <VolumeCard revolution={revolution} curve={formula.tree} typed={typed} needs={needs} />
          {hasSpareRoom && solid && <RegionCard region={solid.flat} axis={axis} />}
        </>
      }
    />
  );
}
