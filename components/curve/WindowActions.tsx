import type { ReactNode } from 'react';

import type { CurveKind } from '@/services/expression/plots';
import { DEFAULT_VIEWPORT } from '@/services/geometry/limits';
import type { Size, Viewport } from '@/services/geometry/types';
import { useToast } from '@/stores/hooks';

import { DomainButton } from '../domain/DomainButton';
import { WindowSheet } from '../domain/WindowSheet';
import { ActionButton } from '../ui/ActionBar';
import type { PlottedCurve } from './plottedCurve';
import { useFit } from './useFit';

interface Props {
  kind: CurveKind;
  curves: PlottedCurve[];
  /** What the user must do before there is a curve to fit, if anything. */
  needs: string | null;
  viewport: Viewport;
  plotSize: Size | null;
  onChange(viewport: Viewport): void;
  /** Buttons that follow Domain. */
  children?: ReactNode;
}

/** The buttons of an ActionBar that set a 2D plot's window. */
export function WindowActions(props: Props): ReactNode {
  const { kind, curves, needs, viewport, plotSize, onChange, children } = props;
  const toast = useToast();
  const fit = useFit(kind, onChange);
  return (
    <>
      <DomainButton
        sheet={(onClose) => (
          <WindowSheet viewport={viewport} size={plotSize} onApply={onChange} onClose={onClose} />
        )}
      />
      {children}
      <ActionButton
        icon="fit-to-screen-outline"
        label="Fit"
        onPress={() => (needs ? toast({ message: needs }) : fit(curves))}
      />
      <ActionButton icon="restore" label="Reset view" onPress={() => onChange(DEFAULT_VIEWPORT)} />
    </>
  );
}
