import { createContext, type ReactNode, useEffect, useRef, useState } from 'react';
import { ScrollView, type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { space } from './theme';
import { useSize } from './useSize';

/** Lets the field being edited say so, and null when it no longer is. */
export const RevealContext = createContext<(field: View | null) => void>(() => {});

/** Room for a field's message. */
const REVEALED_BELOW = 40;

interface Props {
  /** How readily it gives up height beside its siblings. It does so last while it is typed in. */
  flexShrink: number;
  style?: StyleProp<ViewStyle>;
  contentStyle?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Controls that scroll when they run out of room, keeping the field being edited in view. */
export function ControlScroll({ flexShrink, style, contentStyle, children }: Props): ReactNode {
  const scroll = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const [field, setField] = useState<View | null>(null);
  const [size, onLayout] = useSize();

  useEffect(() => {
    if (!field || !size || !content.current) return;
    field.measureLayout(content.current, (_left, top, _width, height) => {
      const hidden = top + height + REVEALED_BELOW - size.height;
      scroll.current?.scrollTo({ y: Math.max(Math.min(hidden, top), 0), animated: false });
    });
  }, [field, size]);

  return (
    <ScrollView
      ref={scroll}
      onLayout={onLayout}
      keyboardShouldPersistTaps="always"
      alwaysBounceVertical={false}
      style={[styles.scroll, { flexShrink: field ? 1 : flexShrink }, style]}
    >
      <View ref={content} collapsable={false} style={[styles.content, contentStyle]}>
        <RevealContext value={setField}>{children}</RevealContext>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroll: { flexGrow: 0 },
  content: { gap: space.sm, paddingHorizontal: space.lg },
});
