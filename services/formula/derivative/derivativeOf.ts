import { call, minus, numeral, over, plus } from '../build';
import type { FunctionName } from '../functions';
import { loadDifferentiate } from '../mathjs/loadDifferentiate';
import { MAX_FORMULA_LENGTH } from '../parse';
import { toText } from '../toText';
import { mentions, someNode, type Tree } from '../tree';
import { simplify } from './simplify';

export type Derivative = { text: string; refusal?: never } | { text?: never; refusal: string };

const JUMPING: FunctionName[] = ['floor', 'ceil', 'round', 'sign', 'mod'];
const TOO_LONG = {
  refusal: `The derivative would be longer than ${MAX_FORMULA_LENGTH} characters`,
};
/** An unsimplified formula past this size is refused at once, since tidying it would be slow. */
const MOST_NODES = 900;

/** The same formula with min and max written by means of abs, which has a derivative. */
function withoutExtremes(tree: Tree): Tree {
  if (!mentions(tree, 'x') || tree.type === 'symbol' || tree.type === 'number') return tree;
  if (tree.type === 'binary') {
    return { ...tree, left: withoutExtremes(tree.left), right: withoutExtremes(tree.right) };
  }
  if (tree.type !== 'call') return { ...tree, operand: withoutExtremes(tree.operand) };
  const args = tree.args.map(withoutExtremes);
  if (tree.name !== 'min' && tree.name !== 'max') return { ...tree, args };
  const towards = tree.name === 'max' ? plus : minus;
  return args.reduce((a, b) => over(towards(plus(a, b), call('abs', minus(a, b))), numeral(2)));
}

function isOversized(tree: Tree): boolean {
  let nodes = 0;
  return someNode(tree, () => ++nodes > MOST_NODES);
}

/** The derivative of a formula in x as one could type it, or why there is none to give. */
export function derivativeOf(tree: Tree): Derivative {
  const jumping = JUMPING.find((name) =>
    someNode(tree, (node) => node.type === 'call' && node.name === name && mentions(node, 'x')),
  );
  if (jumping) return { refusal: `There is no derivative to give, because ${jumping} jumps` };
  const smooth = withoutExtremes(tree);
  if (isOversized(smooth)) return TOO_LONG;
  const raw = loadDifferentiate().differentiate(smooth);
  if (isOversized(raw)) return TOO_LONG;

  const spaced = toText(simplify(raw));
  const text = spaced.length > MAX_FORMULA_LENGTH ? spaced.replace(/ ([+−]) /g, '$1') : spaced;
  return text.length > MAX_FORMULA_LENGTH ? TOO_LONG : { text };
}
