import { boundsAbout } from '../geometry/viewport';
import { type Preset, preset } from './preset';

/** Finer than the default, since most of these have narrow peaks or ripples. */
const RESOLUTION = 90;

/** A surface over the square from −reach to reach. */
function surface(name: string, source: string, reach: number, tags: string[]): Preset {
  const domain = boundsAbout({ x: 0, y: 0 }, { x: 2 * reach, y: 2 * reach });
  const params = { domain, resolution: RESOLUTION };
  return preset(name, { kind: 'surface3d', source, params }, tags);
}

export const SURFACES = [
  surface('Monkey saddle', 'x^3-3xy^2', 1, ['cubic', 'critical point', 'harmonic']),
  surface('Mexican hat', '(1-x^2-y^2)e^(-(x^2+y^2)/2)', 4, ['Ricker wavelet', 'sombrero']),
  surface('Egg crate', 'sin(x)sin(y)', 6.3, ['trigonometry', 'periodic', 'wave']),
  surface('Paraboloid', 'x^2+y^2', 2, ['bowl', 'quadric', 'minimum', 'critical point']),
  surface('Ripple', 'cos(x^2+y^2)/(2+x^2+y^2)', 4, ['wave', 'water', 'trigonometry']),
  surface('Saddle', 'x^2-y^2', 2, ['hyperbolic paraboloid', 'quadric', 'critical point']),
  surface('Volcano', '(x^2+y^2)e^(-x^2-y^2)', 2.5, ['crater', 'exponential', 'ring']),
  surface('Scherk’s surface', 'ln(cos(y)/cos(x))', 1.5, ['minimal', 'soap film', 'logarithm']),
  surface('Four peaks', 'x^2y^2e^(-x^2-y^2)', 2.8, ['maximum', 'exponential', 'laser mode']),
  surface('Peak and pit', 'xe^(-x^2-y^2)', 2.5, ['maximum', 'minimum', 'critical point']),
  surface('Plücker’s conoid', '2xy/(x^2+y^2)', 2, ['limit', 'discontinuity', 'ruled']),
  surface('Gaussian hill', 'e^(-x^2-y^2)', 2.5, ['bell', 'exponential', 'maximum']),
  surface('Dog saddle', 'x^3y-xy^3', 1, ['quartic', 'critical point', 'harmonic']),
  surface('Pyramid', '4-|x+y|-|x-y|', 2, ['absolute value', 'planes']),
  surface('Hyperbolic waves', 'sin(xy)', 2.2, ['trigonometry', 'hyperbola']),
  surface('Hemisphere', '√(4-x^2-y^2)', 2, ['dome', 'quadric', 'square root']),
];
