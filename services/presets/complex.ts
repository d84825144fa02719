import type { ComplexParams } from '../expression/complex';
import { type Preset, preset } from './preset';

function complex(name: string, params: ComplexParams, tags: string[]): Preset {
  return preset(name, { kind: 'complex', source: '', params }, tags);
}

export const COMPLEX_FIGURES = [
  complex('Gauss’s 17-gon', { mode: 'roots', n: 17, typed: { n: '17' } }, [
    'roots of unity',
    'heptadecagon',
    'polygon',
  ]),
  complex('Spiral of powers', { mode: 'power', k: 6, typed: { z: '1+i', k: '6' } }, [
    'de Moivre',
    'logarithmic spiral',
  ]),
  complex(
    'Parallelogram rule',
    { mode: 'arithmetic', operator: 'add', typed: { z1: '4+i', z2: '1+3i' } },
    ['addition', 'sum', 'vectors'],
  ),
  complex(
    'Quarter turn',
    { mode: 'arithmetic', operator: 'multiply', typed: { z1: '2+i', z2: 'i' } },
    ['multiplication by i', 'rotation', 'vectors'],
  ),
  complex('Unit circle', { mode: 'locus', typed: { re: '0', im: '0', r: '1' } }, [
    'locus',
    'modulus',
  ]),
];
