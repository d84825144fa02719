import { type ComposedGesture, Gesture } from 'react-native-gesture-handler';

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
  let handlers = firstHandlers;
  // The midpoint of the fingers. The pinch's own focal point is relative to the page on the web.
  let fingers = { x: 0, y: 0, numberOfPointers: 0 };

  function follow({ x, y, numberOfPointers }: typeof fingers): void {
    onMovement();
    // The midpoint jumps when a finger lands or lifts.
    if (numberOfPointers === fingers.numberOfPointers) {
      handlers.onDrag({ x: x - fingers.x, y: y - fingers.y }, { x, y });
    }
    fingers = { x, y, numberOfPointers };
  }

  const drag = Gesture.Pan()
    .runOnJS(true)
    .averageTouches(true)
    .minDistance(TAP_SLOP)
    .onBegin(({ x, y, numberOfPointers }) => {
      fingers = { x, y, numberOfPointers };
      handlers.onTouch?.({ x, y });
    })
    .onTouchesDown(({ allTouches: [first, second] }) => {
      if (second)
        fingers = { x: (first.x + second.x) / 2, y: (first.y + second.y) / 2, numberOfPointers: 2 };
    })
    .onStart(follow)
    .onUpdate(follow)
    .onFinalize(() => handlers.onRelease());

  const pinch = Gesture.Pinch()
    .runOnJS(true)
    .onChange(({ scaleChange }) => {
      onMovement();
      handlers.onZoom(scaleChange, fingers);
    })
    .onEnd(() => handlers.onRelease());

  const tap = Gesture.Tap()
    .runOnJS(true)
    .maxDistance(TAP_SLOP)
    .onStart(({ x, y }) => handlers.onTap?.({ x, y }));

  const doubleTap = Gesture.Tap()
    .runOnJS(true)
    .numberOfTaps(2)
    .maxDelay(300)
    .onStart(() => handlers.onDoubleTap?.());

  return {
    gesture: Gesture.Race(Gesture.Simultaneous(drag, pinch), Gesture.Simultaneous(tap, doubleTap)),
    setHandlers(next) {
      handlers = next;
    },
  };
}
