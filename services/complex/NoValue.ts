export type Fault = 'Division by zero' | 'Undefined' | 'Too large' | 'Too small';

/** Thrown by a calculation that has no value to give. */
export class NoValue extends Error {
  readonly fault: Fault;

  constructor(fault: Fault) {
    super(fault);
    this.fault = fault;
  }
}
