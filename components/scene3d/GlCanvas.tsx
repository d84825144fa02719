import { type ExpoWebGLRenderingContext, GLView } from 'expo-gl';
import {
  memo,
  type ReactNode,
  useEffect,
  useLayoutEffect,
  useReducer,
  useRef,
  useState,
} from 'react';
import { AppState, StyleSheet } from 'react-native';

import type { Size } from '@/services/geometry/types';

import { type Shot, Stage } from './Stage';

interface Context {
  gl: ExpoWebGLRenderingContext;
}

interface SurfaceProps extends Size {
  onContextCreate(gl: ExpoWebGLRenderingContext): void;
  onCleared(): void;
}

const GlSurface = memo(function GlSurface({
  width,
  height,
  onContextCreate,
  onCleared,
}: SurfaceProps): ReactNode {
  return (
    <GLView
      onContextCreate={onContextCreate}
      // In a browser, expo-gl clears its canvas just after each layout.
      onLayout={() => requestAnimationFrame(onCleared)}
      style={[styles.canvas, { width, height }]}
    />
  );
});

function LiveCanvas({ shot, canvas }: { shot: Shot; canvas: Size }): ReactNode {
  // Wrapped afresh each time, since a browser hands back the same object after losing its contents.
  const [context, setGl] = useReducer(
    (_: Context | null, gl: ExpoWebGLRenderingContext) => ({ gl }),
    null,
  );
  const [redraws, redraw] = useReducer((count: number) => count + 1, 0);
  const stage = useRef<Stage | null>(null);

  useLayoutEffect(
    () => () => {
      stage.current?.dispose();
      stage.current = null;
    },
    [context],
  );

  useLayoutEffect(() => {
    // iOS stalls GL queries while the app is not active, and a new stage makes many.
    const isAway = AppState.currentState === 'background' || AppState.currentState === 'inactive';
    if (!context || isAway) return;
    stage.current ??= new Stage(context.gl);
    stage.current.draw(shot);
  }, [context, shot, redraws]);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', redraw);
    return () => subscription.remove();
  }, []);

  return <GlSurface {...canvas} onContextCreate={setGl} onCleared={redraw} />;
}

/**
 * Draws a shot whenever it changes. A phone's GL view cannot be resized, only replaced, so this one
 * keeps its height when the keyboard takes some of its room.
 */
export function GlCanvas({ shot }: { shot: Shot }): ReactNode {
  const [canvas, setCanvas] = useState(shot.size);
  if (shot.size.width !== canvas.width || shot.size.height > canvas.height) setCanvas(shot.size);
  return <LiveCanvas key={`${canvas.width}×${canvas.height}`} shot={shot} canvas={canvas} />;
}

const styles = StyleSheet.create({
  canvas: { position: 'absolute', top: 0, left: 0, pointerEvents: 'none' },
});
