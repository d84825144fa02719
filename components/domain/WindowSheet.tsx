import { type ReactNode, useState } from 'react';

import type { Size, Viewport } from '@/services/geometry/types';
import { windowOf, withinLimits } from '@/services/geometry/viewport';

import { Segmented } from '../ui/Segmented';
import { DomainSheet } from './DomainSheet';

interface Props {
  viewport: Viewport;
  /** The plot's size, which decides the window that equal scales give. */
  size: Size | null;
  onApply(viewport: Viewport): void;
  onClose(): void;
}

const SCALES = [
  { value: true, label: 'Equal scales' },
  { value: false, label: 'Exactly this window' },
];

export function WindowSheet({ viewport, size, onApply, onClose }: Props): ReactNode {
  const [shown] = useState(() => withinLimits(size ? windowOf(viewport, size) : viewport));
  const [choice, setChoice] = useState<boolean | null>(null);
  const equalScales = choice ?? viewport.equalScales;
  return (
    <DomainSheet
      bounds={shown}
      onEdit={() => setChoice((chosen) => chosen ?? false)}
      onApply={(bounds) => onApply({ ...bounds, equalScales })}
      onClose={onClose}
    >
      <Segmented label="Scales" segments={SCALES} value={equalScales} onChange={setChoice} />
    </DomainSheet>
  );
}
