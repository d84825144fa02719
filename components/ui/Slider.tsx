import NativeSlider from '@react-native-community/slider';
import { type KeyboardEvent, type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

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
  color?: string;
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

export function Slider(props: SliderProps): ReactNode {
  const { label, value, min, max, step, color = colors.cyan, onChange, onSlidingChange } = props;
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

  return (
    <NativeSlider
      accessibilityLabel={label}
      aria-valuemin={min}
      aria-valuemax={max}
      aria-valuenow={clamp(value, min, max)}
      aria-valuetext={formatNumber(value)}
      accessibilityValue={{ text: formatNumber(value) }}
      tabIndex={0}
      {...{ onKeyDown }}
      tapToSeek
      minimumValue={0}
      maximumValue={lastNotch}
      step={1}
      value={notchWhenTaken ?? notch}
      onValueChange={moveTo}
      onSlidingStart={() => setSliding(true)}
      onSlidingComplete={() => setSliding(false)}
      onResponderTerminate={() => setSliding(false)}
      minimumTrackTintColor={color}
      maximumTrackTintColor={colors.line}
      thumbTintColor={colors.text}
      style={styles.slider}
    />
  );
}

const styles = StyleSheet.create({
  // A browser would otherwise take a slanted drag for a scroll.
  slider: { flex: 1, height: TOUCH_TARGET, touchAction: 'none' },
});
