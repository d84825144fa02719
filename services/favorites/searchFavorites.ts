import { describePlot, KIND_NAMES, kindOf } from '../expression/describe';
import { matchesSearch } from '../search';
import type { Favorite } from './favorite';

/** Those whose name, kind or formula matches the query. */
export function searchFavorites(favorites: Favorite[], query: string): Favorite[] {
  return favorites.filter((favorite) =>
    matchesSearch(query, [favorite.name, KIND_NAMES[kindOf(favorite)], describePlot(favorite)]),
  );
}
