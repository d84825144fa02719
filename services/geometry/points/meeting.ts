import { compile } from '../../formula/evaluation/compile';
import { solvedForY } from '../../formula/solvedForY';
import type { Tree } from '../../formula/tree';
import { coordinateLabel } from '../ticks';
import type { Frame } from '../types';
import { pixelOf } from '../viewport';
import type { Contact } from './contact';
import { explicitContact } from './explicitContact';
import { implicitContact } from './implicitContact';
import { type PointSet, pointSetOf } from './pointSet';

export interface Meeting extends PointSet {
  /** What was found, in words that lead up to the points if there are any. */
  summary: string;
  overlaps: boolean;
}

function contactOf(isExplicit: boolean, a: Tree, b: Tree, frame: Frame): Contact {
  // A search along x alone is the surer one beside asymptotes and close touches.
  const [first, second] = isExplicit ? [a, b] : [solvedForY(a), solvedForY(b)];
  if (first && second) return explicitContact(first, second, frame);
  return implicitContact(compile(a), compile(b), frame);
}

function describeOverlap({ stretches = [] }: Contact, frame: Frame): string {
  if (stretches.length === 0) return 'along a stretch';
  const { xMin, xMax } = frame.bounds;
  const precision = Math.min(pixelOf(frame).x, 0.01);
  const [from, to, ...later] = stretches
    .flatMap(({ min, max }) => [min, max])
    .map((x) => (x < xMin || x > xMax ? null : coordinateLabel(x, precision)));
  const isHole = !from && later[0] === to && !later[1];
  if (later.length > 0) return isHole ? `except at x = ${to}` : 'along several stretches';
  if (from && to) return `between x = ${from} and x = ${to}`;
  if (from) return `to the right of x = ${from}`;
  return to ? `to the left of x = ${to}` : 'throughout this view';
}

function summaryOf(contact: Contact, { readings, isCrowded }: PointSet, frame: Frame): string {
  if (contact.overlap === 'identical') return 'The curves are identical';
  if (contact.overlap === 'partial') {
    const ending = readings.length > 0 ? ', and meet at' : '';
    return `The curves coincide ${describeOverlap(contact, frame)}${ending}`;
  }
  if (isCrowded) return 'Too many intersections to mark them all. Zoom in.';
  if (readings.length === 0) return 'The curves do not meet in view';
  return readings.length > 2 ? `${readings.length} intersections in view` : 'In view, they meet at';
}

/** The intersections of two curves that are in view. */
export function findMeeting(
  kind: 'explicit2d' | 'implicit2d',
  a: Tree,
  b: Tree,
  frame: Frame,
): Meeting {
  const contact = contactOf(kind === 'explicit2d', a, b, frame);
  const named = contact.points.map((point) => ({ ...point, name: 'Intersection' }));
  const found = pointSetOf(named, contact.isPartial, frame);
  const points = contact.isSpotCheck ? { ...found, readings: [] } : found;
  return {
    ...points,
    summary: summaryOf(contact, points, frame),
    overlaps: contact.overlap !== 'none',
  };
}
