import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { MathBox } from '@/services/formula/typeset/box';
import { formatNumber } from '@/services/numbers/format';

import { Row } from '../ui/Row';
import { Slider, type SliderProps } from '../ui/Slider';
import { FormulaInput } from './FormulaInput';
import { Typeset } from './Typeset';

interface Props extends Omit<SliderProps, 'onChange'> {
  testID?: string;
  symbol?: MathBox;
  /** The field's text, of which `value` is the last good reading. */
  typed: string;
  hasError?: boolean;
  /** Gets what was typed, or the slider's value written out. */
  onChange(typed: string): void;
}

/** A number that can be slid or typed. */
export function SliderField({
  testID,
  symbol,
  typed,
  hasError,
  onChange,
  ...slider
}: Props): ReactNode {
  return (
    <Row>
      {symbol && (
        <View style={styles.symbol}>
          <Typeset box={symbol} size={21} />
        </View>
      )}
      <Slider {...slider} onChange={(value) => onChange(formatNumber(value, 14))} />
      <FormulaInput
        testID={testID}
        label={`${slider.label}, typed`}
        kind="constant"
        value={typed}
        hasError={hasError}
        onChange={onChange}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  symbol: { minWidth: 18 },
});
