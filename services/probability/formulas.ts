import type { DistributionType } from '../expression/distribution';
import { type MathBox, row } from '../formula/typeset/box';
import { layoutPhrase } from '../formula/typeset/phrase';
import { bracketed, fraction, radical, raised } from '../formula/typeset/structures';

interface Formula {
  box: MathBox;
  /** For screen readers. */
  label: string;
}

const math = (text: string): MathBox => layoutPhrase([text]);

/** A fraction without its bar. */
const N_CHOOSE_K = bracketed({ ...fraction(math('n'), math('k')), shapes: [] });

/** Each distribution's formulas, as a textbook prints them. */
export const FORMULAS: Record<DistributionType, Formula[]> = {
  binomial: [
    {
      label: 'P(X = k) = C(n, k) p^k (1 − p)^(n − k)',
      box: row(
        math('P(X = k) = '),
        N_CHOOSE_K,
        ' ',
        raised(math('p'), math('k')),
        raised(math('(1 − p)'), math('n−k')),
      ),
    },
    { label: 'E(X) = np', box: row('E', math('(X) = np')) },
    { label: 'Var(X) = np(1 − p)', box: row('Var', math('(X) = np(1 − p)')) },
  ],
  normal: [
    {
      label: 'z = (x − μ)/σ, f(x) = e^(−z^2/2)/(σ√(2π))',
      box: row(
        math('z = '),
        fraction(math('x − μ'), math('σ')),
        math(',     f(x) = '),
        fraction(math('1'), row(math('σ'), radical(math('2π')))),
        raised(math(' e'), math('−z²/2')),
      ),
    },
    {
      label: 'P(a ≤ X ≤ b) = Φ((b − μ)/σ) − Φ((a − μ)/σ)',
      box: row(
        math('P(a ≤ X ≤ b)'),
        ' = Φ',
        bracketed(fraction(math('b − μ'), math('σ'))),
        ' − Φ',
        bracketed(fraction(math('a − μ'), math('σ'))),
      ),
    },
  ],
};
