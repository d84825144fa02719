import type { ReactNode } from 'react';

import { hasNumberableAxis } from '@/services/probability/bell';

import { useDistribution } from '../useDistribution';
import { BinomialChart } from './BinomialChart';
import { NormalChart } from './NormalChart';

export function DistributionChart({ isHeld }: { isHeld: boolean }): ReactNode {
  const dist = useDistribution();
  if (dist.type === 'binomial') return <BinomialChart dist={dist} isHeld={isHeld} />;
  const variable = hasNumberableAxis(dist) ? 'x' : 'z';
  return <NormalChart key={variable} variable={variable} dist={dist} isHeld={isHeld} />;
}
