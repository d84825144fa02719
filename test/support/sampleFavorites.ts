import type { Favorite } from '../../services/favorites/favorite';
import format1 from '../cases/storedFormat1.json';

/** One of every kind, newest first. */
export const SAMPLE_FAVORITES = format1.favorites.data as Favorite[];

/** The samples over and over, numbered from the newest. */
export function manyFavorites(count: number): Favorite[] {
  return Array.from({ length: count }, (_, index) => {
    const sample = SAMPLE_FAVORITES[index % SAMPLE_FAVORITES.length];
    const lastUsedAt = new Date(Date.UTC(2026, 11, 1 - index, 12)).toISOString();
    return { ...sample, id: `many-${index + 1}`, name: `${sample.name} ${index + 1}`, lastUsedAt };
  });
}

/** The text that storage holds for this data. */
export function storedText(data: unknown) {
  return JSON.stringify({ version: 1, data });
}
