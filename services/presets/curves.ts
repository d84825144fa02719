import { boundsAbout } from '../geometry/viewport';
import { type Preset, preset } from './preset';

type Edges = [xMin: number, xMax: number, yMin: number, yMax: number];
/** How far the view reaches on each side of its centre. */
type Square = { reach: number; x?: number; y?: number };

function explicit(name: string, source: string, edges: Edges, tags: string[]): Preset {
  const [xMin, xMax, yMin, yMax] = edges;
  const domain = { xMin, xMax, yMin, yMax, equalScales: false };
  return preset(name, { kind: 'explicit2d', source, params: { domain } }, tags);
}

/** These are shapes, so both axes have one scale. */
function implicit(name: string, source: string, square: Square, tags: string[]): Preset {
  const { reach, x = 0, y = 0 } = square;
  const domain = { ...boundsAbout({ x, y }, { x: 2 * reach, y: 2 * reach }), equalScales: true };
  return preset(name, { kind: 'implicit2d', source, params: { domain } }, tags);
}

export const EXPLICIT_CURVES = [
  explicit('Wave packet', 'e^(-x^2/4)cos(8x)', [-5, 5, -1.4, 1.4], ['quantum', 'Gaussian']),
  explicit('Damped oscillation', 'e^(-x/4)sin(4x)', [-1, 13, -1.6, 1.6], ['spring', 'wave']),
  explicit('Fourier square wave', 'sin(x)+sin(3x)/3+sin(5x)/5', [-7, 7, -1.6, 1.6], ['series']),
  explicit('Sinc', 'sin(x)/x', [-20, 20, -0.5, 1.3], ['limit', 'signal', 'trigonometry']),
  explicit('Beats', 'sin(9x)+sin(10x)', [-9.5, 9.5, -3, 3], ['sound', 'interference', 'wave']),
  explicit('Witch of Agnesi', '8/(x^2+4)', [-8, 8, -0.6, 2.6], ['rational', 'Cauchy', 'bell']),
  explicit('Squeeze theorem', 'x sin(1/x)', [-0.11, 0.11, -0.13, 0.13], ['limit', 'analysis']),
  explicit('Logistic curve', '1/(1+e^(-x))', [-8, 8, -0.3, 1.3], ['sigmoid', 'growth']),
];

export const IMPLICIT_CURVES = [
  implicit('Lemniscate', '(x^2+y^2)^2=8(x^2-y^2)', { reach: 3.4 }, ['Bernoulli', 'infinity']),
  implicit('Heart', '(x^2+y^2-1)^3=x^2y^3', { reach: 1.6 }, ['sextic', 'love', 'valentine']),
  implicit('Four-leaf rose', '(x^2+y^2)^3=4x^2y^2', { reach: 1.1 }, ['quadrifolium', 'flower']),
  implicit('Chladni figure', 'cos(5x)cos(2y)=cos(2x)cos(5y)', { reach: 3.2 }, ['sound', 'plate']),
  implicit('Astroid', 'x^(2/3)+y^(2/3)=1', { reach: 1.3 }, ['hypocycloid', 'cusp', 'star']),
  implicit('Folium of Descartes', 'x^3+y^3=3xy', { reach: 2.6 }, ['cubic', 'loop', 'asymptote']),
  implicit('Cardioid', '(x^2+y^2-x)^2=x^2+y^2', { reach: 1.8, x: 0.9 }, ['epicycloid', 'cusp']),
  implicit('Elliptic curve', 'y^2=x^3-2x+1', { reach: 2.8 }, ['cubic', 'cryptography']),
  implicit('Trifolium', '(x^2+y^2)^2=y^3-3x^2y', { reach: 1.2, y: 0.2 }, ['rose', 'flower']),
  implicit('Devil’s curve', 'y^4-24y^2=x^4-25x^2', { reach: 8 }, ['quartic', 'diabolo']),
];
