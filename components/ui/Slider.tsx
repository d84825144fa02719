import NativeSlider from '@react-native-community/slider';
import { type KeyboardEvent, type ReactNode, useState } from 'react';
import { type AccessibilityActionEvent, StyleSheet, View } from 'react-native';

import { clamp } from '@/services/numbers/clamp';
import { formatNumber } from '@/services/numbers/format';
import { roundToStep } from '@/services/numbers/round';
import { useStores } from '@/stores/hooks';

import { colors, TOUCH_TARGET } from './theme';

export interface SliderProps {
  label: string;
  /** May lie beyond the ends or between steps; the thumb then rests at the nearest step. */
  value: number;
  /** A multiple of `step`, as is `max`. */
  min: number;
  max: number;
  step: number;
  onChange(value: number): void;
  /** Told when the thumb is taken and let go. */
  onSlidingChange?(isSliding: boolean): void;
}

const NOTCHES_BY_KEY: Record<string, number | undefined> = {
  ArrowLeft: -1,
  ArrowDown: -1,
  ArrowRight: 1,
  ArrowUp: 1,
  PageDown: -10,
  PageUp: 10,
  Home: -Infinity,
  End: Infinity,
};

const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

export function Slider(props: SliderProps): ReactNode {
  const { label, value, min, max, step, onChange, onSlidingChange } = props;
  const { interaction } = useStores();
  // The native sliders work in single precision, so they are given whole notches.
  const lastNotch = Math.max(Math.round((max - min) / step), 1);
  const notch = clamp(Math.round((value - min) / step), 0, lastNotch);
  // A value sent back to a moving native thumb makes it stutter.
  const [notchWhenTaken, setNotchWhenTaken] = useState<number | null>(null);

  function moveTo(next: number): void {
    interaction.getState().noteMovement();
    onChange(roundToStep(min + clamp(next, 0, lastNotch) * step, step));
  }

  function setSliding(isSliding: boolean): void {
    setNotchWhenTaken(isSliding ? notch : null);
    onSlidingChange?.(isSliding);
  }

  // The library's web slider has no keyboard control of its own.
  function onKeyDown(event: KeyboardEvent): void {
    const notches = NOTCHES_BY_KEY[event.key];
    if (notches === undefined) return;
    event.preventDefault();
    moveTo(notch + notches);
  }

  function onAccessibilityAction({ nativeEvent }: AccessibilityActionEvent): void {
    moveTo(nativeEvent.actionName === 'increment' ? notch + 1 : notch - 1);
  }

  // The wrapper is the accessibility element: the library's iOS view has no adjustable trait.
  return (
    <View
      accessible
      accessibilityRole="adjustable"
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={onAccessibilityAction}
      aria-label={label}
      // Native accessibility ranges take integers only.
      aria-valuemin={0}
      aria-valuemax={lastNotch}
      aria-valuenow={notch}
      aria-valuetext={formatNumber(value)}
      tabIndex={0}
      {...{ onKeyDown }}
      style={styles.container}
    >
      <View aria-hidden>
        <NativeSlider
          tapToSeek
          minimumValue={0}
          maximumValue={lastNotch}
          step={1}
          value={notchWhenTaken ?? notch}
          onValueChange={moveTo}
          onSlidingStart={() => setSliding(true)}
          onSlidingComplete={() => setSliding(false)}
          onResponderTerminate={() => setSliding(false)}
          minimumTrackTintColor={colors.cyan}
          maximumTrackTintColor={colors.line}
          thumbTintColor={colors.text}
          style={styles.slider}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  // A browser would otherwise take a slanted drag for a scroll.
  slider: { height: TOUCH_TARGET, touchAction: 'none' },
});
