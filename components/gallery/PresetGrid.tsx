import {
  memo,
  type ReactNode,
  startTransition,
  useCallback,
  useEffect,
  useLayoutEffect,
  useRef,
  useState,
} from 'react';
import { Keyboard, ScrollView, StyleSheet, View } from 'react-native';

import { type Preset, PRESETS } from '@/services/presets/presets';

import { useOpenPlot } from '../navigation/useOpenPlot';
import { space } from '../ui/theme';
import { useLayout } from '../ui/useLayout';
import { PresetCard } from './PresetCard';

interface Props {
  /** Memoise it: a new array starts the grid from its top. */
  shown: Preset[];
  width: number;
}

const MARGIN = space.lg;
const GAP = space.md;
const NARROWEST_CARD = { phone: 156, tablet: 186 };
const FEWEST_COLUMNS = 2;
const FIRST_ROWS = 4;

/** Counts up to every preset, a row each frame, so that the tab opens after one screenful. */
function useMountedCount(columns: number): number {
  const [count, setCount] = useState(FIRST_ROWS * columns);
  useEffect(() => {
    if (count >= PRESETS.length) return;
    const frame = requestAnimationFrame(() => startTransition(() => setCount(count + columns)));
    return () => cancelAnimationFrame(frame);
  }, [count, columns]);
  return count;
}

/** Each card is built once and then only hidden, so scrolling and searching build nothing. */
export const PresetGrid = memo(function PresetGrid({ shown, width }: Props): ReactNode {
  const scroll = useRef<ScrollView>(null);
  const openPlot = useOpenPlot();
  const narrowest = useLayout().isLarge ? NARROWEST_CARD.tablet : NARROWEST_CARD.phone;
  const room = width - 2 * MARGIN + GAP;
  const columns = Math.max(Math.floor(room / (narrowest + GAP)), FEWEST_COLUMNS);
  const cardWidth = Math.floor(room / columns - GAP);
  const mountedCount = useMountedCount(columns);

  const open = useCallback(
    ({ expression }: Preset) => {
      Keyboard.dismiss();
      openPlot({ expression, compareWith: null });
    },
    [openPlot],
  );

  useLayoutEffect(() => {
    scroll.current?.scrollTo({ y: 0, animated: false });
  }, [shown]);

  return (
    <ScrollView
      ref={scroll}
      // In a browser, keyboardDismissMode would also end a search whose results scroll to the top.
      onScrollBeginDrag={() => Keyboard.dismiss()}
      keyboardShouldPersistTaps="handled"
      style={shown.length === 0 && styles.hidden}
      // The right margin is left to a desktop's scroll bar, less a point for rounding.
      contentContainerStyle={[styles.grid, { width: width - MARGIN + 1 }]}
    >
      {PRESETS.slice(0, mountedCount).map((preset) => (
        <View key={preset.id} style={!shown.includes(preset) && styles.hidden}>
          <PresetCard preset={preset} width={cardWidth} onOpen={open} />
        </View>
      ))}
    </ScrollView>
  );
});

const styles = StyleSheet.create({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: GAP,
    paddingLeft: MARGIN,
    paddingTop: 2,
    paddingBottom: MARGIN,
  },
  hidden: { display: 'none' },
});
