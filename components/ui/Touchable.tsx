import type { ReactNode, Ref } from 'react';
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type View,
  type ViewStyle,
} from 'react-native';

interface Props extends Omit<PressableProps, 'style'> {
  ref?: Ref<View>;
  /** The state of a two-state button, for screen readers. */
  isSelected?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** The base of everything that can be tapped: a button that shows it is pressed or disabled. */
export function Touchable({ isSelected, style, ...rest }: Props): ReactNode {
  return (
    <Pressable
      role="button"
      aria-pressed={isSelected}
      accessibilityState={{ selected: isSelected }}
      style={({ pressed }) => [style, pressed && styles.pressed, rest.disabled && styles.disabled]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.35 },
});
