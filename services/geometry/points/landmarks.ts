import type { CompiledFormula } from '../../formula/evaluation/compile';
import type { Frame } from '../types';
import { type NamedPoint, type PointSet, pointSetOf, searchOf } from './pointSet';
import { heightAt } from './precision';
import { findTurns } from './turns';
import { findZeros } from './zeros';

/** The zeros, turning points and y-intercept of y = formula(x) that are in view. */
export function findLandmarks(formula: CompiledFormula, frame: Frame): PointSet {
  const search = searchOf([formula], frame);
  const zeros = findZeros(formula, search);
  const { turns, isPartial } = findTurns(formula, search);
  const points: NamedPoint[] = [
    ...zeros.places.map(({ x }) => ({ x, y: 0, name: 'Zero' })),
    ...turns.map((turn) => ({
      x: turn.x,
      y: heightAt([formula], turn),
      name: turn.isMaximum ? 'Local maximum' : 'Local minimum',
    })),
  ];
  if (Number.isFinite(formula(0))) {
    points.push({ x: 0, y: heightAt([formula], { x: 0, doubt: 0 }), name: 'y-intercept' });
  }
  return pointSetOf(points, isPartial || zeros.isPartial, frame);
}
