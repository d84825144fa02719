import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { cartesianEquation, complexEquation } from '@/services/complex/modes/locus';
import { readLocusField, readRadius } from '@/services/complex/modes/locusFields';
import { fromParts } from '@/services/complex/value';
import { italic, row } from '@/services/formula/typeset/box';
import { phraseText } from '@/services/formula/typeset/phrase';
import { useExpression } from '@/stores/hooks';

import { FieldMessage } from '../../formula/FieldMessage';
import { FormulaInput } from '../../formula/FormulaInput';
import { TypesetPhrase } from '../../formula/TypesetPhrase';
import { useParsed } from '../../formula/useFormula';
import { Card } from '../../ui/Card';
import { Row } from '../../ui/Row';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { colors, space } from '../../ui/theme';
import { ModeHeader } from '../ModeHeader';
import { useTyped } from '../useTyped';
import { useStyle } from '../values/useStyle';
import { LocusPlot } from './LocusPlot';

const FIELDS = [
  { name: 're', label: 'Real part of α', prefix: row('Re ', italic('α')), color: colors.magenta },
  {
    name: 'im',
    label: 'Imaginary part of α',
    prefix: row('Im ', italic('α')),
    color: colors.magenta,
  },
  { name: 'r', label: 'Radius r', prefix: italic('r'), color: colors.lime },
] as const;

export function LocusScreen(): ReactNode {
  const [expression] = useExpression('locus');
  const { typed } = expression.params;
  const type = useTyped('locus');
  const re = useParsed(typed.re, 'constant');
  const im = useParsed(typed.im, 'constant');
  const r = useParsed(typed.r, 'constant');
  const style = useStyle(re.tree, im.tree, r.tree);
  const readings = {
    re: readLocusField(re, 'Re α'),
    im: readLocusField(im, 'Im α'),
    r: readRadius(r),
  };
  const centre =
    readings.re.value && readings.im.value && fromParts(readings.re.value, readings.im.value);
  const radius = readings.r.value;
  const equations =
    centre &&
    radius &&
    [complexEquation, cartesianEquation].map((write) => write(centre, radius, style));
  const error = readings.re.error ?? readings.im.error ?? readings.r.error;

  return (
    <Screen
      header={<ModeHeader expression={expression} isComplete={equations !== null} />}
      plot={
        <LocusPlot
          circle={centre && { centre, radius }}
          description={equations ? `Locus ${phraseText(equations[0])}` : 'Complex plane'}
          style={style}
          onCentreChange={type}
        />
      }
      below={
        <>
          <View>
            <Row>
              {FIELDS.map(({ name, ...field }) => (
                <FormulaInput
                  key={name}
                  {...field}
                  testID={`field-${name}`}
                  kind="constant"
                  value={typed[name]}
                  hasError={readings[name].error !== null}
                  onChange={(text) => type({ [name]: text })}
                />
              ))}
            </Row>
            <FieldMessage isCompact error={error} />
          </View>
          <Card
            title={radius?.value === 0 ? 'The single point α' : 'All points at distance r from α'}
            style={styles.card}
          >
            <View role="status" style={styles.equations}>
              {equations?.map((phrase, index) => (
                <TypesetPhrase
                  key={index}
                  phrase={phrase}
                  size={21}
                  color={index === 0 ? colors.cyan : colors.text}
                />
              ))}
              {!equations && (
                <Text color={colors.muted}>Give α and r values to see the equations.</Text>
              )}
            </View>
          </Card>
        </>
      }
    />
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingBottom: space.xs },
  equations: { height: 88, justifyContent: 'space-evenly' },
});
