import { type KeyboardEvent, type ReactNode, useRef } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from './Text';
import { colors, radius, space, TOUCH_TARGET } from './theme';
import { Touchable } from './Touchable';

export interface Segment<Value> {
  value: Value;
  label: string;
  /** A sign to show in place of the label, which is then only spoken. */
  sign?: string;
  testID?: string;
}

interface Props<Value> {
  /** What is being chosen, for screen readers. */
  label: string;
  segments: readonly Segment<Value>[];
  value: Value;
  onChange(value: Value): void;
}

const INDEX_OFFSET_BY_KEY: Record<string, number | undefined> = {
  ' ': 0,
  ArrowLeft: -1,
  ArrowUp: -1,
  ArrowRight: 1,
  ArrowDown: 1,
};

export function Segmented<Value>({ label, segments, value, onChange }: Props<Value>): ReactNode {
  const buttons = useRef<(View | null)[]>([]);

  function selectByKey(event: KeyboardEvent, focusedIndex: number): void {
    const offset = INDEX_OFFSET_BY_KEY[event.key];
    if (offset === undefined) return;
    event.preventDefault();
    const index = (focusedIndex + offset + segments.length) % segments.length;
    buttons.current[index]?.focus();
    onChange(segments[index].value);
  }

  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {segments.map((segment, index) => {
        const isChosen = segment.value === value;
        return (
          <Touchable
            key={segment.label}
            ref={(button) => {
              buttons.current[index] = button;
            }}
            testID={segment.testID}
            role="radio"
            aria-label={segment.label}
            aria-checked={isChosen}
            onPress={() => onChange(segment.value)}
            {...{ onKeyDown: (event: KeyboardEvent) => selectByKey(event, index) }}
            style={[
              styles.segment,
              segment.label.includes(' ') && styles.wrapping,
              isChosen && styles.chosen,
            ]}
          >
            <Text
              variant={segment.sign ? 'title' : 'label'}
              color={isChosen ? colors.cyan : colors.muted}
              maxFontSizeMultiplier={1.3}
              style={styles.text}
            >
              {segment.sign ?? segment.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    flexShrink: 1,
    width: '100%',
    borderRadius: radius.md + 2,
    backgroundColor: colors.panel,
  },
  segment: {
    flexGrow: 1,
    minHeight: TOUCH_TARGET,
    justifyContent: 'center',
    paddingHorizontal: space.xs / 2,
    borderRadius: radius.md + 2,
    borderWidth: 3,
    borderColor: colors.panel,
  },
  wrapping: { flexShrink: 1 },
  chosen: { backgroundColor: colors.highlight },
  text: { textAlign: 'center' },
});
