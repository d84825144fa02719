import type { ReactNode } from 'react';

import { useViewSetting } from '@/stores/hooks';

import { ArithmeticScreen } from './arithmetic/ArithmeticScreen';
import { LocusScreen } from './locus/LocusScreen';
import { PowerScreen } from './power/PowerScreen';
import { RootsScreen } from './roots/RootsScreen';

const SCREENS = {
  locus: LocusScreen,
  arithmetic: ArithmeticScreen,
  power: PowerScreen,
  roots: RootsScreen,
};

export function ComplexScreen(): ReactNode {
  const [mode] = useViewSetting('complexMode');
  const ModeScreen = SCREENS[mode];
  return <ModeScreen />;
}
