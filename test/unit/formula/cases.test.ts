import { parseFormula } from '@/services/formula/parse';
import cases from '@/test/cases/formulas.json';

const EXPLANATIONS = {
  'nothing follows the +': "Nothing follows the '+'",
  'two operators in a row': 'Two operators in a row',
  'closing bracket with no opening one': 'no opening bracket',
  'sin has no argument': 'sin needs an argument',
  'malformed number': "'1.2.3' is not a number",
  'ambiguous: x^2 or 2x': 'write x^2 or 2x',
  'no operator between two numbers': 'No operator between 2 and 3',
  'ambiguous: 2×10^-3 or 2×e−3': 'write 2×10^−3 or 2×e−3',
  'ambiguous: 10000 or 10.000': 'write 10000 or 10.000',
  'more than one =': "More than one '='",
  'inequalities are not plotted': 'Inequalities are not plotted',
  'over 200 characters': 'the limit is 200',
};

test.each(cases.filter((entry) => entry.means))('$typed means $means', (entry) => {
  const value = parseFormula(entry.typed, entry.kind).compiled(entry.x, entry.y);
  if (entry.value === null) expect(Number.isFinite(value)).toBe(false);
  else expect(Math.abs(value - entry.value)).toBeLessThanOrEqual(1e-9 * Math.abs(entry.value));
});

test.each(cases.filter((entry) => !entry.means))('$typed is refused', (entry) => {
  const { ok, compiled, error } = parseFormula(entry.typed, entry.kind);
  expect({ ok, compiled }).toEqual({ ok: false, compiled: null });
  if (entry.message) expect(error.message).toBe(entry.message);
  else expect(error.message).toContain(EXPLANATIONS[entry.cause]);
  if ('position' in entry) expect(error.position).toBe(entry.position);
});
