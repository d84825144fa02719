import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { FittedFormula } from '../formula/FittedFormula';
import { Row } from '../ui/Row';
import { Text } from '../ui/Text';
import { colors, fonts, radius, space } from '../ui/theme';
import { useLayout } from '../ui/useLayout';
import { isDrawn, type Side, type Sides } from './useSide';

function absenceOf({ formula }: Side): string {
  if (!formula.ok) return 'has an error';
  return formula.tree ? 'is hidden' : 'is empty';
}

function Entry({ side, isRoomy }: { side: Side; isRoomy: boolean }): ReactNode {
  const { name, color, source, formula, isShown } = side;
  return (
    <Row style={[styles.entry, isRoomy ? styles.roomy : styles.half]}>
      <View style={[styles.swatch, { backgroundColor: isDrawn(side) ? color : colors.axis }]} />
      <Text color={color} style={styles.name}>
        {name}
      </Text>
      {isShown && formula.tree ? (
        <FittedFormula
          tree={formula.tree}
          label={source}
          size={isRoomy ? 20 : 17}
          style={styles.formula}
        />
      ) : (
        <Text variant="caption" color={colors.muted}>
          {absenceOf(side)}
        </Text>
      )}
    </Row>
  );
}

export const Legend = memo(function Legend({ sides }: { sides: Sides }): ReactNode {
  const { isWide, isLarge } = useLayout();
  const isRoomy = isWide && isLarge;
  return (
    <View role="group" aria-label="Legend" style={!isRoomy && styles.sideBySide}>
      {sides.map((side) => (
        <Entry key={side.name} side={side} isRoomy={isRoomy} />
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  sideBySide: { flexDirection: 'row', gap: space.md },
  entry: { gap: 6 },
  half: { flex: 1, height: 32 },
  roomy: { height: 48 },
  swatch: { width: 14, height: 3, borderRadius: radius.pill },
  name: { fontFamily: fonts.math, fontSize: 18 },
  formula: { flex: 1, alignSelf: 'stretch' },
});
