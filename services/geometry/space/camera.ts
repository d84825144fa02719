import { clamp } from '../../numbers/clamp';
import { MAX_ZOOM, MIN_ZOOM } from '../limits';
import type { Camera, Point, Size } from '../types';
import type { Triple } from './types';

export const DEFAULT_CAMERA: Camera = { yaw: -0.65, pitch: 0.5, zoom: 1 };

/** From the eye to the middle of the box, in half-lengths of its longest axis. */
export const EYE_DISTANCE = 7;

const RADIANS_PER_PIXEL = 0.009;
const STEEPEST_PITCH = 1.55;
/** Room for the axes' labels, in pixels. */
const MARGIN = { left: 36, right: 8, top: 14, bottom: 26 };
/** A view larger than a phone's leaves this share of the extra room empty. */
const SPARE = { beyond: 400, share: 0.16 };

/** How a camera sees a box in a view. */
export interface Lens {
  /** Where the eye is, with the box drawn at its extent. */
  eye: Triple;
  /** In pixels. */
  focalLength: number;
  /** The pixel at which the middle of the box appears. */
  centre: Point;
  /** The pixel at which a point in box coordinates appears. */
  project(point: Triple): Point;
}

export function turned({ yaw, pitch, zoom }: Camera, by: Point): Camera {
  return {
    yaw: (yaw - by.x * RADIANS_PER_PIXEL) % (2 * Math.PI),
    pitch: clamp(pitch + by.y * RADIANS_PER_PIXEL, -STEEPEST_PITCH, STEEPEST_PITCH),
    zoom,
  };
}

export function magnified(camera: Camera, factor: number): Camera {
  return { ...camera, zoom: clamp(camera.zoom * factor, MIN_ZOOM, MAX_ZOOM) };
}

/** Where a point appears at a focal length of 1, given how far right, towards the eye and up it is. */
function seen(right: number, towards: number, up: number, pitch: number): Point {
  const depth = EYE_DISTANCE - towards * Math.cos(pitch) - up * Math.sin(pitch);
  return { x: right / depth, y: (towards * Math.sin(pitch) - up * Math.cos(pitch)) / depth };
}

/** Frames the cylinder that the box sweeps as it turns, so that the picture never pulses. */
function framing(
  [across, away, up]: Triple,
  { width, height }: Size,
): Pick<Lens, 'focalLength' | 'centre'> {
  const { pitch } = DEFAULT_CAMERA;
  const radius = Math.hypot(across, away);
  const top = seen(0, -radius, up, pitch).y;
  const bottom = seen(0, radius, -up, pitch).y;
  const side = seen(radius, radius / 10, up, pitch).x;
  const spare = SPARE.share * Math.max(Math.min(width, height) - SPARE.beyond, 0);
  const focalLength = Math.min(
    (width - MARGIN.left - MARGIN.right - spare) / 2 / side,
    Math.max(height - MARGIN.top - MARGIN.bottom - spare, 1) / (bottom - top),
  );
  const y = (height + MARGIN.top - MARGIN.bottom - focalLength * (top + bottom)) / 2;
  return {
    focalLength,
    centre: { x: Math.max(width / 2, MARGIN.left + spare / 2 + focalLength * side), y },
  };
}

export function lensOf({ yaw, pitch, zoom }: Camera, extent: Triple, size: Size): Lens {
  const framed = framing(extent, size);
  const focalLength = framed.focalLength * zoom;
  const { centre } = framed;
  const sin = Math.sin(yaw);
  const cos = Math.cos(yaw);
  const level = EYE_DISTANCE * Math.cos(pitch);
  return {
    eye: [level * sin, -level * cos, EYE_DISTANCE * Math.sin(pitch)],
    focalLength,
    centre,
    project(point) {
      const [across, away, up] = point.map((value, axis) => value * extent[axis]);
      const { x, y } = seen(across * cos + away * sin, across * sin - away * cos, up, pitch);
      return { x: centre.x + focalLength * x, y: centre.y + focalLength * y };
    },
  };
}
