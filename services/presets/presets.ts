import { sort } from 'd3-array';

import { COMPLEX_FIGURES } from './complex';
import { EXPLICIT_CURVES, IMPLICIT_CURVES } from './curves';
import { DISTRIBUTIONS } from './distributions';
import type { Preset } from './preset';
import { SOLIDS } from './solids';
import { SURFACES } from './surfaces';

export type { Preset };

/** The first screenful. */
const OPENING = ['monkey-saddle', 'mexican-hat', 'lemniscate', 'vase', 'egg-crate'];

const GROUPS = [SURFACES, IMPLICIT_CURVES, SOLIDS, COMPLEX_FIGURES, EXPLICIT_CURVES, DISTRIBUTIONS];

/** After the opening, each group is spread over the whole list, so that every screenful is varied. */
function placeOf({ id }: Preset, shareOfGroup: number): number {
  return OPENING.includes(id) ? OPENING.indexOf(id) - OPENING.length : shareOfGroup;
}

const placed = GROUPS.flatMap((group) =>
  group.map((preset, index) => ({ preset, place: placeOf(preset, index / group.length) })),
);

export const PRESETS: Preset[] = sort(placed, ({ place }) => place).map(({ preset }) => preset);
