import { type ReactNode, useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { radius, space, withOpacity } from '../ui/theme';
import { Touchable } from '../ui/Touchable';
import { ROW_ACTIONS, type Step } from './rowActions';

interface Props {
  /** Only the row swiped last stays open. */
  isLastSwiped: boolean;
  children: ReactNode;
  onSwipe(): void;
  onChoose(step: Step): void;
}

const ACTION_WIDTH = 76;

/** Reveals a row's actions when it is swiped to the left. */
export function SwipeActions({ isLastSwiped, children, onSwipe, onChoose }: Props): ReactNode {
  const swipeable = useRef<SwipeableMethods>(null);
  // Covered buttons are left out, or a screen reader would meet them in every row.
  const [isRevealed, setIsRevealed] = useState(false);

  useEffect(() => {
    if (isRevealed && !isLastSwiped) swipeable.current?.close();
  }, [isRevealed, isLastSwiped]);

  function reveal(): void {
    setIsRevealed(true);
    onSwipe();
  }

  const actions = (
    <View style={styles.actions}>
      {isRevealed &&
        ROW_ACTIONS.map(({ label, icon, color, leadsTo }) => (
          <Touchable
            key={label}
            aria-label={label}
            onPress={() => onChoose(leadsTo)}
            style={[styles.action, { backgroundColor: withOpacity(color, 0.12) }]}
          >
            <Icon name={icon} color={color} />
            <Text variant="tiny" color={color}>
              {label}
            </Text>
          </Touchable>
        ))}
    </View>
  );
  return (
    <Swipeable
      ref={swipeable}
      rightThreshold={ACTION_WIDTH / 2}
      overshootFriction={8}
      renderRightActions={() => actions}
      onSwipeableOpenStartDrag={reveal}
      onSwipeableClose={() => setIsRevealed(false)}
      containerStyle={styles.row}
    >
      {children}
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  row: { borderRadius: radius.lg },
  actions: { width: ROW_ACTIONS.length * (ACTION_WIDTH + space.sm), flexDirection: 'row' },
  action: {
    width: ACTION_WIDTH,
    marginLeft: space.sm,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    borderRadius: radius.lg,
  },
});
