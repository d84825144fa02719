import { type ReactNode, useMemo } from 'react';
import { useStore } from 'zustand';

import { NO_OUTCOME } from '@/services/complex/evaluate';
import { deMoivre, powerName, wholePower } from '@/services/complex/modes/power';
import { isZero } from '@/services/complex/value';
import { MAX_POWER } from '@/services/expression/complex';
import type { FormulaKind } from '@/services/formula/kinds';
import { readWholeNumber } from '@/services/formula/readNumber';
import { useExpression, useStores } from '@/stores/hooks';

import { Screen } from '../../ui/Screen';
import { colors } from '../../ui/theme';
import { useLayout } from '../../ui/useLayout';
import { ModeHeader } from '../ModeHeader';
import { OperandFields } from '../OperandFields';
import { vectorsOf } from '../plane/vectors';
import { useOperand } from '../useOperand';
import { useTyped } from '../useTyped';
import { ResultActions } from '../values/ResultActions';
import { useStyle } from '../values/useStyle';
import { ValuesCard } from '../values/ValuesCard';
import { WholeNumberField } from '../WholeNumberField';
import { PowerPlot } from './PowerPlot';

const Z = { id: 'z', name: 'z', color: colors.cyan };

export function PowerScreen(): ReactNode {
  const [expression, edit] = useExpression('power');
  const { k, typed } = expression.params;
  const type = useTyped('power');
  const base = useOperand(Z, typed.z, (text) => type({ z: text }));
  const style = useStyle(base.tree);
  const z = base.value;
  const isExponentValid = readWholeNumber(typed.k, 'k', -MAX_POWER, MAX_POWER).error === null;
  const outcome = useMemo(
    () => (z && isExponentValid ? wholePower(z, k) : NO_OUTCOME),
    [z, k, isExponentValid],
  );
  const result = outcome.value;
  // A short screen has room for one field and the result above the keyboard.
  const { isShort } = useLayout();
  const editedKind = useStore(useStores().keyboard, ({ editor }) => editor?.kind);
  const shows = (kind: FormulaKind): boolean => !isShort || (editedKind ?? kind) === kind;

  return (
    <Screen
      header={
        <ModeHeader expression={expression} isComplete={base.tree !== null && isExponentValid} />
      }
      plot={
        <PowerPlot
          z={result && z}
          k={k}
          vectors={vectorsOf([base], powerName(k), result)}
          handles={base.handles}
          style={style}
        />
      }
      below={
        <>
          {shows('complex') && <OperandFields operands={[base]} textById={typed} />}
          {shows('constant') && (
            <WholeNumberField
              name="k"
              min={-MAX_POWER}
              max={MAX_POWER}
              value={k}
              typed={typed.k}
              onChange={(text, value) =>
                edit({ params: { k: value, typed: { ...typed, k: text } } })
              }
            />
          )}
          <ValuesCard
            operands={[base]}
            resultName={powerName(k)}
            outcome={outcome}
            invalidFieldName={isExponentValid ? undefined : 'k'}
            style={style}
          />
          <ResultActions
            working={z && result && !isZero(z) ? () => deMoivre(z, k, result, style) : null}
          />
        </>
      }
    />
  );
}
