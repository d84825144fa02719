import { memo, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { row } from '@/services/formula/typeset/box';
import { integralText, layoutIntegral } from '@/services/formula/typeset/integral';
import { layoutPhrase } from '@/services/formula/typeset/phrase';
import type { Revolution } from '@/services/geometry/solid/revolution';
import {
  type Overlap,
  volumeIntegral,
  type Written,
} from '@/services/geometry/solid/volumeIntegral';

import { Typeset } from '../formula/Typeset';
import { Text } from '../ui/Text';
import { colors } from '../ui/theme';
import { useLayout } from '../ui/useLayout';

interface Props extends Written {
  revolution: Revolution;
}

const SHELL_TITLES: Record<Overlap, string> = {
  none: 'Volume by shells',
  rightHoldsLeft: 'Volume by shells: x < 0 adds nothing new',
  leftHoldsRight: 'Volume by shells: x > 0 adds nothing new',
  partial: 'Volume by shells: h(r) is the height that x = r and x = −r cover together',
};

/** Names the method, over the integral that it gives. A long integral scrolls sideways. */
export const VolumeMethod = memo(function VolumeMethod(props: Props): ReactNode {
  const { revolution, ...written } = props;
  const integral = volumeIntegral(revolution, written);
  const hasTitle = !useLayout().isShort || integral.overlap !== 'none';
  return (
    <>
      {hasTitle && (
        <Text variant="label" color={colors.muted}>
          {revolution.axis === 'x' ? 'Volume by discs' : SHELL_TITLES[integral.overlap]}
        </Text>
      )}
      <ScrollView horizontal tabIndex={0} style={styles.scroll} contentContainerStyle={styles.line}>
        <Typeset
          testID="volume-integral"
          box={row(layoutPhrase(['V = ']), layoutIntegral(integral))}
          label={`V = ${integralText(integral)}`}
        />
      </ScrollView>
    </>
  );
});

const styles = StyleSheet.create({
  scroll: { flexGrow: 0 },
  line: { height: 60, alignItems: 'center' },
});
