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

/** Beyond this many characters, the two forms side by side would be too small to read. */
const LONGEST_PAIR = 26;

function Forms({ value, color, style, isResult }: Props & { value: ComplexValue }): ReactNode {
  const rect = rectForm(value, style);
  const polar = polarForm(value, style);
  const isLong =
    phraseText([...rect.phrase, ...polar.phrase]).replace(/[ ()]/g, '').length > LONGEST_PAIR;
  const size = (isResult ? 21 : 17) - (isLong ? 2 : 0);

  function show({ phrase, decimal }: Form, testID: string): ReactNode {
    const look = isResult ? { testID, color } : {};
    return (
      <>
        <TypesetPhrase
          {...look}
          phrase={phrase}
          size={size}
          fractions={isResult && !isLong ? 'stacked' : 'inline'}
        />
        {decimal && (
          <TypesetPhrase phrase={decimal} size={isResult ? 14 : 12} color={colors.muted} />
        )}
      </>
    );
  }

  return (
    <View style={isLong ? styles.oneAboveOther : styles.sideBySide}>
      <View style={isLong ? styles.line : styles.column}>{show(rect, 'result-rect')}</View>
      <View style={isLong ? styles.line : [styles.column, styles.atRight]}>
        {show(polar, 'result-polar')}
        {isZero(value) && (
          <Text variant="tiny" color={colors.muted}>
            no angle
          </Text>
        )}
      </View>
    </View>
  );
}

/** A number in a + bi form and in polar form, each with its decimal. */
export const ValueRow = memo(function ValueRow(props: Props): ReactNode {
  const { name, color, value, style, isResult } = props;
  const height = useRowHeight(isResult);
  useAnnouncement(
    isResult && value ? `${name} is ${phraseText(rectForm(value, style).phrase)}` : null,
  );

  return (
    <Row role={isResult ? 'status' : undefined} style={{ height }}>
      <View style={styles.name}>
        <TypesetPhrase phrase={[name]} size={17} color={color} />
      </View>
      {value ? (
        <Forms {...props} value={value} />
      ) : (
        <Text variant="caption" color={colors.muted}>
          No value
        </Text>
      )}
    </Row>
  );
});

const styles = StyleSheet.create({
  name: { minWidth: 50 },
  sideBySide: {
    flex: 1,
    height: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space.lg,
  },
  column: { flexShrink: 1, maxHeight: '100%' },
  atRight: { alignItems: 'flex-end' },
  oneAboveOther: { flex: 1, height: '100%' },
  line: {
    height: '50%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space.sm,
  },
});
