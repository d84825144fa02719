import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { readNumber, requireValue } from '@/services/formula/readNumber';
import { variable } from '@/services/formula/typeset/structures';
import { spanError } from '@/services/geometry/limits';
import { coordinateLabel } from '@/services/geometry/ticks';
import type { Bounds } from '@/services/geometry/types';
import { spansOf } from '@/services/geometry/viewport';

import { FieldMessage } from '../formula/FieldMessage';
import { FormulaInput } from '../formula/FormulaInput';
import { Button } from '../ui/Button';
import { Row } from '../ui/Row';
import { Sheet } from '../ui/Sheet';

interface Props {
  bounds: Bounds;
  /** The screen's own setting, shown below the bounds. */
  children: ReactNode;
  hasOtherError?: boolean;
  onEdit?(): void;
  onApply(bounds: Bounds): void;
  onClose(): void;
}

type Edits = Partial<Record<keyof Bounds, string>>;

const AXES = ['x', 'y'] as const;

/** An end that was not edited keeps its full value, though it is shown rounded. */
function readAxis(axis: 'x' | 'y', bounds: Bounds, edits: Edits) {
  const [min, max] = (['Min', 'Max'] as const).map((side) => {
    const key = `${axis}${side}` as const;
    const name = `${axis} ${side.toLowerCase()}`;
    const edit = edits[key];
    const { value, error } =
      edit === undefined
        ? { value: bounds[key], error: null }
        : requireValue(readNumber(edit), name);
    return {
      key,
      name,
      symbol: variable(axis, side.toLowerCase()),
      text: edit ?? coordinateLabel(bounds[key], spansOf(bounds)[axis] / 1e4),
      value: value ?? NaN,
      error,
    };
  });
  const ofSpan =
    min.error || max.error ? null : spanError(min.value, max.value, min.name, max.name);
  return [min, max].map((end) => ({ ...end, error: end.error ?? ofSpan }));
}

/** Sets a surface's domain, or a 2D plot's window. */
export function DomainSheet({
  bounds,
  children,
  hasOtherError,
  onEdit,
  onApply,
  onClose,
}: Props): ReactNode {
  const [edits, setEdits] = useState<Edits>({});
  const [x, y] = AXES.map((axis) => readAxis(axis, bounds, edits));
  const hasError = hasOtherError || [...x, ...y].some(({ error }) => error);

  function edit(key: keyof Bounds, text: string): void {
    setEdits((earlier) => ({ ...earlier, [key]: text }));
    onEdit?.();
  }

  function apply(): void {
    onApply({ xMin: x[0].value, xMax: x[1].value, yMin: y[0].value, yMax: y[1].value });
    onClose();
  }

  const buttons = (
    <>
      <Button label="Cancel" stretches onPress={onClose} />
      <Button label="Apply" variant="primary" stretches disabled={hasError} onPress={apply} />
    </>
  );
  return (
    <Sheet title="Domain" footer={buttons} onClose={onClose}>
      <View>
        {[x, y].map((ends) => (
          <View key={ends[0].key}>
            <Row>
              {ends.map(({ key, name, symbol, text, error }) => (
                <FormulaInput
                  key={key}
                  label={name}
                  kind="constant"
                  prefix={symbol}
                  value={text}
                  hasError={error !== null}
                  onChange={(typed) => edit(key, typed)}
                />
              ))}
            </Row>
            <FieldMessage error={ends[0].error ?? ends[1].error} />
          </View>
        ))}
        {children}
      </View>
    </Sheet>
  );
}
