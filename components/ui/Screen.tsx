import { type ReactNode, useId } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { clamp } from '@/services/numbers/clamp';
import { useIsTyping } from '@/stores/hooks';

import { FormulaKeyboard, KeyboardHostContext } from '../formula/keyboard/FormulaKeyboard';
import { ControlScroll } from './ControlScroll';
import { colors, space } from './theme';
import { ToastOutlet } from './ToastOutlet';
import { useLayout } from './useLayout';
import { useScreenMargins } from './useScreenMargins';

interface Props {
  header?: ReactNode;
  above?: ReactNode;
  plot: ReactNode;
  below?: ReactNode;
  /** Keeps the controls above and below the plot on a wide screen too. */
  isStacked?: boolean;
}

/**
 * The layout of every plot screen. On a phone the controls sit above and below the plot; on a wide
 * screen they form a column beside it. Only styles differ, so turning the device remounts nothing.
 */
export function Screen({ header, above, plot, below, isStacked }: Props): ReactNode {
  const hostId = useId();
  const isTyping = useIsTyping(hostId);
  const { width, height } = useWindowDimensions();
  const { isShort, ...layout } = useLayout();
  const isWide = layout.isWide && !isStacked;
  const margins = useScreenMargins();

  const columnWidth = clamp(width * 0.44, 300, 400);
  const column = isWide && { width: columnWidth };
  const plotPlace = isWide
    ? [styles.plotBeside, { left: columnWidth }]
    : [styles.plotBetween, { minHeight: Math.ceil(height / (isTyping ? 5 : 3)) }];

  return (
    <KeyboardHostContext value={hostId}>
      <View role="main" style={[styles.screen, margins, isTyping && styles.withKeyboard]}>
        {header && (
          <View style={[styles.header, column, isTyping && isShort && styles.hidden]}>
            {header}
          </View>
        )}
        {above && (
          <ControlScroll flexShrink={100} style={column}>
            {above}
          </ControlScroll>
        )}
        <View style={plotPlace}>
          <View style={styles.plot}>{plot}</View>
          <ToastOutlet edge="top" />
        </View>
        {below && (
          <ControlScroll
            flexShrink={10_000}
            style={column}
            contentStyle={isWide ? styles.belowInColumn : styles.belowPlot}
          >
            {below}
          </ControlScroll>
        )}
        <View style={[styles.keyboard, column]}>
          <FormulaKeyboard />
        </View>
      </View>
    </KeyboardHostContext>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, paddingTop: space.md },
  // FormulaKeyboard applies the bottom inset as its own padding.
  withKeyboard: { marginBottom: 0 },
  header: { paddingHorizontal: space.lg, paddingBottom: space.sm },
  hidden: { display: 'none' },
  plot: { flex: 1, zIndex: 0 },
  plotBetween: { flex: 1 },
  plotBeside: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    borderLeftWidth: 1,
    borderColor: colors.line,
  },
  belowPlot: { paddingVertical: space.sm },
  belowInColumn: { paddingBottom: space.lg },
  keyboard: { marginTop: 'auto' },
});
