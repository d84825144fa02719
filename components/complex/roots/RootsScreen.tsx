import { type ReactNode, useDeferredValue, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { rootName, rootsOfUnity } from '@/services/complex/modes/rootsOfUnity';
import { MAX_ROOTS } from '@/services/expression/complex';
import { readWholeNumber } from '@/services/formula/readNumber';
import { useExpression } from '@/stores/hooks';

import { Row } from '../../ui/Row';
import { Screen } from '../../ui/Screen';
import { useIsCramped } from '../../ui/useIsCramped';
import { ModeHeader } from '../ModeHeader';
import { AngleButton } from '../values/AngleButton';
import { useStyle } from '../values/useStyle';
import { ValuesCard } from '../values/ValuesCard';
import { WholeNumberField } from '../WholeNumberField';
import { RootList } from './RootList';
import { RootsPlot } from './RootsPlot';

export function RootsScreen(): ReactNode {
  const [expression, edit] = useExpression('roots');
  const { n, typed } = expression.params;
  const style = useStyle();
  const isCramped = useIsCramped();
  const roots = useMemo(() => rootsOfUnity(n), [n]);
  // Typesetting every root would hold up a moving slider.
  const [beforeSliding, setBeforeSliding] = useState<typeof roots | null>(null);
  const listed = useDeferredValue(beforeSliding ?? roots);
  const [tapped, setTapped] = useState(0);
  const chosen = tapped < n ? tapped : 0;
  const isCountValid = readWholeNumber(typed.n, 'n', 1, MAX_ROOTS).error === null;

  return (
    <Screen
      header={<ModeHeader expression={expression} isComplete={isCountValid} />}
      plot={
        <View style={[styles.plot, !isCountValid && styles.stale]}>
          <RootsPlot roots={roots} chosen={chosen} style={style} onChoose={setTapped} />
        </View>
      }
      below={
        <>
          <Row style={styles.settings}>
            <View style={styles.slider}>
              <WholeNumberField
                name="n"
                min={1}
                max={MAX_ROOTS}
                value={n}
                typed={typed.n}
                onSlidingChange={(isSliding) => setBeforeSliding(isSliding ? roots : null)}
                onChange={(text, value) => edit({ params: { n: value, typed: { n: text } } })}
              />
            </View>
            <View>
              <AngleButton />
            </View>
          </Row>
          <ValuesCard
            operands={[]}
            resultName={rootName(chosen)}
            outcome={{ value: isCountValid ? roots[chosen] : null, fault: null }}
            invalidFieldName={isCountValid ? undefined : 'n'}
            style={style}
          />
          {!isCramped && (
            <RootList
              roots={listed}
              isStale={listed !== roots || !isCountValid}
              chosen={chosen}
              style={style}
              onChoose={setTapped}
            />
          )}
        </>
      }
    />
  );
}

const styles = StyleSheet.create({
  plot: { flex: 1 },
  stale: { opacity: 0.3 },
  settings: { alignItems: 'flex-start' },
  slider: { flex: 1 },
});
