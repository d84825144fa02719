import type { ReactNode } from 'react';

import { hasNumberableAxis } from '@/services/probability/bell';
import { useExpression, useViewSetting } from '@/stores/hooks';

import { BinomialChart } from './BinomialChart';
import { NormalChart } from './NormalChart';

export function DistributionChart({ isHeld }: { isHeld: boolean }): ReactNode {
  const [type] = useViewSetting('distributionType');
  const [expression] = useExpression(type);
  const { dist } = expression.params;
  if (dist.type === 'binomial') return <BinomialChart dist={dist} isHeld={isHeld} />;
  const variable = hasNumberableAxis(dist) ? 'x' : 'z';
  return <NormalChart key={variable} variable={variable} dist={dist} isHeld={isHeld} />;
}
