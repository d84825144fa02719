import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { describePlot, KIND_NAMES, kindOf } from '@/services/expression/describe';
import { dayOf } from '@/services/favorites/dayOf';
import type { Favorite } from '@/services/favorites/favorite';

import { Card } from '../ui/Card';
import { IconButton } from '../ui/IconButton';
import { Text } from '../ui/Text';
import { colors, MAX_FONT_SCALE, radius, space, TOUCH_TARGET } from '../ui/theme';
import { Touchable } from '../ui/Touchable';
import { EMBLEM_SIZE, KindEmblem } from './KindEmblem';
import { PlotFormula } from './PlotFormula';
import type { Step } from './rowActions';
import { SwipeActions } from './SwipeActions';

interface Props {
  favorite: Favorite;
  width: number;
  height: number;
  isSwiped: boolean;
  /** Null when the row slides back. */
  onSwipe(id: string | null): void;
  onOpen(favorite: Favorite): void;
  onChoose(favorite: Favorite, step: Step): void;
}

const WORDS_HEIGHT = 66;
const BESIDE_WORDS = EMBLEM_SIZE + 2 * space.md + TOUCH_TARGET;

/** Known ahead, so that a long list need measure nothing. */
export function rowHeight(fontScale: number): number {
  return Math.ceil(WORDS_HEIGHT * Math.min(fontScale, MAX_FONT_SCALE)) + 2 * space.md;
}

export const FavoriteRow = memo(function FavoriteRow(props: Props): ReactNode {
  const { favorite, width, height, isSwiped, onSwipe, onOpen, onChoose } = props;
  const { id, name, expression, compareWith, lastUsedAt } = favorite;
  const kind = kindOf(favorite);
  const day = dayOf(lastUsedAt);

  return (
    <SwipeActions
      isOpen={isSwiped}
      onOpenChange={(isOpen) => onSwipe(isOpen ? id : null)}
      onChoose={(step) => onChoose(favorite, step)}
    >
      {(isAside) => (
        <Card style={[styles.card, { width, height }]}>
          <Touchable
            aria-label={`${name}, ${KIND_NAMES[kind]}, ${describePlot(favorite)}, last used ${day}`}
            onPress={isAside ? null : () => onOpen(favorite)}
            style={styles.opener}
          >
            <KindEmblem kind={kind} />
            <View style={styles.words}>
              <Text variant="strong" numberOfLines={1} style={styles.name}>
                {name}
              </Text>
              <View style={styles.formula}>
                <PlotFormula
                  expression={expression}
                  compareWith={compareWith}
                  width={width - BESIDE_WORDS}
                  size={17}
                  color={colors.text}
                />
              </View>
              <View style={styles.facts}>
                <Text variant="caption" color={colors.muted} numberOfLines={1} style={styles.kind}>
                  {KIND_NAMES[kind]}
                </Text>
                <Text variant="caption" color={colors.muted}>{` · ${day}`}</Text>
              </View>
            </View>
          </Touchable>
          <IconButton
            icon="dots-vertical"
            label={`Options for ${name}`}
            color={colors.muted}
            onPress={() => onChoose(favorite, 'menu')}
          />
        </Card>
      )}
    </SwipeActions>
  );
});

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 0,
    paddingHorizontal: 0,
    paddingVertical: 0,
  },
  opener: {
    flex: 1,
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingLeft: space.md,
    borderRadius: radius.lg,
  },
  words: { flex: 1, alignSelf: 'stretch', paddingVertical: space.md - 1 },
  // A name in a right-to-left script lines up with the rest.
  name: { alignSelf: 'flex-start', maxWidth: '100%' },
  facts: { flexDirection: 'row' },
  kind: { flexShrink: 1 },
  formula: { flex: 1, justifyContent: 'center' },
});
