import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { hasFaultyField } from '@/services/probability/fields';
import { insideRange, statisticsOf } from '@/services/probability/summary';

import { Card } from '../../ui/Card';
import { colors, space } from '../../ui/theme';
import { useAnnouncement } from '../../ui/useAnnouncement';
import { type Layout, useLayout } from '../../ui/useLayout';
import { useThrottledExpression } from '../useThrottledExpression';
import { FigureView, spoken } from './FigureView';

/** The width, in ems, of a screen that holds all four numbers on one line. */
const LINE_WIDTH = 24;
const FULL_PHONE_SIZE = 16;

function fontSizes(
  { isLarge, isWide }: Layout,
  width: number,
): Record<'statistic' | 'answer', number> {
  if (isLarge) return { statistic: 25, answer: 40 };
  if (isWide) return { statistic: FULL_PHONE_SIZE, answer: 22 };
  const size = Math.min(Math.floor(width / LINE_WIDTH), FULL_PHONE_SIZE);
  return { statistic: size, answer: size };
}

/** The statistics and the range's probability. They go grey while they lag behind a faulty field. */
export function SummaryCard({ isAnswerOnly }: { isAnswerOnly?: boolean }): ReactNode {
  const { dist } = useThrottledExpression().params;
  const layout = useLayout();
  const sizes = fontSizes(layout, useWindowDimensions().width);
  const isNarrow = sizes.statistic < FULL_PHONE_SIZE;
  const isStale = hasFaultyField(dist);
  const answer = insideRange(dist);
  useAnnouncement(answer.text && `${answer.name} ${spoken(answer.text)}`);

  const answerView = (
    <FigureView
      {...answer}
      isAnswer
      fontSize={sizes.answer}
      color={isStale ? colors.muted : colors.magenta}
      style={isAnswerOnly ? styles.answerLine : styles.answer}
    />
  );
  if (isAnswerOnly) return answerView;

  return (
    <Card testID="summary" style={[styles.card, isNarrow && styles.narrow]}>
      {statisticsOf(dist).map((figure) => (
        <FigureView
          key={figure.name}
          {...figure}
          fontSize={sizes.statistic}
          color={isStale ? colors.muted : colors.text}
          style={layout.isWide ? styles.third : styles.statistic}
        />
      ))}
      {answerView}
    </Card>
  );
}

// Each column has room for everyday numbers, so that they keep their places under a moving slider.
const styles = StyleSheet.create({
  card: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.md, paddingRight: 0 },
  narrow: { columnGap: space.sm },
  statistic: { minWidth: '18%' },
  third: { minWidth: '29%' },
  answer: { minWidth: '30%' },
  answerLine: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
  },
});
