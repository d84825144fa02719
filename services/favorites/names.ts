export const MAX_NAME_LENGTH = 40;

export function cleanName(typed: string): string {
  return typed.normalize('NFC').replace(/\s+/g, ' ').trim();
}

export function shortened(name: string, length = MAX_NAME_LENGTH): string {
  return [...name].slice(0, length).join('').trimEnd();
}

/** Why the text cannot be a name, or null if it can. */
export function nameError(typed: string): string | null {
  const { length } = [...cleanName(typed)];
  if (length === 0) return 'Type a name';
  return length > MAX_NAME_LENGTH ? `A name can have at most ${MAX_NAME_LENGTH} characters` : null;
}

/** The name, with " (2)", " (3)" and so on if it is taken. */
export function uniqueName(typed: string, taken: Set<string>): string {
  const name = cleanName(typed);
  let unique = shortened(name);
  for (let copy = 2; taken.has(unique); copy++) {
    const suffix = ` (${copy})`;
    unique = shortened(name, MAX_NAME_LENGTH - suffix.length) + suffix;
  }
  return unique;
}
