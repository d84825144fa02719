import {
  BackSide,
  Color,
  DoubleSide,
  FrontSide,
  GreaterDepth,
  LessEqualDepth,
  type Material,
  MeshBasicMaterial,
  ShaderMaterial,
  type Side,
  Vector2,
} from 'three';

import type { Size } from '@/services/geometry/types';

import { colors, heightRamp } from '../ui/theme';
import type { Layer, LinesLayer, SheetLayer, SurfaceLayer } from './layers';
import { ribbonShader } from './ribbons';
import { surfaceShader } from './surfaceShader';

const GLOW_REACH = 3.2;
/** Shares of the way to the eye. Plain lines sink a little, so that a surface covers the floor's grid. */
const LIFT = { glowing: 0.008, plain: -0.002 };
const HIDDEN_LINE_OPACITY = 0.3;

interface Finish {
  tint?: string;
  side: Side;
  opacity: number;
  /** The opacity where it is seen edge on. */
  rimOpacity: number;
  brightness: number;
}

const SOLID_FINISHES: Finish[] = [
  { side: BackSide, opacity: 1, rimOpacity: 1, brightness: 0.6 },
  { side: FrontSide, opacity: 0.58, rimOpacity: 1, brightness: 1.1 },
];

/** The shaders write screen colours directly, so three's conversion to linear light is undone. */
function screenColor(color: string): Color {
  return new Color(color).convertLinearToSRGB();
}

function rampOf(tint: string | undefined): Color[] {
  if (!tint) return heightRamp.map(screenColor);
  const darker = [0.62, 0.42, 0.2, 0].map((share) =>
    screenColor(tint).lerp(screenColor(colors.raised), share),
  );
  const lighter = [0.2, 0.5].map((share) =>
    screenColor(tint).lerp(screenColor(colors.text), share),
  );
  return [...darker, ...lighter];
}

/** One material for each style, kept for the scene's life so that no shader is compiled twice. */
export class Materials {
  private readonly byStyle = new Map<string, Material>();
  private readonly view = { viewSize: { value: new Vector2() }, pixelRatio: { value: 1 } };

  setView({ width, height }: Size, pixelRatio: number): void {
    this.view.viewSize.value.set(width, height);
    this.view.pixelRatio.value = pixelRatio;
  }

  /** A layer is drawn once with each of these. */
  of(layer: Layer): Material[] {
    if (layer.type === 'surface') return [this.surface(layer)];
    if (layer.type === 'solid') return SOLID_FINISHES.map((finish) => this.lit(finish));
    if (layer.type === 'sheet') return [this.sheet(layer)];
    const inView = this.ribbon(layer, false);
    return layer.glows ? [this.ribbon(layer, true), inView] : [inView];
  }

  dispose(): void {
    for (const material of this.byStyle.values()) material.dispose();
  }

  private surface({ tint, opacity = 1 }: SurfaceLayer): Material {
    return this.lit({ tint, side: DoubleSide, opacity, rimOpacity: opacity, brightness: 1 });
  }

  private lit({ tint, side, opacity, rimOpacity, brightness }: Finish): Material {
    const uniforms = {
      ...this.view,
      ramp: { value: rampOf(tint) },
      opacity: { value: opacity },
      rimOpacity: { value: rimOpacity },
      brightness: { value: brightness },
    };
    const isOpaque = opacity === 1;
    const blending = { transparent: !isOpaque, depthWrite: isOpaque };
    return this.once(
      ['lit', tint, side, opacity],
      () => new ShaderMaterial({ ...surfaceShader, ...blending, side, uniforms }),
    );
  }

  /** `isHidden` draws the part of the line that is behind a surface. */
  private ribbon({ color, width, glows }: LinesLayer, isHidden: boolean): Material {
    const uniforms = {
      ...this.view,
      colour: { value: screenColor(color) },
      opacity: { value: isHidden ? HIDDEN_LINE_OPACITY : 1 },
      halfWidth: { value: width / 2 },
      reach: { value: glows ? GLOW_REACH * width : width / 2 + 1 },
      glow: { value: glows && !isHidden ? 0.5 : 0 },
      lift: { value: glows ? LIFT.glowing : LIFT.plain },
    };
    const blending = {
      transparent: true,
      depthWrite: false,
      depthFunc: isHidden ? GreaterDepth : LessEqualDepth,
    };
    return this.once(
      ['ribbon', color, width, glows, isHidden],
      () => new ShaderMaterial({ ...ribbonShader, ...blending, side: DoubleSide, uniforms }),
    );
  }

  private sheet({ color, opacity }: SheetLayer): Material {
    const blending = { transparent: true, depthWrite: false, forceSinglePass: true };
    return this.once(
      ['sheet', color, opacity],
      () => new MeshBasicMaterial({ ...blending, side: DoubleSide, color, opacity }),
    );
  }

  private once(style: unknown[], create: () => Material): Material {
    const key = style.join();
    const material = this.byStyle.get(key) ?? create();
    this.byStyle.set(key, material);
    return material;
  }
}
