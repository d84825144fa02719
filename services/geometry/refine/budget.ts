import type { Profile } from '../profile';

/** What is left for looking between samples. It counts work, not time, so every device draws alike. */
export interface Budget {
  evaluations: number;
}

const EVALUATIONS_PER_ENCLOSURE = 4;

/** The same profile, with each use taken from a budget. */
export function chargedTo(budget: Budget, { valueAt, enclose, cost }: Profile): Profile {
  return {
    valueAt(at) {
      budget.evaluations -= 1;
      return valueAt(at);
    },
    enclose(from, to) {
      budget.evaluations -= EVALUATIONS_PER_ENCLOSURE;
      return enclose(from, to);
    },
    cost,
  };
}
