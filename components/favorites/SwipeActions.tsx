import { type ReactNode, useEffect, useState } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { MOTION_MS, radius, space, withOpacity } from '../ui/theme';
import { Touchable } from '../ui/Touchable';
import { ROW_ACTIONS, type Step } from './rowActions';

interface Props {
  isOpen: boolean;
  /** The row. While aside it must ignore presses, since a swipe with a mouse ends in a click. */
  children(isAside: boolean): ReactNode;
  onOpenChange(isOpen: boolean): void;
  onChoose(step: Step): void;
}

const ACTION_WIDTH = 76;
const TRAVEL = ROW_ACTIONS.length * (ACTION_WIDTH + space.sm);
const SLOP = 12;
/** A flick counts as this much more travel at its speed. */
const FLICK_SECONDS = 0.1;

function ActionButtons({ onChoose }: Pick<Props, 'onChoose'>): ReactNode {
  return (
    <View style={styles.actions}>
      {ROW_ACTIONS.map(({ label, icon, color, leadsTo }) => (
        <Touchable
          key={label}
          aria-label={label}
          onPress={() => onChoose(leadsTo)}
          style={[styles.action, { backgroundColor: withOpacity(color, 0.14) }]}
        >
          <Icon name={icon} color={color} />
          <Text variant="tiny" color={color}>
            {label}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

/**
 * Reveals a row's actions when it is swiped to the left. The gesture library's Swipeable measures
 * every row, and slides the wrong way if it is swiped before it has.
 */
export function SwipeActions({ isOpen, children, onOpenChange, onChoose }: Props): ReactNode {
  const shift = useSharedValue(0);
  const shifted = useAnimatedStyle(() => ({ transform: [{ translateX: -shift.get() }] }));
  const [isAside, setIsAside] = useState(false);

  useEffect(() => {
    if (isOpen || !isAside) return;
    shift.set(withTiming(0, { duration: MOTION_MS }));
    const timer = setTimeout(() => setIsAside(false), MOTION_MS);
    return () => clearTimeout(timer);
  }, [isOpen, isAside, shift]);

  function takeAside(): void {
    setIsAside(true);
    onOpenChange(true);
  }

  const swipe = Gesture.Pan()
    .activeOffsetX(isAside ? [-SLOP, SLOP] : -SLOP)
    .failOffsetY([-SLOP, SLOP])
    .onStart(() => scheduleOnRN(takeAside))
    .onChange(({ changeX }) => shift.set(clamp(shift.get() - changeX, 0, TRAVEL)))
    .onEnd(({ velocityX }) => {
      const staysOpen = shift.get() - velocityX * FLICK_SECONDS > TRAVEL / 3;
      if (staysOpen) shift.set(withTiming(TRAVEL, { duration: MOTION_MS }));
      else scheduleOnRN(onOpenChange, false);
    });

  return (
    <View style={styles.row}>
      {isAside && <ActionButtons onChoose={onChoose} />}
      <GestureDetector gesture={swipe} touchAction="pan-y">
        <Animated.View style={shifted}>
          {children(isAside)}
          {isAside && (
            <Pressable
              aria-hidden
              tabIndex={-1}
              onPress={() => onOpenChange(false)}
              style={StyleSheet.absoluteFill}
            />
          )}
        </Animated.View>
      </GestureDetector>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { overflow: 'hidden', borderRadius: radius.lg },
  actions: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    flexDirection: 'row',
    gap: space.sm,
  },
  action: {
    width: ACTION_WIDTH,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    borderRadius: radius.lg,
  },
});
