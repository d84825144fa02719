import { type ReactNode, useMemo } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import type { Tree } from '@/services/formula/tree';
import { layoutTree } from '@/services/formula/typeset/layoutTree';
import { truncated } from '@/services/formula/typeset/structures';

import { useSize } from '../ui/useSize';
import { Typeset } from './Typeset';

interface Props {
  tree: Tree;
  size: number;
  label?: string;
  testID?: string;
  /** Sets the room that the formula has. */
  style: StyleProp<ViewStyle>;
}

const SMALLEST_FONT_SIZE = 12;

/** A formula of any length in a fixed place: it shrinks while it stays legible, and is then cut. */
export function FittedFormula({ tree, style, ...typeset }: Props): ReactNode {
  const [room, onLayout] = useSize();
  const widthInEms = (room?.width ?? Infinity) / SMALLEST_FONT_SIZE;
  const box = useMemo(() => truncated(layoutTree(tree), widthInEms), [tree, widthInEms]);
  return (
    <View onLayout={onLayout} style={[styles.room, style]}>
      <Typeset box={box} {...typeset} />
    </View>
  );
}

const styles = StyleSheet.create({
  room: { justifyContent: 'center', pointerEvents: 'none' },
});
