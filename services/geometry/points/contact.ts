import type { Point, Range } from '../types';

/** What two curves have in common. */
export interface Contact {
  points: Point[];
  overlap: 'none' | 'partial' | 'identical';
  /** The ranges of x over which explicit curves overlap. An end may be infinite. */
  stretches?: Range[];
  /** There were too many points to find them all. */
  isPartial: boolean;
  /** The points are so few of the whole that to mark them would mislead. */
  isSpotCheck?: boolean;
}
