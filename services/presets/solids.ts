import { type Preset, preset } from './preset';

type Turn = [axis: 'x' | 'y', a: number, b: number];

function solid(name: string, source: string, [axis, a, b]: Turn, tags: string[]): Preset {
  const params = { axis, interval: { a, b }, typed: { a: String(a), b: String(b) } };
  return preset(name, { kind: 'revolution', source, params }, ['volume', ...tags]);
}

export const SOLIDS = [
  solid('Vase', '2+sin(x)', ['x', 0, 7], ['pottery', 'trigonometry']),
  solid('Gabriel’s horn', '1/x', ['x', 1, 6], ['Torricelli’s trumpet', 'improper integral']),
  solid('Catenoid', 'cosh(x)', ['x', -1.5, 1.5], ['minimal', 'soap film', 'catenary']),
  solid('Sphere', '√(1-x^2)', ['x', -1, 1], ['ball', 'Archimedes', 'quadric']),
  solid('Ring cake', '2(x-1)(3-x)', ['y', 1, 3], ['shell method', 'parabola']),
  solid('Double cone', 'x', ['x', -1, 1], ['conic sections', 'quadric', 'hourglass']),
];
