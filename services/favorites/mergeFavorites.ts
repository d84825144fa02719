import { applyChanges } from '../storage/merge';
import type { Favorite, FavoritesById } from './favorite';
import { withFavorite } from './names';

/** `onto`, with what changed between `before` and `after`. Names in `onto` keep their owners. */
export function mergeFavorites(
  before: FavoritesById,
  after: FavoritesById,
  onto: FavoritesById,
): FavoritesById {
  const merged = applyChanges(before, after, onto);
  const newlyNamed: Favorite[] = [];
  for (const [id, favorite] of Object.entries(after)) {
    if (favorite === before[id]) continue;
    delete merged[id];
    if (favorite.name !== before[id]?.name) {
      newlyNamed.push(favorite);
    } else if (onto[id]) {
      // Opening a favorite here must not undo its renaming or deletion elsewhere.
      merged[id] = { ...onto[id], lastUsedAt: favorite.lastUsedAt };
    }
  }
  return newlyNamed.reduce(withFavorite, merged);
}
