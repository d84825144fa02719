import type { CompiledFormula } from '../../formula/evaluation/compile';
import { type Contour, traceContour } from '../contour/traceContour';
import { type Remnant, remnantOf } from '../coverage';
import { evenSteps, sampleLattice } from '../lattice';
import { findLandmarks } from '../points/landmarks';
import type { PointSet } from '../points/pointSet';
import { alongX } from '../profile';
import type { Bounds, Frame, Point, Viewport } from '../types';
import { fitExplicit, fitImplicit } from './fit';
import { readExplicit, readImplicit, type Reading } from './reading';
import { sampleCurve } from './sampleCurve';

/** What a 2D screen needs of a kind of curve. */
export interface CurveGeometry {
  trace(formula: CompiledFormula, frame: Frame): Contour;
  read(formula: CompiledFormula, near: Point, frame: Frame): Reading | null;
  landmarks?(formula: CompiledFormula, frame: Frame): PointSet;
  fit(formula: CompiledFormula): Viewport | null;
  remnant(formula: CompiledFormula, bounds: Bounds): Remnant | null;
}

export const CURVE_GEOMETRY: Record<'explicit2d' | 'implicit2d', CurveGeometry> = {
  explicit2d: {
    trace: (formula, frame) => ({
      polylines: sampleCurve(alongX(formula), frame),
      isEverywhere: false,
    }),
    read: readExplicit,
    landmarks: findLandmarks,
    fit: fitExplicit,
    remnant: (formula, { xMin, xMax }) =>
      remnantOf(sampleLattice(formula, evenSteps(xMin, xMax, 499), Float64Array.of(0))),
  },
  implicit2d: {
    trace: traceContour,
    read: readImplicit,
    fit: fitImplicit,
    // Here a large value is merely far from the curve.
    remnant: (formula, { xMin, xMax, yMin, yMax }) =>
      remnantOf(
        sampleLattice(formula, evenSteps(xMin, xMax, 49), evenSteps(yMin, yMax, 49)),
        Number.isNaN,
      ),
  },
};
