export interface Point {
  x: number;
  y: number;
}

/** In pixels. */
export interface Size {
  width: number;
  height: number;
}

/** A rectangle of the plane: a surface's domain, or the window that a 2D plot shows. */
export interface Bounds {
  xMin: number;
  xMax: number;
  yMin: number;
  yMax: number;
}

/** What a 2D plot must show. With equal scales, its window grows about the centre to fill the box. */
export interface Viewport extends Bounds {
  equalScales: boolean;
}

/** A window of the plane and the box that shows it. */
export interface Frame {
  bounds: Bounds;
  size: Size;
  /** The share of the full resolution at which to sample. */
  detail: number;
}

export interface Range {
  min: number;
  max: number;
}

/** Angles in radians; a zoom of 1 frames the whole box. */
export interface Camera {
  yaw: number;
  pitch: number;
  zoom: number;
}

/** Joined points in the plane's coordinates, as x₀, y₀, x₁, y₁, …. One pair alone is a lone point. */
export type Polyline = number[];
