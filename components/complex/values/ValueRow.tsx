import { memo, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { type ComplexValue, isZero } from '@/services/complex/value';
import { type Form, polarForm, rectForm, type Style } from '@/services/complex/writing/writeValue';
import { phraseText } from '@/services/formula/typeset/phrase';

import { TypesetPhrase } from '../../formula/TypesetPhrase';
import { Row } from '../../ui/Row';
import { Text } from '../../ui/Text';
import { colors, MAX_FONT_SCALE, space } from '../../ui/theme';
import { useAnnouncement } from '../../ui/useAnnouncement';

interface Props {
  name: string;
  color: string;
  value: ComplexValue | null;
  style: Style;
  isResult?: boolean;
}

/** Rows keep one height whatever they hold, so that the plot never moves under a dragging finger. */
export function useRowHeight(isResult?: boolean): number {
  return (isResult ? 62 : 36) * Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
}

/** A number in a + bi form and in polar form, each above its decimal. */
export const ValueRow = memo(function ValueRow({
  name,
  color,
  value,
  style,
  isResult,
}: Props): ReactNode {
  const height = useRowHeight(isResult);
  const rect = value && rectForm(value, style);
  useAnnouncement(isResult && rect ? `${name} is ${phraseText(rect.phrase)}` : null);

  function show({ phrase, decimal }: Form, testID: string): ReactNode {
    return (
      <>
        {isResult ? (
          <TypesetPhrase testID={testID} phrase={phrase} size={21} color={color} />
        ) : (
          <TypesetPhrase phrase={phrase} size={17} fractions="inline" />
        )}
        {decimal && (
          <TypesetPhrase phrase={decimal} size={isResult ? 14 : 12} color={colors.muted} />
        )}
      </>
    );
  }

  return (
    <Row role={isResult ? 'status' : undefined} style={{ height }}>
      <View style={styles.name}>
        <TypesetPhrase phrase={[name]} size={17} color={color} />
      </View>
      {value && rect ? (
        <Row style={styles.forms}>
          <View style={styles.form}>{show(rect, 'result-rect')}</View>
          <View style={[styles.form, styles.polar]}>
            {show(polarForm(value, style), 'result-polar')}
            {isZero(value) && (
              <Text variant="tiny" color={colors.muted}>
                no angle
              </Text>
            )}
          </View>
        </Row>
      ) : (
        <Text variant="caption" color={colors.muted}>
          No value
        </Text>
      )}
    </Row>
  );
});

const styles = StyleSheet.create({
  name: { minWidth: 48 },
  forms: { flex: 1, height: '100%', justifyContent: 'space-between', gap: space.lg },
  form: { flexShrink: 1, maxHeight: '100%' },
  polar: { alignItems: 'flex-end' },
});
