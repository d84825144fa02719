import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { hasFaultyField } from '@/services/probability/fields';
import { insideRange, statisticsOf } from '@/services/probability/summary';

import { Card } from '../../ui/Card';
import { colors, space } from '../../ui/theme';
import { useAnnouncement } from '../../ui/useAnnouncement';
import { useLayout } from '../../ui/useLayout';
import { useDistribution } from '../useDistribution';
import { FigureView, spoken } from './FigureView';

const NARROWEST_ROOMY_PHONE = 375;

/** The statistics and the range's probability. They go grey while they lag behind a faulty field. */
export function SummaryCard(): ReactNode {
  const dist = useDistribution();
  const { isLarge, isWide } = useLayout();
  const { width } = useWindowDimensions();
  const isStale = hasFaultyField(dist);
  const answer = insideRange(dist);
  useAnnouncement(answer.text && `${answer.name} ${spoken(answer.text)}`);

  const isNarrow = !isLarge && (isWide || width < NARROWEST_ROOMY_PHONE);
  const phoneSize = isNarrow ? 13 : 16;
  return (
    <Card testID="summary" style={[styles.card, isNarrow && styles.narrow]}>
      {statisticsOf(dist).map((figure) => (
        <FigureView
          key={figure.name}
          {...figure}
          fontSize={isLarge ? 25 : phoneSize}
          color={isStale ? colors.muted : colors.text}
          style={isLarge && isWide ? styles.third : styles.statistic}
        />
      ))}
      <FigureView
        {...answer}
        isAnswer
        fontSize={isLarge ? 40 : phoneSize}
        color={isStale ? colors.muted : colors.magenta}
        style={styles.answer}
      />
    </Card>
  );
}

// Each column has room for its longest everyday number, so that none shifts under a moving slider.
const styles = StyleSheet.create({
  card: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.md, paddingRight: 0 },
  narrow: { columnGap: space.sm },
  statistic: { minWidth: '18%' },
  third: { minWidth: '29%' },
  answer: { minWidth: '30%' },
});
