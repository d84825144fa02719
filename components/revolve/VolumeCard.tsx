import { type ReactNode, useMemo } from 'react';
import { StyleSheet } from 'react-native';

import type { Tree } from '@/services/formula/tree';
import type { Ends } from '@/services/geometry/solid/readInterval';
import type { Revolution } from '@/services/geometry/solid/revolution';
import { volumeOf } from '@/services/geometry/solid/volume';

import { useParsed } from '../formula/useFormula';
import { Card } from '../ui/Card';
import { Text } from '../ui/Text';
import { colors, space } from '../ui/theme';
import { useIsCramped } from '../ui/useIsCramped';
import { useLayout } from '../ui/useLayout';
import { VolumeMethod } from './VolumeMethod';
import { VolumeValue } from './VolumeValue';

interface Props {
  revolution: Revolution | null;
  curve: Tree | null;
  typed: Ends<string>;
  /** What the user must do before there is a volume, if anything. */
  needs: string | null;
}

export function VolumeCard({ revolution, curve, typed, needs }: Props): ReactNode {
  const { isShort } = useLayout();
  const isCramped = useIsCramped();
  const a = useParsed(typed.a, 'constant').tree;
  const b = useParsed(typed.b, 'constant').tree;
  const volume = useMemo(() => revolution && volumeOf(revolution), [revolution]);
  const isReady = !needs && revolution && volume !== null && curve && a && b;
  return (
    <Card style={[styles.card, isShort && styles.short, isCramped && styles.cramped]}>
      {isReady ? (
        <>
          {!isCramped && <VolumeMethod revolution={revolution} curve={curve} a={a} b={b} />}
          <VolumeValue volume={volume} />
        </>
      ) : (
        <Text color={colors.muted} style={styles.waiting}>
          {needs}, and the volume appears here.
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { minHeight: 142, gap: 0, justifyContent: 'center', paddingBottom: space.xs },
  short: { minHeight: 108, paddingTop: 0, paddingBottom: 0 },
  cramped: { minHeight: 48, paddingTop: 0, paddingBottom: 0 },
  waiting: { textAlign: 'center' },
});
