import * as v from 'valibot';

import pictures from '@/assets/presets/pictures.json';
import { curveNotice } from '@/components/curve/curveNotice';
import { surfaceNotice } from '@/components/surface/surfaceNotice';
import { wholePower } from '@/services/complex/modes/power';
import { ExpressionSchema } from '@/services/expression/expression';
import { plotPhrase } from '@/services/expression/plotPhrase';
import { readNumber } from '@/services/formula/readNumber';
import { CURVE_GEOMETRY } from '@/services/geometry/curve/kinds';
import { alongX } from '@/services/geometry/profile';
import { shapeSolid } from '@/services/geometry/solid/shapeSolid';
import { heightRangeOf } from '@/services/geometry/surface/heightRange';
import { sampleSurface } from '@/services/geometry/surface/sampleSurface';
import { surfaceMesh } from '@/services/geometry/surface/surfaceMesh';
import { windowOf } from '@/services/geometry/viewport';
import { COMPLEX_FIGURES } from '@/services/presets/complex';
import { EXPLICIT_CURVES, IMPLICIT_CURVES } from '@/services/presets/curves';
import { DISTRIBUTIONS } from '@/services/presets/distributions';
import { FILTERS, findPresets } from '@/services/presets/filters';
import { PRESETS } from '@/services/presets/presets';
import { SOLIDS } from '@/services/presets/solids';
import { SURFACES } from '@/services/presets/surfaces';
import { readField } from '@/services/probability/fields';

import { calculate, outcomeOf, valueOf } from '../../support/complex';
import { compiled } from '../../support/formulas';

const PLOT_SIZES = [
  { width: 390, height: 560 },
  { width: 696, height: 820 },
];

const namesOf = (presets) => presets.map(({ name }) => name);
const kindsOf = (presets) => new Set(presets.map(({ expression }) => expression.kind));

test('there are at least 40 distinct presets, of all six kinds', () => {
  expect(new Set(PRESETS.map(({ id }) => id)).size).toBe(PRESETS.length);
  expect(PRESETS.length).toBeGreaterThanOrEqual(40);
  expect(kindsOf(PRESETS.slice(0, 8)).size).toBe(6);
  expect(namesOf(PRESETS)).toEqual(
    expect.arrayContaining(['Paraboloid', 'Monkey saddle', 'Mexican hat', 'Lemniscate']),
  );
});

test.each(PRESETS)('$name parses, and survives storage', ({ expression }) => {
  expect(plotPhrase({ expression, compareWith: null })).not.toBeNull();
  expect(v.parse(ExpressionSchema, JSON.parse(JSON.stringify(expression)))).toEqual(expression);
});

describe('draws with no notice:', () => {
  test.each(SURFACES)('$name', ({ expression: { kind, source, params } }) => {
    const samples = sampleSurface(compiled(source, kind), params.domain, params.resolution);
    const heights = heightRangeOf([samples]);
    expect(surfaceNotice(samples, heights, jest.fn())).toBeNull();
    expect(surfaceMesh(samples, heights).indices.length).toBeGreaterThan(10_000);
  });

  test.each([...EXPLICIT_CURVES, ...IMPLICIT_CURVES])('$name', ({ expression }) => {
    const { kind, source, params } = expression;
    const formula = compiled(source, kind);
    for (const size of PLOT_SIZES) {
      const bounds = windowOf(params.domain, size);
      const traced = CURVE_GEOMETRY[kind].trace(formula, { bounds, size, detail: 1 });
      expect(curveNotice(kind, { formula, ...traced }, bounds, jest.fn())).toBeNull();
    }
  });

  test.each(SOLIDS)('$name', ({ expression: { source, params } }) => {
    const formula = compiled(source, 'explicit2d');
    const { a, b } = params.interval;
    const interval = { min: a, max: b };
    const { heights, mesh } = shapeSolid({ curve: alongX(formula), axis: params.axis, interval });
    expect(Object.values(params.typed).map((end) => readNumber(end).value)).toEqual([a, b]);
    expect(CURVE_GEOMETRY.explicit2d.remnant(formula, { xMin: a, xMax: b })).toBeNull();
    expect(heights.clipped).toEqual([]);
    expect(mesh.indices.length).toBeGreaterThan(0);
  });

  test.each(COMPLEX_FIGURES)('$name', ({ expression: { params } }) => {
    const { mode, typed, operator, k } = params;
    const outcomes = Object.values(typed).map(outcomeOf);
    if (mode === 'power') outcomes.push(wholePower(valueOf(typed.z), k));
    if (operator) outcomes.push(calculate(valueOf(typed.z1), operator, valueOf(typed.z2)));
    for (const outcome of outcomes) {
      expect(outcome).toEqual({ value: expect.anything(), fault: null });
    }
  });

  test.each(DISTRIBUTIONS)('$name', ({ expression: { params } }) => {
    for (const [field, text] of Object.entries(params.dist.typed)) {
      expect(readField(field, text)).toEqual({ value: params.dist[field], error: null });
    }
  });
});

test('every preset has its own picture from `npm run pictures`, within 1.5 MB in all', () => {
  const uris = Object.values(pictures);
  expect(Object.keys(pictures).sort()).toEqual(PRESETS.map(({ id }) => id).sort());
  for (const uri of uris) expect(uri).toMatch(/^data:image\/webp;base64,.{2000}/);
  expect(new Set(uris).size).toBe(PRESETS.length);
  expect(Buffer.byteLength(uris.join(''), 'base64')).toBeLessThan(1_500_000);
});

test('each preset is under exactly one filter besides All', () => {
  const filtered = FILTERS.slice(1).flatMap((filter) => findPresets(filter, ''));
  expect(namesOf(filtered).sort()).toEqual(namesOf(PRESETS).sort());
  expect(findPresets('All', '')).toEqual(PRESETS);
});

test.each([
  ['All', 'MONKEY ', ['Monkey saddle']],
  ['All', 'soap film', ['Catenoid', 'Scherk’s surface']],
  ['Solids', 'soap film', ['Catenoid']],
  ['Curves', 'soap film', []],
  ['All', 'x³ − 3xy²', ['Monkey saddle']],
  ['All', 'binomial', ['Coin tosses', 'Rolling sixes']],
])('under %s, %j finds %j', (filter, query, names) => {
  expect(namesOf(findPresets(filter, query)).sort()).toEqual(names);
});
