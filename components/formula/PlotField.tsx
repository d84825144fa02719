import type { ReactNode } from 'react';

import type { ComparableExpression } from '@/services/expression/plots';
import type { FormulaError } from '@/services/formula/parse';
import { gap, italic, row } from '@/services/formula/typeset/box';
import { useIsTyping } from '@/stores/hooks';

import type { FieldMessageProps } from './FieldMessage';
import { FormulaField } from './FormulaField';

interface Props extends Pick<FieldMessageProps, 'offer'> {
  expression: Pick<ComparableExpression, 'kind' | 'source'>;
  error: FormulaError | null;
  onChange(source: string): void;
}

const LOOKS = {
  surface3d: { prefix: row(italic('z'), ' ='), placeholder: 'Type f(x, y)' },
  explicit2d: { prefix: row(italic('y'), ' ='), placeholder: 'Type f(x)' },
  implicit2d: { prefix: row('0 ='), placeholder: 'Type F(x, y)' },
};

const NO_PREFIX = gap(0);

/** The formula of the 3D or 2D tab. */
export function PlotField({
  expression: { kind, source },
  error,
  offer,
  onChange,
}: Props): ReactNode {
  const { prefix, placeholder } = LOOKS[kind];
  // Typesetting drops a leading "y =", but never one side of an implicit equation.
  const showsOwnLeftSide =
    (useIsTyping() || error !== null || kind === 'implicit2d') && source.includes('=');
  return (
    <FormulaField
      testID="field-formula"
      label="Formula"
      kind={kind}
      value={source}
      prefix={showsOwnLeftSide ? NO_PREFIX : prefix}
      placeholder={placeholder}
      error={error}
      offer={offer}
      onChange={onChange}
    />
  );
}
