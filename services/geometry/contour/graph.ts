import type { Point, Polyline } from '../types';

/** A point of a contour, and those that it is joined to. */
export interface Knot extends Point {
  links: Knot[];
}

export function link(a: Knot, b: Knot): void {
  a.links.push(b);
  b.links.push(a);
}

function followLinks(start: Knot): Polyline {
  const line = [start.x, start.y];
  let knot = start;
  for (let next = knot.links.pop(); next; next = knot.links.pop()) {
    next.links.splice(next.links.indexOf(knot), 1);
    line.push(next.x, next.y);
    knot = next;
  }
  return line;
}

/** Joins knots into as few polylines as it can, using up their links. */
export function toPolylines(knots: Knot[]): Polyline[] {
  const lines = knots.filter(({ links }) => links.length === 0).map(({ x, y }) => [x, y]);
  // Open curves first, from their ends. Whatever is left is closed.
  for (const knot of knots) {
    if (knot.links.length % 2 === 1) lines.push(followLinks(knot));
  }
  for (const knot of knots) {
    while (knot.links.length > 0) lines.push(followLinks(knot));
  }
  return lines;
}
