/** A fault in what was typed. `position` is an index into the typed text. */
export class NotationError extends Error {
  readonly position: number;

  constructor(message: string, position: number) {
    super(message);
    this.position = position;
  }
}
