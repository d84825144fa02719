import type { Persistence } from './persistence';

export interface Autosave {
  /** Resolves to whether storage could be read. */
  read(persistence: Persistence): Promise<boolean>;
  /** Writes every unsaved change now. Resolves to those that could not be written. */
  write(): Promise<Persistence[]>;
}

/** The longest that a change waits, so that a drag is not written on every frame. */
const WRITE_DELAY_MS = 300;

/** Writes stores as they change, one turn at a time. A run of failed writes is reported once. */
export function createAutosave(persisted: Persistence[], onFailure: () => void): Autosave {
  let lastTurn: Promise<unknown> = Promise.resolve();
  let timer: ReturnType<typeof setTimeout> | undefined;
  let wasFailing = false;

  function inTurn<Result>(task: () => Promise<Result>): Promise<Result> {
    const turn = lastTurn.then(task);
    lastTurn = turn;
    return turn;
  }

  async function writeAll(): Promise<Persistence[]> {
    clearTimeout(timer);
    timer = undefined;
    const outcomes = await Promise.all(persisted.map((each) => each.write()));
    const failed = persisted.filter((_each, index) => !outcomes[index]);
    if (failed.length > 0 && !wasFailing) onFailure();
    wasFailing = failed.length > 0;
    return failed;
  }

  function writeSoon(): void {
    timer ??= setTimeout(() => inTurn(writeAll), WRITE_DELAY_MS);
  }

  for (const each of persisted) each.subscribe(writeSoon);
  return { read: ({ read }) => inTurn(read), write: () => inTurn(writeAll) };
}
