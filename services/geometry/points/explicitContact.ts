import { minus } from '../../formula/build';
import { compile } from '../../formula/evaluation/compile';
import type { Tree } from '../../formula/tree';
import { isGap } from '../limits';
import type { Frame } from '../types';
import type { Contact } from './contact';
import { searchOf } from './pointSet';
import { blurredAt, heightAt } from './precision';
import { stationsOver, SURVEY } from './stations';
import { findZeros } from './zeros';

/** Farther out, two spellings of one function overflow in different ways. */
const NEAR_SURVEY = SURVEY.filter((x) => Math.abs(x) < 300);

/** Where the curves y = first and y = second meet in view. */
export function explicitContact(first: Tree, second: Tree, frame: Frame): Contact {
  const [a, b, difference] = [first, second, minus(first, second)].map((tree) => compile(tree));
  const search = searchOf([a, b], frame);

  const agreeAt = (x: number): boolean => {
    const [yA, yB] = [a(x), b(x)];
    if (yA === yB || (isGap(yA) && isGap(yB))) return true;
    const isRounding = difference.vanishesAt(x) && blurredAt(difference, x).unbroken;
    return isRounding || Math.abs(yA - yB) < 1e-13 * Math.abs(yA) + 1e-300;
  };
  const stations = stationsOver(search);
  if (stations.every(agreeAt) && NEAR_SURVEY.every(agreeAt)) {
    const exists = [stations, NEAR_SURVEY].some((xs) => xs.some((x) => !isGap(a(x))));
    return { points: [], overlap: exists ? 'identical' : 'none', isPartial: false };
  }

  const zeros = findZeros(difference, search);
  const stretches = zeros.stretches.filter(({ min, max }) => min < search.max && max > search.min);
  return {
    points: zeros.places.map((place) => ({ x: place.x, y: heightAt([a, b], place) })),
    overlap: stretches.length > 0 ? 'partial' : 'none',
    stretches,
    isPartial: zeros.isPartial,
  };
}
