import { memo, type ReactNode } from 'react';
import { Image, StyleSheet, View } from 'react-native';

import pictures from '@/assets/presets/pictures.json';
import { describeExpression, KIND_NAMES } from '@/services/expression/describe';
import { homeSlotOf } from '@/services/expression/workspace';
import type { Preset } from '@/services/presets/presets';

import { PlotFormula } from '../favorites/PlotFormula';
import { Card } from '../ui/Card';
import { Text } from '../ui/Text';
import { colors, radius, space } from '../ui/theme';
import { Touchable } from '../ui/Touchable';

interface Props {
  preset: Preset;
  width: number;
  onOpen(preset: Preset): void;
}

const PICTURE_URIS: Record<string, string> = pictures;
/** As a share of the card's width. */
const PICTURE_HEIGHT = 0.63;
const PADDING = space.md;

export const PresetCard = memo(function PresetCard({ preset, width, onOpen }: Props): ReactNode {
  const { id, name, expression } = preset;
  const kindName = KIND_NAMES[homeSlotOf(expression)];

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
          source={{ uri: PICTURE_URIS[id] }}
          resizeMode="contain"
          fadeDuration={0}
          style={[styles.picture, { height: Math.round(PICTURE_HEIGHT * width) }]}
        />
        <Text variant="strong" style={styles.name}>
          {name}
        </Text>
        <View style={styles.formula}>
          <PlotFormula
            expression={expression}
            compareWith={null}
            width={width - 2 * PADDING}
            size={15}
            smallestSize={9.5}
            color={colors.muted}
          />
        </View>
      </Card>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  button: { flexGrow: 1, borderRadius: radius.lg, outlineOffset: 0 },
  card: { flexGrow: 1, gap: 0, paddingHorizontal: PADDING, paddingTop: 10, paddingBottom: 6 },
  picture: { width: '100%', marginTop: 6, marginBottom: space.sm },
  // Tabular figures would widen the hyphens too.
  name: { flexGrow: 1, fontSize: 14, fontVariant: ['proportional-nums'] },
  formula: { height: 26, justifyContent: 'center' },
});
