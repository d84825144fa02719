import { minus, numeral } from '../../formula/build';
import { compile, type CompiledFormula } from '../../formula/evaluation/compile';
import type { Tree } from '../../formula/tree';
import { type Contour, traceContour } from '../contour/traceContour';
import { sampleCurve } from '../curve/sampleCurve';
import { FULL_DETAIL } from '../detail';
import { evenSteps } from '../lattice';
import { isGap } from '../limits';
import { alongX, alongY, type Profile } from '../profile';
import type { Box } from '../space/types';
import type { Bounds, Frame } from '../types';
import { type CuttingPlane, faceOf, isInBox, sectionViewport } from './planes';
import { pointsIfScraps, withBorderTouches } from './touches';

/** A surface z = f(x, y) over the floor of its box, and a plane through it. */
export interface Section {
  tree: Tree;
  formula: CompiledFormula;
  box: Box;
  plane: CuttingPlane;
}

/** A whole section is traced finely enough for a view this large. */
const WHOLE_SIZE = { width: 700, height: 700 };
const PROBES = 100;
const NOTHING: Contour = { polylines: [], isEverywhere: false };

function levelCurve({ tree, plane }: Section, frame: Frame, region: Bounds): Contour {
  const height = compile(minus(tree, numeral(plane.c)));
  const contour = traceContour(height, frame, region);
  return { ...contour, polylines: withBorderTouches(height, frame, region, contour.polylines) };
}

function profileOf({ formula, plane }: Section): Profile {
  return plane.type === 'x' ? alongY(formula, plane.c) : alongX(formula, plane.c);
}

function uprightCurve(section: Section, frame: Frame, region: Bounds): Contour {
  if (!isInBox(section.box, section.plane)) return NOTHING;
  const polylines = sampleCurve(profileOf(section), frame, region);
  return { ...NOTHING, polylines: pointsIfScraps(polylines, frame) };
}

/** Where the plane meets the surface, as far as that is in the frame and over the domain. */
export function traceSection(section: Section, frame: Frame): Contour {
  const { bounds } = frame;
  const isLevel = section.plane.type === 'z';
  const face = faceOf(section.box, section.plane.type);
  const region = {
    xMin: Math.max(bounds.xMin, face.xMin),
    xMax: Math.min(bounds.xMax, face.xMax),
    yMin: isLevel ? Math.max(bounds.yMin, face.yMin) : bounds.yMin,
    yMax: isLevel ? Math.min(bounds.yMax, face.yMax) : bounds.yMax,
  };
  if (region.xMin >= region.xMax || region.yMin >= region.yMax) return NOTHING;
  return isLevel ? levelCurve(section, frame, region) : uprightCurve(section, frame, region);
}

/** All of the section that the box holds, and a little above and below it. */
export function traceWholeSection(section: Section, detail = FULL_DETAIL): Contour {
  const bounds = sectionViewport(section.box, section.plane.type);
  return traceSection(section, { bounds, size: WHOLE_SIZE, detail });
}

/** Whether an upright plane with no curve in view still meets the surface, where that is clipped. */
export function isCutBeyondBox(section: Section): boolean {
  const { box, plane } = section;
  if (plane.type === 'z' || !isInBox(box, plane)) return false;
  const { xMin, xMax } = faceOf(box, plane.type);
  return evenSteps(xMin, xMax, PROBES)
    .map(profileOf(section).valueAt)
    .some((z) => !isGap(z));
}
