import { useMemo, useState } from 'react';

import { evaluateComplex, type Outcome } from '@/services/complex/evaluate';
import { pointOf } from '@/services/complex/value';
import { dragText } from '@/services/complex/writing/dragText';
import { polarSpellingOf } from '@/services/complex/writing/typedForms';
import type { ParseResult } from '@/services/formula/parse';

import { useParsed, useSettled } from '../formula/useFormula';
import type { Handle } from './plane/ComplexPlane';
import { useStyle } from './values/useStyle';

interface Identity {
  id: string;
  name: string;
  color: string;
}

/** A typed or dragged complex number. It omits the text, so a keystroke does not redraw the plot. */
export interface Operand extends Identity, Outcome, Pick<ParseResult, 'tree' | 'error'> {
  /** None while it has no value. */
  handles: Handle[];
  onChange(text: string): void;
}

export function useOperand(
  identity: Identity,
  text: string,
  onChange: (text: string) => void,
): Operand {
  const settings = useStyle();
  const [dragged, setDragged] = useState<string>();
  const settled = useSettled(text);
  // A drag shows at once, even while the keyboard is up.
  const { tree, error } = useParsed(text === dragged ? text : settled, 'complex');
  const { value, fault } = useMemo(() => evaluateComplex(tree), [tree]);

  const onMove: Handle['onMove'] = (to, pixel) => {
    const next = dragText(to, pixel, polarSpellingOf(tree), settings);
    setDragged(next);
    onChange(next);
  };
  const handles = value ? [{ ...identity, point: pointOf(value), onMove }] : [];
  return { ...identity, tree, error, value, fault, handles, onChange };
}
