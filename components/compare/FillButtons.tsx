import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import type { ComparableExpression } from '@/services/expression/plots';
import { derivativeOf } from '@/services/formula/derivative/derivativeOf';
import { useToast } from '@/stores/hooks';

import { Button } from '../ui/Button';
import { Row } from '../ui/Row';
import { space } from '../ui/theme';
import { useIsCramped } from '../ui/useIsCramped';
import { LoadSheet } from './LoadSheet';
import { useFillB } from './useFillB';
import { type Sides, whatSidesNeed } from './useSide';

interface Props {
  kind: ComparableExpression['kind'];
  sides: Sides;
}

/** The ways to fill B without typing. On a phone they give their room to the keyboard. */
export function FillButtons({ kind, sides }: Props): ReactNode {
  const [a, b] = sides;
  const toast = useToast();
  const fillB = useFillB();
  const isCramped = useIsCramped();
  const [isChoosing, setIsChoosing] = useState(false);

  function showInB(source: string): void {
    fillB(source);
    b.setIsShown(true);
  }

  function differentiate(): void {
    if (!a.formula.tree) return toast({ message: `${whatSidesNeed(sides)} first` });
    const { text, refusal } = derivativeOf(a.formula.tree);
    if (text === undefined) toast({ message: refusal });
    else showInB(text);
  }

  return (
    <>
      <Row wraps style={[styles.buttons, isCramped && styles.hidden]}>
        {kind === 'explicit2d' && <Button label="B = derivative of A" onPress={differentiate} />}
        <Button label="Load into B" onPress={() => setIsChoosing(true)} />
      </Row>
      {isChoosing && (
        <LoadSheet kind={kind} onLoad={showInB} onClose={() => setIsChoosing(false)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { paddingBottom: space.sm },
  hidden: { display: 'none' },
});
