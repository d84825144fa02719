import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { layoutPhrase, type Phrase, phraseText } from '@/services/formula/typeset/phrase';
import { centredOnAxis, truncated } from '@/services/formula/typeset/structures';

import { Typeset } from '../formula/Typeset';
import { space } from '../ui/theme';
import { useLayout } from '../ui/useLayout';
import { useSize } from '../ui/useSize';

interface Props {
  phrase: Phrase;
  color: string;
  testID?: string;
}

const SMALLEST_FONT_SIZE = 12;

/** The equation over a view. Its height is fixed, so that the view holds still as it changes. */
export const Caption = memo(function Caption({ phrase, ...typeset }: Props): ReactNode {
  const [room, onLayout] = useSize();
  const size = useLayout().isLarge ? 26 : 18;
  const box = truncated(
    layoutPhrase(phrase, 'inline'),
    (room?.width ?? Infinity) / SMALLEST_FONT_SIZE,
  );
  return (
    <View onLayout={onLayout} style={[styles.caption, { height: 2 * size }]}>
      <Typeset box={centredOnAxis(box)} label={phraseText(phrase)} size={size} {...typeset} />
    </View>
  );
});

const styles = StyleSheet.create({
  caption: { alignItems: 'center', justifyContent: 'center', marginHorizontal: space.sm },
});
