import { type ComposedGesture, Gesture } from 'react-native-gesture-handler';

import { distanceBetween, midpointOf } from '@/services/geometry/polylines';
import type { Point } from '@/services/geometry/types';

/** Positions and movements are in pixels of the view. */
export interface GestureHandlers {
  /** The first finger is down, and may or may not go on to drag. */
  onTouch?(at: Point): void;
  onDrag(by: Point, at: Point): void;
  onZoom(factor: number, about: Point): void;
  onRelease(): void;
  onTap?(at: Point): void;
  onDoubleTap?(): void;
}

interface PlotGesture {
  gesture: ComposedGesture;
  /** Swaps the handlers without rebuilding the gesture, which would be too slow for every frame. */
  setHandlers(handlers: GestureHandlers): void;
}

const TAP_SLOP = 6;

export function createPlotGesture(
  firstHandlers: GestureHandlers,
  onMovement: () => void,
): PlotGesture {
  // An object, because the worklets compiler gives each gesture callback a copy of any variable.
  const current = {
    handlers: firstHandlers,
    // Their midpoint. The pinch's own focal point is relative to the page on the web.
    fingers: { x: 0, y: 0, numberOfPointers: 0 },
    gap: 0,
  };

  function follow({ x, y, numberOfPointers }: typeof current.fingers): void {
    onMovement();
    // The midpoint jumps when a finger lands or lifts.
    if (numberOfPointers === current.fingers.numberOfPointers) {
      current.handlers.onDrag({ x: x - current.fingers.x, y: y - current.fingers.y }, { x, y });
    }
    current.fingers = { x, y, numberOfPointers };
  }

  const drag = Gesture.Pan()
    .runOnJS(true)
    .averageTouches(true)
    .minDistance(TAP_SLOP)
    .onBegin(({ x, y, numberOfPointers }) => {
      current.fingers = { x, y, numberOfPointers };
      current.handlers.onTouch?.({ x, y });
    })
    .onStart(follow)
    .onUpdate(follow)
    .onFinalize(() => current.handlers.onRelease());

  // Read from the touches, since the pinch's own scale leaves out the movement that started it.
  const pinch = Gesture.Pinch()
    .runOnJS(true)
    .onTouchesDown(({ allTouches: [first, second] }) => {
      if (!second) return;
      current.fingers = { ...midpointOf(first, second), numberOfPointers: 2 };
      current.gap = distanceBetween(first, second);
    })
    .onTouchesMove(({ allTouches: [first, second] }) => {
      const gap = second ? distanceBetween(first, second) : 0;
      if (gap > 0 && current.gap > 0) {
        onMovement();
        current.handlers.onZoom(gap / current.gap, current.fingers);
      }
      current.gap = gap;
    })
    .onTouchesUp(() => {
      current.gap = 0;
    })
    .onFinalize(() => current.handlers.onRelease());

  const tap = Gesture.Tap()
    .runOnJS(true)
    .maxDistance(TAP_SLOP)
    .onStart(({ x, y }) => current.handlers.onTap?.({ x, y }));

  const doubleTap = Gesture.Tap()
    .runOnJS(true)
    .numberOfTaps(2)
    .maxDelay(300)
    .onStart(() => current.handlers.onDoubleTap?.());

  return {
    gesture: Gesture.Race(Gesture.Simultaneous(drag, pinch), Gesture.Simultaneous(tap, doubleTap)),
    setHandlers(next) {
      current.handlers = next;
    },
  };
}
