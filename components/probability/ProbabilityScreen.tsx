import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsTyping } from '@/stores/hooks';

import { Screen } from '../ui/Screen';
import { space } from '../ui/theme';
import { useLayout } from '../ui/useLayout';
import { DistributionChart } from './chart/DistributionChart';
import { DistributionHeader } from './DistributionHeader';
import { ParameterFields } from './ParameterFields';
import { RangeFields } from './RangeFields';
import { FormulaCard } from './results/FormulaCard';
import { OutsideCard } from './results/OutsideCard';
import { SummaryCard } from './results/SummaryCard';

/** Each part reads the store itself, so that a moving slider redraws only what it changes. */
export function ProbabilityScreen(): ReactNode {
  const [isSliding, setIsSliding] = useState(false);
  const { isLarge, isWide, isShort } = useLayout();
  // The fields' message lines then keep them apart.
  const isTyping = useIsTyping();
  const isCompact = isTyping && isShort;
  return (
    <Screen
      header={<DistributionHeader />}
      plot={<DistributionChart isHeld={isSliding} />}
      below={
        <>
          {!isCompact && <SummaryCard />}
          <View style={(!isTyping || isShort) && styles.spaced}>
            <ParameterFields onSlidingChange={setIsSliding} />
            <RangeFields />
          </View>
          {isCompact && <SummaryCard isAnswerOnly />}
          {isLarge && !isTyping && (
            <View style={[styles.spaced, !isWide && styles.sideBySide]}>
              <OutsideCard />
              <FormulaCard />
            </View>
          )}
        </>
      }
    />
  );
}

const styles = StyleSheet.create({
  spaced: { gap: space.sm },
  sideBySide: { flexDirection: 'row' },
});
