import { describePlot } from '@/services/expression/describe';
import { isSamePlot } from '@/services/expression/equality';
import { plotPhrase } from '@/services/expression/plotPhrase';
import { dayOf } from '@/services/favorites/dayOf';
import { searchFavorites } from '@/services/favorites/searchFavorites';
import { phraseText } from '@/services/formula/typeset/phrase';

import { curve, namesOf } from '../../support/runs';
import { SAMPLE_FAVORITES } from '../../support/sampleFavorites';

const sample = (name: string) => SAMPLE_FAVORITES.find((favorite) => favorite.name === name)!;
const formulaOf = (plot) => phraseText(plotPhrase(plot)!).replace(/ +/g, ' ');

function withParams(plot, params) {
  const { expression } = plot;
  return { ...plot, expression: { ...expression, params: { ...expression.params, ...params } } };
}

test.each([
  ['Bowl', 'z = x^2+y^2', 'z = x^2 + y^2'],
  ['Damped wave', 'y = 4sin(3x)/(1+x^2)', 'y = 4sin(3x)/(1 + x^2)'],
  ['Lemniscate ∞', '(x^2+y^2)^2=8(x^2-y^2)', '(x^2 + y^2)^2 = 8(x^2 − y^2)'],
  ['Saddle level', 'x^2-y^2 sliced at z = 2.5', 'z = x^2 − y^2, z = 5/2'],
  ['Cálculo, tarea 3', 'y = √x about the y-axis', 'y = √(x), 1 ≤ x ≤ π'],
  ['Parabola and line', 'x^2 and x', 'x^2 and x'],
  ['Окружность', 'Circle about (2, -1), r = √5', '|z − (2 − i)| = √5'],
  ['A quotient', '(3+4i) ÷ (1-2i)', '(3 + 4i) ÷ (1 − 2i)'],
  ['De Moivre', '(1+i)^-4', '(1 + i)^-4'],
  ['جذور الوحدة', 'Roots of unity, n = 12', 'z¹² = 1'],
  ['Sixes in 30 rolls', 'Binomial, n = 30, p = 1/6', 'n = 30, p = 1/6, X ≥ 8'],
  ['IQ scores', 'Normal, μ = 100, σ = 15', 'μ = 100, σ = 15, 85 ≤ X ≤ 115'],
])('%s is offered the name %s and listed as %s', (name, offered, formula) => {
  expect(describePlot(sample(name))).toBe(offered);
  expect(formulaOf(sample(name))).toBe(formula);
});

test.each([
  ['0', '0', '|z| = 1'],
  ['3', '0', '|z − 3| = 1'],
  ['-3', '0', '|z − (−3)| = 1'],
  ['0', '1', '|z − i| = 1'],
  ['1', '1-√2', '|z − (1 + (1 − √2)i)| = 1'],
  ['1', '1/2', '|z − (1 + (1/2)i)| = 1'],
])('the circle about (%s, %s) is %s', (re, im, formula) => {
  expect(formulaOf(withParams(sample('Окружность'), { typed: { re, im, r: '1' } }))).toBe(formula);
});

test('a typed left side is not repeated, and text that does not parse is not typeset', () => {
  expect(formulaOf(curve('y = 2x'))).toBe('y = 2x');
  expect(plotPhrase(curve('x+q'))).toBeNull();
});

test('a plot is the same as its copy, but not with another domain or second formula', () => {
  const pair = sample('Two sheets');
  const { domain, resolution } = pair.expression.params;
  const copy = { ...pair.expression, id: 'edited', params: { resolution, domain: { ...domain } } };
  expect(isSamePlot(pair, { ...pair, expression: copy })).toBe(true);
  expect(isSamePlot(pair, { ...pair, compareWith: null })).toBe(false);
  expect(isSamePlot(pair, withParams(pair, { domain: { ...domain, xMax: 9 } }))).toBe(false);
});

test.each([
  ['CALCULO', ['Cálculo, tarea 3']],
  ['окруж', ['Окружность']],
  ['compare', ['Parabola and line', 'Two sheets']],
  ['cos', ['Two sheets']],
  ['surface x²+y²', ['Bowl']],
])('a search for %s finds %j', (query, names) => {
  expect(namesOf(searchFavorites(SAMPLE_FAVORITES, query))).toEqual(names);
});

test('days turn at local midnight, and only other years are named', () => {
  const now = new Date(2027, 2, 1, 0, 5);
  const day = (...parts) => dayOf(new Date(...parts).toISOString(), now);
  expect(day(2027, 2, 1, 0, 1)).toBe('Today');
  expect(day(2027, 1, 28, 23, 59)).toBe('Yesterday');
  expect(day(2027, 1, 26)).toContain('26');
  expect(day(2027, 1, 26)).not.toContain('2027');
  expect(day(2026, 2, 1)).toContain('2026');
});
