import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from './Button';
import { Card } from './Card';
import { Text } from './Text';
import { colors, space, withOpacity } from './theme';
import { useAnnouncement } from './useAnnouncement';

export interface Notice {
  message: string;
  detail?: string;
  action?: { label: string; run(): void };
}

/** Floats at the foot of a plot, to say why the picture is not all that was asked for. */
export function PlotNotice({ message, detail, action }: Notice): ReactNode {
  useAnnouncement(message);
  return (
    <View style={styles.place}>
      <Card style={styles.card}>
        <View role="status" style={styles.words}>
          <Text variant="label" color={colors.amber}>
            {message}
          </Text>
          {detail !== undefined && (
            <Text variant="caption" color={colors.muted}>
              {detail}
            </Text>
          )}
        </View>
        {action && <Button label={action.label} onPress={action.run} />}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  place: {
    position: 'absolute',
    left: space.lg,
    right: space.lg,
    bottom: space.sm,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  card: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingVertical: space.sm,
    backgroundColor: withOpacity(colors.panel, 0.94),
  },
  words: { flexShrink: 1, gap: 2 },
});
