import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { numeral } from '@/services/formula/build';
import { row } from '@/services/formula/typeset/box';
import { layoutTree } from '@/services/formula/typeset/layoutTree';
import { centredOnAxis } from '@/services/formula/typeset/structures';
import { multipleOfPi } from '@/services/geometry/solid/multipleOfPi';
import type { Volume } from '@/services/geometry/solid/volume';
import type { NoIntegral } from '@/services/integration/integrate';

import { Typeset } from '../formula/Typeset';
import { TypesetPhrase } from '../formula/TypesetPhrase';
import { Row } from '../ui/Row';
import { Text } from '../ui/Text';
import { colors, space } from '../ui/theme';
import { useAnnouncement } from '../ui/useAnnouncement';

const FIGURES = 6;
const VALUE_SIZE = 26;

const REASONS: Record<NoIntegral, { verdict: string; cause: string }> = {
  divergent: { verdict: 'No finite volume', cause: 'The integral diverges' },
  undefined: { verdict: 'No volume', cause: 'The curve is undefined on part of the interval' },
  unsettled: {
    verdict: 'No volume found',
    cause: 'The integral does not settle to six figures',
  },
};

function Reason({ verdict, cause }: (typeof REASONS)[NoIntegral]): ReactNode {
  useAnnouncement(`${verdict}. ${cause}`);
  return (
    <View testID="volume">
      <Text variant="strong" color={colors.amber}>
        {verdict}
      </Text>
      <Text variant="caption" color={colors.muted}>
        {cause}
      </Text>
    </View>
  );
}

function Figure({ value }: { value: number }): ReactNode {
  const digits = value === 0 ? '0' : value.toPrecision(FIGURES);
  const label = `≈${digits.replace(/e\+?/, '×10^')}`;
  const inPi = multipleOfPi(value);
  useAnnouncement(`Volume ${label}`);
  return (
    <Row style={styles.figure}>
      <TypesetPhrase isCentred phrase={['V']} size={VALUE_SIZE} color={colors.lime} />
      <Typeset
        testID="volume"
        box={centredOnAxis(row('≈ ', layoutTree(numeral(digits))))}
        label={label}
        size={VALUE_SIZE}
        color={colors.lime}
      />
      {inPi && (
        <Row style={styles.match}>
          <Text variant="caption" color={colors.muted}>
            matches
          </Text>
          <TypesetPhrase isCentred phrase={[inPi]} fractions="inline" />
        </Row>
      )}
    </Row>
  );
}

/** The volume to six figures, or why there is none. */
export function VolumeValue({ volume }: { volume: Volume }): ReactNode {
  return (
    <View role="status" style={styles.value}>
      {typeof volume === 'number' ? <Figure value={volume} /> : <Reason {...REASONS[volume]} />}
    </View>
  );
}

const styles = StyleSheet.create({
  value: { minHeight: 46, justifyContent: 'center' },
  figure: { gap: space.xs / 2 },
  match: { flexShrink: 1, gap: space.xs, marginLeft: 'auto', paddingLeft: space.sm },
});
