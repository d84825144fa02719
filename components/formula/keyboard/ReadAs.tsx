import { type ReactNode, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { hasAngleInRadians } from '@/services/formula/angles';
import { toText } from '@/services/formula/toText';
import type { Editor } from '@/stores/keyboardStore';

import { Row } from '../../ui/Row';
import { Text } from '../../ui/Text';
import { colors, TOUCH_TARGET } from '../../ui/theme';
import { FittedFormula } from '../FittedFormula';

/** Shows how the text being typed was understood. */
export function ReadAs({ kind, parsed: { tree } }: Pick<Editor, 'kind' | 'parsed'>): ReactNode {
  const label = useMemo(() => (tree ? toText(tree) : ''), [tree]);
  if (!tree) return <View style={styles.line} />;
  return (
    <Row style={styles.line}>
      <View>
        <Text variant="caption" color={colors.muted}>
          Read as
        </Text>
        {kind === 'complex' && hasAngleInRadians(tree) && (
          <Text variant="tiny" color={colors.amber}>
            in radians
          </Text>
        )}
      </View>
      <FittedFormula testID="read-as" tree={tree} label={label} size={19} style={styles.formula} />
    </Row>
  );
}

const styles = StyleSheet.create({
  line: { flex: 1 },
  formula: { flex: 1, height: TOUCH_TARGET },
});
