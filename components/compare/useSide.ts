import { useMemo, useState } from 'react';

import type { ParseResult } from '@/services/formula/parse';
import { useExpression } from '@/stores/hooks';

import { useParsed, useSettled } from '../formula/useFormula';
import { colors } from '../ui/theme';

const IDENTITIES = {
  A: { slot: 'compareA', color: colors.cyan },
  B: { slot: 'compareB', color: colors.magenta },
} as const;

/** One of the two compared formulas, as it is plotted. It does not change with each key. */
export interface Side {
  name: 'A' | 'B';
  slot: 'compareA' | 'compareB';
  color: string;
  source: string;
  formula: ParseResult;
  isShown: boolean;
  setIsShown(isShown: boolean): void;
}

export type Sides = [a: Side, b: Side];

export function useSide(name: Side['name']): Side {
  const { slot, color } = IDENTITIES[name];
  const [{ kind }] = useExpression('compareA');
  const [expression] = useExpression(slot);
  const source = useSettled(expression.source);
  const formula = useParsed(source, kind);
  const [isShown, setIsShown] = useState(true);
  return useMemo(
    () => ({ name, slot, color, source, formula, isShown, setIsShown }),
    [name, slot, color, source, formula, isShown],
  );
}

export function isDrawn({ isShown, formula }: Side): boolean {
  return isShown && formula.compiled !== null;
}

/** What a screen reader calls the picture. */
export function describeSides(sides: Sides): string {
  const drawn = sides.filter(isDrawn).map(({ name, source }) => `${name}: ${source.trim()}`);
  return drawn.length > 0 ? `Graph of ${drawn.join(' and ')}` : 'Empty graph';
}

/** What the user must do before both formulas can be used, if anything. */
export function whatSidesNeed(sides: Sides): string | null {
  const unready = sides.find(({ formula }) => !formula.tree);
  if (!unready) return null;
  return `${unready.formula.ok ? 'Type' : 'Fix'} formula ${unready.name}`;
}
