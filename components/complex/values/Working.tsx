import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { type Chain, piecesOf, type WorkingSection } from '@/services/complex/writing/working';

import { TypesetPhrase } from '../../formula/TypesetPhrase';
import { Card } from '../../ui/Card';
import { colors, space } from '../../ui/theme';

function ChainView({ chain, isStacked }: { chain: Chain; isStacked?: boolean }): ReactNode {
  const pieces = piecesOf(chain);
  const endsInResult = isStacked || chain.subject !== undefined;
  return (
    <View style={isStacked ? styles.stack : styles.line}>
      {pieces.map((phrase, index) => (
        <TypesetPhrase
          key={index}
          phrase={phrase}
          isCentred={!isStacked}
          size={19}
          color={endsInResult && index === pieces.length - 1 ? colors.lime : colors.text}
        />
      ))}
    </View>
  );
}

export function Working({ sections }: { sections: WorkingSection[] }): ReactNode {
  return sections.map(({ title, chains, isStacked }) => (
    <Card key={title} testID="working" title={title}>
      {chains.map((chain, index) => (
        <ChainView key={index} chain={chain} isStacked={isStacked} />
      ))}
    </Card>
  ));
}

const styles = StyleSheet.create({
  stack: { gap: space.sm },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 2,
    rowGap: space.sm,
  },
});
