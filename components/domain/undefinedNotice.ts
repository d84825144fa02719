import type { Remnant } from '@/services/geometry/coverage';

import type { Notice } from '../ui/PlotNotice';

/** The notice of a plot that is over 90% gaps. `fit` moves the domain to what is defined. */
export function undefinedNotice({ share }: Remnant, fit: (() => void) | null): Notice {
  const amount = share < 0.01 ? 'Under 1%' : `About ${Math.round(100 * share)}%`;
  return {
    message: 'Function undefined on this domain',
    detail: share > 0 ? `${amount} of it is defined` : undefined,
    action: fit ? { label: 'Fit domain', run: fit } : undefined,
  };
}
