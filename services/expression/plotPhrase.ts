import { inBrackets, multipleOf, numeral, sumOf, symbol, toThe } from '../formula/build';
import type { FormulaKind } from '../formula/kinds';
import { parseFormula } from '../formula/parse';
import { BINDING, bindingOf } from '../formula/precedence';
import { toText } from '../formula/toText';
import type { Tree } from '../formula/tree';
import type { Phrase } from '../formula/typeset/phrase';
import { superscript } from '../numbers/format';
import type { ComplexParams } from './complex';
import { LEFT_SIDES, OPERATOR_SIGNS } from './describe';
import type { Distribution } from './distribution';
import type { Expression, Plot } from './expression';
import { isComparable } from './workspace';

/** Null stands for text that is empty or does not parse. */
type Parts = (Tree | string | null)[];

function read(text: string, kind: FormulaKind = 'constant'): Tree | null {
  return parseFormula(text, kind).tree;
}

function asOperand(tree: Tree | null): Tree | null {
  return tree && bindingOf(tree) < BINDING.atom ? inBrackets(tree) : tree;
}

function locusParts(typed: ComplexParams<'locus'>['typed']): Parts {
  const [re, im, r] = [typed.re, typed.im, typed.r].map((text) => read(text));
  if (!re || !im) return [null];
  const terms: Tree[] = [];
  if (toText(re) !== '0') terms.push(re);
  if (toText(im) !== '0') terms.push(multipleOf(im, symbol('i')));
  return terms.length === 0 ? ['|z| = ', r] : ['|z − ', asOperand(sumOf(terms)), '| = ', r];
}

function complexParts(params: ComplexParams): Parts {
  const operand = (text: string): Tree | null => asOperand(read(text, 'complex'));
  switch (params.mode) {
    case 'locus':
      return locusParts(params.typed);
    case 'arithmetic': {
      const { z1, z2 } = params.typed;
      return [operand(z1), ` ${OPERATOR_SIGNS[params.operator]} `, operand(z2)];
    }
    case 'power': {
      const base = operand(params.typed.z);
      return [base && toThe(base, numeral(params.k))];
    }
    case 'roots':
      return [`z${superscript(params.n)} = 1`];
  }
}

function distributionParts(dist: Distribution): Parts {
  const parameters =
    dist.type === 'binomial'
      ? ['n = ', read(dist.typed.n), ',  p = ', read(dist.typed.p)]
      : ['μ = ', read(dist.typed.mu), ',  σ = ', read(dist.typed.sigma)];
  const [a, b] = [read(dist.typed.a), read(dist.typed.b)];
  if (dist.a === null) return dist.b === null ? parameters : [...parameters, ',  X ≤ ', b];
  if (dist.b === null) return [...parameters, ',  X ≥ ', a];
  const [low, high] = dist.a <= dist.b ? [a, b] : [b, a];
  return [...parameters, ',  ', low, ' ≤ X ≤ ', high];
}

function expressionParts({ kind, source, params }: Expression): Parts {
  if (kind === 'complex') return complexParts(params);
  if (kind === 'distribution') return distributionParts(params.dist);
  const tree = read(source, kind === 'revolution' ? 'explicit2d' : kind);
  if (kind === 'implicit2d') {
    return tree?.type === 'binary' && tree.operator === '=' ? [tree] : [tree, ' = 0'];
  }
  const equation = [`${LEFT_SIDES[kind]} = `, tree];
  if (kind === 'revolution') {
    return [...equation, ',  ', read(params.typed.a), ' ≤ x ≤ ', read(params.typed.b)];
  }
  if (kind === 'surface3d' && params.plane) {
    return [...equation, `,  ${params.plane.type} = `, read(params.plane.typed)];
  }
  return equation;
}

function plotParts({ expression, compareWith }: Plot): Parts {
  if (!compareWith || !isComparable(expression)) return expressionParts(expression);
  const [a, b] = [expression, compareWith].map(({ source }) => read(source, expression.kind));
  return a && b ? [a, '  and  ', b] : [a ?? b];
}

/** The mathematics that defines a plot, ready to typeset. Null if any of its text does not parse. */
export function plotPhrase(plot: Plot): Phrase | null {
  const parts = plotParts(plot);
  return parts.every((part) => part !== null) ? parts : null;
}
