import type { ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';

import { DEFAULT_CAMERA, magnified, turned } from '@/services/geometry/space/camera';
import type { Box } from '@/services/geometry/space/types';
import type { Camera } from '@/services/geometry/types';
import { formatNumber } from '@/services/numbers/format';

import { EmptyState } from '../ui/EmptyState';
import { GestureSurface } from '../ui/GestureSurface';
import type { GestureHandlers } from '../ui/plotGesture';
import { useGestureValue } from '../ui/useGestureValue';
import { useSize } from '../ui/useSize';
import type { Layer } from './layers';
import { SceneView } from './SceneView';

interface Props {
  /** What is drawn, for screen readers. The box's ranges are added to it. */
  description: string;
  box: Box;
  /** Memoise it: a new array draws a new frame. */
  layers: Layer[];
  camera: Camera;
  /** Where a double-tap puts the camera. */
  homeCamera?: Camera;
  /** Told when a gesture ends. */
  onCameraChange(camera: Camera): void;
}

function MovableScene(props: Props): ReactNode {
  const { description, box, layers, camera, homeCamera = DEFAULT_CAMERA, onCameraChange } = props;
  const [size, onLayout] = useSize();
  const live = useGestureValue(camera, onCameraChange);
  const ranges = box.axes.map(
    ({ name, min, max }) => `${name} from ${formatNumber(min)} to ${formatNumber(max)}`,
  );
  const handlers: GestureHandlers = {
    onDrag: (by) => live.change((current) => turned(current, by)),
    onZoom: (factor) => live.change((current) => magnified(current, factor)),
    onRelease: live.commit,
    onDoubleTap: () => onCameraChange(homeCamera),
  };
  return (
    <GestureSurface
      testID="plot-3d"
      aria-label={[description, ...ranges.sort()].join(', ')}
      handlers={handlers}
      onLayout={onLayout}
    >
      {size && <SceneView box={box} layers={layers} camera={live.value} size={size} />}
    </GestureSurface>
  );
}

const WITHOUT_GL = (
  <EmptyState
    icon="cube-off-outline"
    title="3D graphics could not start"
    message="This device or browser is not offering WebGL 2. Every 2D plot still works."
  />
);

/** The one 3D plot: drag to rotate, pinch to zoom, double-tap to reset. */
export function Scene3D(props: Props): ReactNode {
  return (
    <ErrorBoundary fallback={WITHOUT_GL}>
      <MovableScene {...props} />
    </ErrorBoundary>
  );
}
