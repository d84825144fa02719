import type { Layer } from '../../../components/scene3d/layers';
import { Stage } from '../../../components/scene3d/Stage';
import { shapeSolid } from '../../../services/geometry/solid/shapeSolid';
import { DEFAULT_CAMERA, lensOf } from '../../../services/geometry/space/camera';
import { createPhoneContext } from '../../support/expoGl';
import { revolutionOf } from '../../support/solids';

const { mesh, curve, region, box } = shapeSolid(revolutionOf('x', 'x', 0, 2));
const size = { width: 390, height: 500 };
const color = '#B6FF5C';

// Typed by layer, so that a new kind of layer must be added here.
const LAYERS: Record<Layer['type'], Layer[]> = {
  surface: [
    { type: 'surface', mesh },
    { type: 'surface', mesh, tint: color, opacity: 0.5 },
  ],
  solid: [{ type: 'solid', mesh }],
  lines: [
    { type: 'lines', lines: curve, color, width: 1 },
    { type: 'lines', lines: curve, color, width: 2, glows: true },
  ],
  sheet: [{ type: 'sheet', corners: region, color, opacity: 0.2 }],
};
const ALL = Object.values(LAYERS).flat();

function shotOf(layers, yaw = 0) {
  const { extent } = box;
  return {
    layers,
    extent,
    lens: lensOf({ ...DEFAULT_CAMERA, yaw }, extent, size),
    size,
  };
}

test('the stand-in notices what expo-gl leaves out', () => {
  const { gl, faults } = createPhoneContext(1, 1);
  gl.getParameter(gl.MAX_TEXTURE_SIZE);
  gl.getParameter(gl.VERTEX_ARRAY_BINDING);
  gl.renderbufferStorageMultisample();
  expect(gl.canvas).toBeUndefined();
  expect(faults).toEqual(['VERTEX_ARRAY_BINDING', 'renderbufferStorageMultisample', 'canvas']);
});

test('every layer is drawn, shown and disposed of with only what expo-gl implements', () => {
  const { gl, calls, faults } = createPhoneContext(1170, 1500);
  const stage = new Stage(gl);
  for (const [yaw, layer] of ALL.entries()) {
    calls.length = 0;
    stage.draw(shotOf([layer], yaw));
    expect(calls).toEqual(expect.arrayContaining(['vertexAttribPointer', 'uniformMatrix4fv']));
    expect(calls).toContainEqual(expect.stringMatching(/^draw(Elements|Arrays)$/));
    expect(calls.at(-1)).toBe('endFrameEXP');
  }
  stage.dispose();
  expect(faults).toEqual([]);
});

// Each query stops a phone's JavaScript until the GL thread has caught up.
test('once its shaders are built, a frame with new geometry asks GL nothing', () => {
  const { gl, calls } = createPhoneContext(1170, 1500);
  const stage = new Stage(gl);
  stage.draw(shotOf(ALL));
  calls.length = 0;
  stage.draw(shotOf(ALL.map((layer) => ({ ...layer }))));
  expect(calls).toContain('bufferData');
  expect(calls.filter((method) => /^(get|is|check|finish)/.test(method))).toEqual([]);
});
