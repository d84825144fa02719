/** Closes in on where `holds` stops being true. Returns the last place inside and the first outside. */
export function bisect(
  holds: (at: number) => boolean,
  inside: number,
  outside: number,
  halvings: number,
): { inside: number; outside: number } {
  for (let step = 0; step < halvings; step++) {
    const middle = (inside + outside) / 2;
    if (holds(middle)) inside = middle;
    else outside = middle;
  }
  return { inside, outside };
}
