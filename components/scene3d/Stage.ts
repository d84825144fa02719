import type { ExpoWebGLRenderingContext } from 'expo-gl';
import {
  BufferAttribute,
  BufferGeometry,
  Float32BufferAttribute,
  Mesh,
  PerspectiveCamera,
  Scene,
  Sphere,
  Vector3,
  WebGLRenderer,
} from 'three';

import { EYE_DISTANCE, type Lens } from '@/services/geometry/space/camera';
import type { Triple } from '@/services/geometry/space/types';
import type { Size } from '@/services/geometry/types';

import { colors } from '../ui/theme';
import type { Layer } from './layers';
import { Materials } from './Materials';
import { ribbonGeometry } from './ribbons';

export interface Shot {
  /** Translucent ones are drawn in this order. */
  layers: Layer[];
  extent: Triple;
  lens: Lens;
  /** The part of the GL view that is in use, from its top. */
  size: Size;
}

/** The box fits within this of its middle. Android's depth buffer may have only 16 bits to spend. */
const DEPTH_REACH = 2.2;

/** All that three asks of a canvas when it is handed a context. */
function canvasFor(gl: ExpoWebGLRenderingContext): HTMLCanvasElement {
  const size = { width: gl.drawingBufferWidth, height: gl.drawingBufferHeight };
  return {
    ...size,
    addEventListener() {},
    removeEventListener() {},
  } as unknown as HTMLCanvasElement;
}

function geometryOf(layer: Layer): BufferGeometry {
  switch (layer.type) {
    case 'surface':
    case 'solid':
      return new BufferGeometry()
        .setAttribute('position', new BufferAttribute(layer.mesh.positions, 3))
        .setAttribute('normal', new BufferAttribute(layer.mesh.normals, 3))
        .setAttribute('paint', new BufferAttribute(layer.mesh.paint, 3))
        .setIndex(new BufferAttribute(layer.mesh.indices, 1));
    case 'lines':
      return ribbonGeometry(layer.lines);
    case 'sheet':
      return new BufferGeometry().setAttribute(
        'position',
        new Float32BufferAttribute(layer.corners.flat(), 3),
      );
  }
}

/** Owns everything that lives in one GL context. */
export class Stage {
  private readonly gl: ExpoWebGLRenderingContext;
  private readonly renderer: WebGLRenderer;
  private readonly scene = new Scene();
  private readonly camera = new PerspectiveCamera();
  private readonly materials = new Materials();
  private readonly meshesByLayer = new Map<Layer, Mesh[]>();

  constructor(gl: ExpoWebGLRenderingContext) {
    this.gl = gl;
    this.renderer = new WebGLRenderer({ canvas: canvasFor(gl), context: gl });
    this.renderer.setClearColor(colors.background);
    this.camera.up.set(0, 0, 1);
  }

  draw({ layers, extent, lens, size }: Shot): void {
    this.keepOnly(layers);
    layers.forEach((layer, order) => {
      for (const mesh of this.meshesByLayer.get(layer) ?? this.add(layer)) {
        mesh.renderOrder = order;
      }
    });
    this.scene.scale.set(...extent);
    this.aim(lens, size);

    const { drawingBufferWidth, drawingBufferHeight } = this.gl;
    const pixelRatio = drawingBufferWidth / size.width;
    const height = size.height * pixelRatio;
    this.materials.setView(size, pixelRatio);
    this.renderer.setViewport(0, drawingBufferHeight - height, drawingBufferWidth, height);
    this.renderer.render(this.scene, this.camera);
    this.gl.endFrameEXP();
  }

  dispose(): void {
    this.keepOnly([]);
    this.materials.dispose();
    this.renderer.dispose();
  }

  private aim({ eye, focalLength, centre }: Lens, { width, height }: Size): void {
    const near = EYE_DISTANCE - DEPTH_REACH;
    const [left, right, top, bottom] = [
      -centre.x,
      width - centre.x,
      centre.y,
      centre.y - height,
    ].map((pixels) => (pixels * near) / focalLength);
    this.camera.position.set(...eye);
    this.camera.lookAt(0, 0, 0);
    this.camera.projectionMatrix.makePerspective(
      left,
      right,
      top,
      bottom,
      near,
      EYE_DISTANCE + DEPTH_REACH,
    );
  }

  private add(layer: Layer): Mesh[] {
    const geometry = geometryOf(layer);
    // Given, so that three does not pass over every vertex to work it out.
    geometry.boundingSphere = new Sphere(new Vector3(), DEPTH_REACH);
    const meshes = this.materials.of(layer).map((material) => new Mesh(geometry, material));
    this.meshesByLayer.set(layer, meshes);
    this.scene.add(...meshes);
    return meshes;
  }

  private keepOnly(layers: Layer[]): void {
    for (const [layer, meshes] of this.meshesByLayer) {
      if (layers.includes(layer)) continue;
      this.scene.remove(...meshes);
      meshes[0].geometry.dispose();
      this.meshesByLayer.delete(layer);
    }
  }
}
