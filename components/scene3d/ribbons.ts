import { BufferGeometry, Float32BufferAttribute } from 'three';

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

export function ribbonGeometry(lines: SpaceLine[]): BufferGeometry {
  const positions: number[] = [];
  const headings: number[] = [];
  const offsets: number[] = [];
  const indices: number[] = [];

  /** A pair of vertices across the ribbon. `cap` pushes it past an end, to round that off. */
  function addRung(line: SpaceLine, index: number, cap: number): void {
    const before = line[index - 1] ?? line[index];
    const after = line[index + 1] ?? line[index];
    const first = positions.length / 3;
    for (const side of [-1, 1]) {
      positions.push(line[index][0], line[index][1], line[index][2]);
      headings.push(after[0] - before[0], after[1] - before[1], after[2] - before[2]);
      offsets.push(cap, side);
    }
    if (cap >= 0) indices.push(first - 2, first, first - 1, first - 1, first, first + 1);
  }

  for (const line of lines) {
    addRung(line, 0, -1);
    line.forEach((_, index) => addRung(line, index, 0));
    addRung(line, line.length - 1, 1);
  }
  return new BufferGeometry()
    .setAttribute('position', new Float32BufferAttribute(positions, 3))
    .setAttribute('heading', new Float32BufferAttribute(headings, 3))
    .setAttribute('offset', new Float32BufferAttribute(offsets, 2))
    .setIndex(indices);
}
