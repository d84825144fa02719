import {
  type KeyboardEvent,
  memo,
  type ReactNode,
  useEffect,
  useState,
  type WheelEvent,
} from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { type ComposedGesture, GestureDetector } from 'react-native-gesture-handler';

import { useStores } from '@/stores/hooks';

import { createPlotGesture, type GestureHandlers } from './plotGesture';

interface Props extends ViewProps {
  handlers: GestureHandlers;
}

const ZOOM_PER_WHEEL_PIXEL = 0.002;
const KEY_STEP = 32;

const DRAG_BY_KEY: Record<string, [number, number] | undefined> = {
  ArrowLeft: [KEY_STEP, 0],
  ArrowRight: [-KEY_STEP, 0],
  ArrowUp: [0, KEY_STEP],
  ArrowDown: [0, -KEY_STEP],
};

const ZOOM_BY_KEY: Record<string, number | undefined> = { '+': 1.25, '=': 1.25, '-': 0.8 };

/** Apart from the picture, since a detector reconfigures its native handlers whenever it renders. */
const TouchLayer = memo(function TouchLayer({ gesture }: { gesture: ComposedGesture }): ReactNode {
  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={StyleSheet.absoluteFill} />
    </GestureDetector>
  );
});

/** A picture that fingers, a mouse wheel and the arrow keys can move. */
export function GestureSurface({ handlers, style, children, ...rest }: Props): ReactNode {
  const { noteMovement } = useStores().interaction.getState();
  const [{ gesture, setHandlers }] = useState(() => createPlotGesture(handlers, noteMovement));

  useEffect(() => setHandlers(handlers), [setHandlers, handlers]);

  function onWheel({ currentTarget, clientX, clientY, deltaY }: WheelEvent): void {
    const { left, top } = currentTarget.getBoundingClientRect();
    noteMovement();
    handlers.onZoom(Math.exp(-deltaY * ZOOM_PER_WHEEL_PIXEL), {
      x: clientX - left,
      y: clientY - top,
    });
    handlers.onRelease();
  }

  function onKeyDown({ key, currentTarget }: KeyboardEvent): void {
    const centre = { x: currentTarget.clientWidth / 2, y: currentTarget.clientHeight / 2 };
    const drag = DRAG_BY_KEY[key];
    const zoom = ZOOM_BY_KEY[key];
    if (drag) handlers.onDrag({ x: drag[0], y: drag[1] }, centre);
    if (zoom) handlers.onZoom(zoom, centre);
    handlers.onRelease();
  }

  return (
    <View
      accessible
      role="img"
      tabIndex={0}
      style={[styles.surface, style]}
      {...({ onWheel, onKeyDown } as ViewProps)}
      {...rest}
    >
      {children}
      <TouchLayer gesture={gesture} />
    </View>
  );
}

const styles = StyleSheet.create({
  surface: { flex: 1, overflow: 'hidden', outlineOffset: -2 },
});
