import { memo, type ReactNode } from 'react';
import { Image, StyleSheet, View } from 'react-native';

import { PICTURES } from '@/assets/presets';
import { describeExpression, KIND_NAMES } from '@/services/expression/describe';
import { plotPhrase } from '@/services/expression/plotPhrase';
import { homeSlotOf } from '@/services/expression/workspace';
import type { Preset } from '@/services/presets/presets';

import { useIsParserReady } from '../formula/ParserProvider';
import { TypesetPhrase } from '../formula/TypesetPhrase';
import { Card } from '../ui/Card';
import { Text } from '../ui/Text';
import { colors, radius, space } from '../ui/theme';
import { Touchable } from '../ui/Touchable';

interface Props {
  preset: Preset;
  width: number;
  onOpen(preset: Preset): void;
}

/** As a share of the card's width. */
const PICTURE_HEIGHT = 0.64;

export const PresetCard = memo(function PresetCard({ preset, width, onOpen }: Props): ReactNode {
  const { id, name, expression } = preset;
  const kindName = KIND_NAMES[homeSlotOf(expression)];
  const isParserReady = useIsParserReady();
  const phrase = isParserReady && plotPhrase({ expression, compareWith: null });

  return (
    <Touchable
      aria-label={name}
      accessibilityHint={`${kindName}: ${describeExpression(expression)}`}
      onPress={() => onOpen(preset)}
      style={[styles.button, { width }]}
    >
      <Card style={styles.card}>
        <Text variant="tiny" color={colors.muted} numberOfLines={1}>
          {kindName}
        </Text>
        <Image
          source={PICTURES[id]}
          resizeMode="contain"
          fadeDuration={0}
          style={[styles.picture, { height: Math.round(PICTURE_HEIGHT * width) }]}
        />
        <Text variant="strong" style={styles.name}>
          {name}
        </Text>
        <View style={styles.formula}>
          {phrase && (
            <TypesetPhrase
              phrase={phrase}
              fractions="inline"
              isCentred
              size={15}
              color={colors.muted}
            />
          )}
        </View>
      </Card>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  button: { flexGrow: 1, borderRadius: radius.lg, outlineOffset: 0 },
  card: { flexGrow: 1, gap: 0, paddingHorizontal: space.md, paddingTop: 10, paddingBottom: 6 },
  picture: { width: '100%', marginTop: space.xs, marginBottom: space.sm },
  // Tabular figures would widen the hyphens too.
  name: { flexGrow: 1, fontSize: 14, fontVariant: ['proportional-nums'] },
  formula: { height: 26, justifyContent: 'center' },
});
