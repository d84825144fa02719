import { type ReactNode, useMemo } from 'react';

import { attempt, NO_OUTCOME } from '@/services/complex/evaluate';
import { OPERATORS, buildWorking } from '@/services/complex/modes/operators';
import { polarSpellingOf, textToReuse } from '@/services/complex/writing/typedForms';
import { COMPLEX_OPERATORS } from '@/services/expression/complex';
import { OPERATOR_SIGNS } from '@/services/expression/describe';
import { toText } from '@/services/formula/toText';
import { useExpression } from '@/stores/hooks';

import { Button } from '../../ui/Button';
import { Screen } from '../../ui/Screen';
import { Segmented } from '../../ui/Segmented';
import { colors } from '../../ui/theme';
import { useIsCramped } from '../../ui/useIsCramped';
import { useLayout } from '../../ui/useLayout';
import { ModeHeader } from '../ModeHeader';
import { OperandFields } from '../OperandFields';
import { useOperand } from '../useOperand';
import { useTyped } from '../useTyped';
import { ResultActions } from '../values/ResultActions';
import { useStyle } from '../values/useStyle';
import { ValuesCard } from '../values/ValuesCard';
import { ArithmeticPlot } from './ArithmeticPlot';

const Z1 = { id: 'z1', name: 'z₁', color: colors.cyan };
const Z2 = { id: 'z2', name: 'z₂', color: colors.magenta };

const OPERATOR_SEGMENTS = COMPLEX_OPERATORS.map((value) => ({
  value,
  label: value,
  sign: OPERATOR_SIGNS[value],
  testID: `op-${value}`,
}));

export function ArithmeticScreen(): ReactNode {
  const [expression, edit] = useExpression('arithmetic');
  const { operator, typed } = expression.params;
  const type = useTyped('arithmetic');
  const first = useOperand(Z1, typed.z1, (text) => type({ z1: text }));
  const second = useOperand(Z2, typed.z2, (text) => type({ z2: text }));
  const style = useStyle(first.tree, second.tree);
  const { isShort } = useLayout();
  const hidesOperators = useIsCramped() && isShort;

  const { calculate, resultName } = OPERATORS[operator];
  const z1 = first.value;
  const z2 = second.value;
  const outcome = useMemo(
    () => (z1 && z2 ? attempt(() => calculate(z1, z2)) : NO_OUTCOME),
    [calculate, z1, z2],
  );
  const operands = [first, second];
  const result = outcome.value;
  const calculation = z1 && z2 && result && { operator, z1, z2, result };
  const prefersPolar = operands.every(({ tree }) => polarSpellingOf(tree));

  function reuseResult(): void {
    if (!result || !first.tree || !second.tree) return;
    // Built from the trees, because the typed text may have unclosed brackets or a "z =" prefix.
    const source = `(${toText(first.tree)}) ${OPERATOR_SIGNS[operator]} (${toText(second.tree)})`;
    type({ z1: textToReuse(result, source, prefersPolar, style) });
  }

  return (
    <Screen
      header={
        <ModeHeader expression={expression} isComplete={operands.every(({ tree }) => tree)} />
      }
      plot={
        <ArithmeticPlot
          first={first}
          second={second}
          resultName={resultName}
          calculation={calculation}
          style={style}
        />
      }
      below={
        <>
          <OperandFields operands={operands} textById={typed} />
          {!hidesOperators && (
            <Segmented
              label="Operator"
              segments={OPERATOR_SEGMENTS}
              value={operator}
              onChange={(next) => edit({ params: { operator: next } })}
            />
          )}
          <ValuesCard operands={operands} resultName={resultName} outcome={outcome} style={style} />
          <ResultActions
            working={calculation && (() => buildWorking(calculation, style, prefersPolar))}
          >
            <Button label="Use as z₁" isSnug disabled={!result} onPress={reuseResult} />
            <Button label="Swap" isSnug onPress={() => type({ z1: typed.z2, z2: typed.z1 })} />
          </ResultActions>
        </>
      }
    />
  );
}
