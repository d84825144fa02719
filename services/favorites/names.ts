import { collectGraphemes, countGraphemes } from 'unicode-segmenter/grapheme';

import type { Favorite, FavoritesById } from './favorite';

/** In characters as a reader counts them: a flag, or a letter with its accents, is one. */
const MAX_NAME_LENGTH = 40;

/** Room for 40 of the longest emoji, but not for accents piled up without end. */
const MAX_CODE_UNITS = 16 * MAX_NAME_LENGTH;

/** Anything but spaces, joiners, direction marks and the like. */
const VISIBLE = /[^\s\u00AD\u200C-\u200F\u202A-\u202E\u2060-\u206F\u3164\uFE00-\uFE0F]/;
const SPACES_AND_CONTROLS = /[\s\0-\x1F\x7F-\x9F]+/g;

function cleanName(typed: string): string {
  return typed
    .normalize('NFC')
    .replace(/[\u200B\uFEFF]/g, '')
    .replace(SPACES_AND_CONTROLS, ' ')
    .trim();
}

function shortened(name: string, length: number): string {
  return collectGraphemes(name).slice(0, length).join('').trimEnd();
}

/** Any text as a name. A cut is marked, since part of a formula reads as another formula. */
export function asName(text: string): string {
  const name = cleanName(text);
  return countGraphemes(name) > MAX_NAME_LENGTH ? `${shortened(name, MAX_NAME_LENGTH - 1)}…` : name;
}

/** Why the text cannot be a name, or null if it can. */
export function nameError(typed: string): string | null {
  const name = cleanName(typed);
  if (!VISIBLE.test(name)) return 'Type a name';
  const isTooLong = name.length > MAX_CODE_UNITS || countGraphemes(name) > MAX_NAME_LENGTH;
  return isTooLong ? `A name can have at most ${MAX_NAME_LENGTH} characters` : null;
}

/** The name, with " (2)", " (3)" and so on if it is taken. */
export function uniqueName(typed: string, taken: Set<string>): string {
  const name = cleanName(typed);
  let unique = name;
  for (let copy = 2; taken.has(unique); copy++) {
    const suffix = ` (${copy})`;
    unique = shortened(name, MAX_NAME_LENGTH - suffix.length) + suffix;
  }
  return unique;
}

/** The list with one favorite added or replaced, under a name that no other has. */
export function withFavorite(favorites: FavoritesById, favorite: Favorite): FavoritesById {
  const others = Object.values(favorites).filter(({ id }) => id !== favorite.id);
  const name = uniqueName(favorite.name, new Set(others.map((other) => other.name)));
  return { ...favorites, [favorite.id]: { ...favorite, name } };
}
