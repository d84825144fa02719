import { isSameExpression } from './equality';
import type { Expression } from './expression';
import { COPIED_ID, EDITED_ID, type Slot, type Workspace } from './workspace';

function isOwnWork({ id, kind, source }: Expression): boolean {
  const hasContent = source.trim() !== '' || kind === 'complex' || kind === 'distribution';
  return (id === EDITED_ID || id === COPIED_ID) && hasContent;
}

function isKeptBy(old: Expression, next: Expression): boolean {
  if (old.id === COPIED_ID && next.id === COPIED_ID) return true;
  // A curve's window follows the view, so only its formula was typed.
  const isCurve = old.kind === 'explicit2d' || old.kind === 'implicit2d';
  return isCurve
    ? old.kind === next.kind && old.source === next.source
    : isSameExpression(old, next);
}

/** The first user-edited expression in `before` that `after` overwrites, if any. */
export function findOverwrittenExpression(
  before: Partial<Workspace>,
  after: Partial<Workspace>,
): Expression | undefined {
  const entry = Object.entries(before).find(
    ([slot, old]) => isOwnWork(old) && !isKeptBy(old, after[slot as Slot] ?? old),
  );
  return entry?.[1];
}
