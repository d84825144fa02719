import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ComparableExpression } from '@/services/expression/plots';
import { gap, row } from '@/services/formula/typeset/box';
import { useExpression } from '@/stores/hooks';

import { FieldMessage } from '../formula/FieldMessage';
import { FormulaInput } from '../formula/FormulaInput';
import { Icon } from '../ui/Icon';
import { colors, space, TOUCH_TARGET } from '../ui/theme';
import { Touchable } from '../ui/Touchable';
import type { Side } from './useSide';

interface Props {
  kind: ComparableExpression['kind'];
  side: Side;
}

const PREFIXES = { A: row('A', gap(0.15)), B: row('B', gap(0.2)) };

function placeholderOf({ kind, side }: Props): string {
  const letter = side.name === 'A' ? 'f' : 'g';
  if (kind === 'explicit2d') return `Type ${letter}(x)`;
  return `Type ${kind === 'implicit2d' ? letter.toUpperCase() : letter}(x, y)`;
}

export function SideField({ kind, side }: Props): ReactNode {
  const { name, color, formula, isShown, setIsShown } = side;
  const [{ source }, edit] = useExpression(side.slot);
  const eye = (
    <Touchable
      role="switch"
      aria-label={`Show ${name}`}
      aria-checked={isShown}
      onPress={() => setIsShown(!isShown)}
      style={styles.eye}
    >
      <Icon
        name={isShown ? 'eye-outline' : 'eye-off-outline'}
        color={isShown ? colors.text : colors.muted}
      />
    </Touchable>
  );
  return (
    <View>
      <FormulaInput
        testID={`field-${name.toLowerCase()}`}
        label={`Formula ${name}`}
        kind={kind}
        value={source}
        prefix={PREFIXES[name]}
        color={color}
        placeholder={placeholderOf({ kind, side })}
        hasError={formula.error !== null}
        accessory={eye}
        onChange={(typed) => edit({ source: typed })}
      />
      <View style={styles.message}>
        <FieldMessage isCompact error={formula.error} typed={side.source} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  eye: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
  },
  message: { minHeight: space.sm },
});
