import { describeExpression, KIND_NAMES } from '../expression/describe';
import type { ExpressionKind } from '../expression/expression';
import { homeSlotOf } from '../expression/workspace';
import { matchesSearch } from '../search';
import { type Preset, PRESETS } from './presets';

export const FILTERS = ['All', 'Surfaces', 'Curves', 'Solids', 'Complex', 'Probability'] as const;

export type Filter = (typeof FILTERS)[number];

const FILTER_BY_KIND: Record<ExpressionKind, Filter> = {
  surface3d: 'Surfaces',
  explicit2d: 'Curves',
  implicit2d: 'Curves',
  revolution: 'Solids',
  complex: 'Complex',
  distribution: 'Probability',
};

export function findPresets(filter: Filter, query: string): Preset[] {
  return PRESETS.filter(({ name, tags, expression }) => {
    const ownFilter = FILTER_BY_KIND[expression.kind];
    if (filter !== 'All' && filter !== ownFilter) return false;
    const kindName = KIND_NAMES[homeSlotOf(expression)];
    return matchesSearch(query, [
      name,
      ...tags,
      kindName,
      ownFilter,
      describeExpression(expression),
    ]);
  });
}
