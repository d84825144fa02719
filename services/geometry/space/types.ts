import type { Range } from '../types';

/** Along a box's three axes: across, away and up. */
export type Triple<Item = number> = [Item, Item, Item];

export interface BoxAxis extends Range {
  name: string;
}

/** The numbered box of a 3D plot. In box coordinates, each of its axes runs from −1 to 1. */
export interface Box {
  axes: Triple<BoxAxis>;
  /** How long each axis is drawn, as a share of the longest. */
  extent: Triple;
}

/** Triangles in box coordinates. Every array but `indices` holds three numbers for each vertex. */
export interface Mesh {
  positions: Float32Array;
  /** Of any length. */
  normals: Float32Array;
  /** Two coordinates whose whole values carry the mesh lines, then a place on the colour ramp, 0 to 1. */
  paint: Float32Array;
  indices: Uint32Array;
}

/** Joined points in box coordinates. One alone is a lone point. */
export type SpaceLine = Triple[];
