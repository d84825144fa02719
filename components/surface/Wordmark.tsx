import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Svg } from 'react-native-svg';

import { useIsTyping } from '@/stores/hooks';

import { GlowPath } from '../plot2d/GlowPath';
import { Row } from '../ui/Row';
import { Text } from '../ui/Text';
import { colors, space } from '../ui/theme';
import { useLayout } from '../ui/useLayout';

/** Heads the empty 3D plot. */
export function Wordmark(): ReactNode {
  const { isShort } = useLayout();
  if (useIsTyping()) return null;
  return (
    <Row style={[styles.wordmark, !isShort && styles.floating]}>
      <View aria-hidden>
        <Svg width={56} height={44}>
          <GlowPath d="M28 22C34 39 42 39 48 22" color={colors.magenta} width={3} />
          <GlowPath d="M8 22C14 5 22 5 28 22" color={colors.cyan} width={3} />
        </Svg>
      </View>
      <Text role="heading" variant="display">
        Sinelight
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  wordmark: { alignSelf: 'center', gap: space.xs, pointerEvents: 'none' },
  floating: { position: 'absolute', top: space.md, zIndex: 1 },
});
