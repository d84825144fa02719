import type { Mesh, SpaceLine, Triple } from '@/services/geometry/space/types';

export interface SurfaceLayer {
  type: 'surface';
  mesh: Mesh;
  /** One hue in place of the height ramp. */
  tint?: string;
  opacity?: number;
}

/** A closed skin, wound anticlockwise from outside. Its near side is glass, so what is inside shows. */
export interface SolidLayer {
  type: 'solid';
  mesh: Mesh;
}

export interface LinesLayer {
  type: 'lines';
  lines: SpaceLine[];
  color: string;
  /** In points. */
  width: number;
  /** A glowing line lies clear of a surface that it runs along, and shows faintly behind one. */
  glows?: boolean;
}

/** A flat, unlit, translucent shape. */
export interface SheetLayer {
  type: 'sheet';
  /** Three for each triangle. */
  corners: Triple[];
  color: string;
  opacity: number;
}

/** Something drawn in box coordinates. Its buffers are rebuilt only when the object is a new one. */
export type Layer = SurfaceLayer | SolidLayer | LinesLayer | SheetLayer;
