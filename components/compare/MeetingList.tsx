import { memo, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import type { Reading } from '@/services/geometry/curve/reading';

import { PointButton } from '../curve/PointButton';
import { Row } from '../ui/Row';
import { Text } from '../ui/Text';
import { colors, TOUCH_TARGET } from '../ui/theme';
import { useAnnouncement } from '../ui/useAnnouncement';
import { useLayout } from '../ui/useLayout';

interface Props {
  summary: string;
  readings?: Reading[];
  selected: Reading | null;
  onSelect(reading: Reading | null): void;
}

const MOST_SPOKEN = 4;
/** About what a small phone has room for. */
const ROW_CHARACTERS = 32;

function onTwoLines(words: string): string {
  const middle = words.indexOf(' ', words.length / 2 - 1);
  return `${words.slice(0, middle)}\n${words.slice(middle + 1)}`;
}

/** Where the curves meet. Under a plot it keeps to one row, so that the plot holds still. */
export const MeetingList = memo(function MeetingList(props: Props): ReactNode {
  const { summary, readings = [], ...selection } = props;
  const { isWide } = useLayout();
  const spoken = readings.length > MOST_SPOKEN ? [] : readings.map(({ text }) => text);
  useAnnouncement([summary, ...spoken].join(' '));

  const isScrolled = !isWide && readings.length > 0;
  const isLong = [summary, ...readings.map(({ text }) => text)].join('').length > ROW_CHARACTERS;
  const line = (
    <Row wraps={!isScrolled} style={styles.line}>
      <Text
        role="status"
        variant="label"
        color={colors.muted}
        style={!isScrolled && styles.heading}
      >
        {isScrolled && isLong ? onTwoLines(summary) : summary}
      </Text>
      {readings.map((reading) => (
        <PointButton key={reading.text} reading={reading} {...selection} />
      ))}
    </Row>
  );
  if (!isScrolled) return line;
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="always"
      showsHorizontalScrollIndicator={false}
    >
      {line}
    </ScrollView>
  );
});

const styles = StyleSheet.create({
  line: { minHeight: TOUCH_TARGET, alignContent: 'center' },
  heading: { width: '100%' },
});
