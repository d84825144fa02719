import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useExpression } from '@/stores/hooks';

import { SaveButton } from '../favorites/SaveButton';
import { BackHeader } from '../navigation/BackHeader';
import { Screen } from '../ui/Screen';
import { FillButtons } from './FillButtons';
import { SideField } from './SideField';
import { type Sides, whatSidesNeed } from './useSide';

interface Props {
  sides: Sides;
  plot: ReactNode;
  below: ReactNode;
}

/** What every comparison has around its plot. */
export function CompareLayout({ sides, plot, below }: Props): ReactNode {
  const [expression] = useExpression('compareA');
  const [{ id, source }] = useExpression('compareB');
  const needs = whatSidesNeed(sides);
  return (
    <Screen
      header={
        <BackHeader title="Compare">
          <SaveButton
            plot={{ expression, compareWith: { ...expression, id, source } }}
            needs={needs && `${needs} first`}
          />
        </BackHeader>
      }
      above={
        <View>
          {sides.map((side) => (
            <SideField key={side.name} kind={expression.kind} side={side} />
          ))}
          <FillButtons kind={expression.kind} sides={sides} />
        </View>
      }
      plot={plot}
      below={below}
    />
  );
}
