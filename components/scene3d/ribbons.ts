import { BufferAttribute, BufferGeometry } from 'three';

import type { SpaceLine } from '@/services/geometry/space/types';

// GL's own lines have no dependable width or smoothing, so each line is a ribbon facing the eye.
const vertexShader = /* glsl */ `
  attribute vec3 heading;
  attribute vec2 offset;
  uniform vec2 viewSize;
  uniform float reach;
  uniform float lift;
  varying vec3 vOffset;

  void main() {
    vec4 seen = modelViewMatrix * vec4(position, 1.0);
    vec4 here = projectionMatrix * vec4(seen.xyz * (1.0 - lift), 1.0);
    vec4 move = projectionMatrix * modelViewMatrix * vec4(heading, 0.0);
    vec2 along = (move.xy - here.xy / here.w * move.w) * viewSize;
    along = length(along) > 1e-6 ? normalize(along) : vec2(1.0, 0.0);
    vec2 shift = (along * offset.x + vec2(-along.y, along.x) * offset.y) * reach;
    // Weighted by depth, so that it is interpolated evenly across the screen.
    vOffset = vec3(offset * reach, 1.0) * here.w;
    gl_Position = here + vec4(2.0 * shift / viewSize * here.w, 0.0, 0.0);
  }
`;

const fragmentShader = /* glsl */ `
  uniform vec3 colour;
  uniform float opacity;
  uniform float halfWidth;
  uniform float reach;
  uniform float glow;
  uniform float pixelRatio;
  varying vec3 vOffset;

  void main() {
    float away = length(vOffset.xy / vOffset.z);
    float core = clamp((halfWidth - away) * pixelRatio + 0.5, 0.0, 1.0);
    float halo = max(1.0 - away / reach, 0.0);
    gl_FragColor = vec4(colour, opacity * max(core, glow * halo * halo));
  }
`;

export const ribbonShader = { vertexShader, fragmentShader };

/** The two triangles that join a rung to the one before, counted from its first vertex. */
const QUAD = [-2, 0, -1, -1, 0, 1];

export function ribbonGeometry(lines: SpaceLine[]): BufferGeometry {
  const rungs = lines.reduce((count, line) => count + line.length + 2, 0);
  const positions = new Float32Array(6 * rungs);
  const headings = new Float32Array(6 * rungs);
  const offsets = new Float32Array(4 * rungs);
  const indices = new Uint32Array(QUAD.length * (rungs - lines.length));
  let vertex = 0;
  let corner = 0;

  /** A pair of vertices across the ribbon. `cap` pushes it past an end, to round that off. */
  function addRung(line: SpaceLine, index: number, cap: number): void {
    const here = line[index];
    const before = line[Math.max(index - 1, 0)];
    const after = line[Math.min(index + 1, line.length - 1)];
    if (cap >= 0) {
      for (let i = 0; i < QUAD.length; i++) indices[corner++] = vertex + QUAD[i];
    }
    for (let side = -1; side <= 1; side += 2, vertex++) {
      for (let axis = 0; axis < 3; axis++) {
        positions[3 * vertex + axis] = here[axis];
        headings[3 * vertex + axis] = after[axis] - before[axis];
      }
      offsets[2 * vertex] = cap;
      offsets[2 * vertex + 1] = side;
    }
  }

  for (const line of lines) {
    addRung(line, 0, -1);
    for (let index = 0; index < line.length; index++) addRung(line, index, 0);
    addRung(line, line.length - 1, 1);
  }
  return new BufferGeometry()
    .setAttribute('position', new BufferAttribute(positions, 3))
    .setAttribute('heading', new BufferAttribute(headings, 3))
    .setAttribute('offset', new BufferAttribute(offsets, 2))
    .setIndex(new BufferAttribute(indices, 1));
}
