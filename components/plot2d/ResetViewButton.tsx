import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '../ui/IconButton';
import { colors, radius, space, withOpacity } from '../ui/theme';

interface Props {
  isDimmed?: boolean;
  onPress(): void;
}

/** Overlays the top right corner of a plot that has no ActionBar. */
export const ResetViewButton = memo(function ResetViewButton({
  isDimmed,
  onPress,
}: Props): ReactNode {
  const color = isDimmed ? colors.muted : colors.text;
  return (
    <View style={styles.button}>
      <IconButton icon="restore" label="Reset view" size={20} color={color} onPress={onPress} />
    </View>
  );
});

const styles = StyleSheet.create({
  button: {
    position: 'absolute',
    top: space.xs,
    right: space.sm,
    borderRadius: radius.pill,
    backgroundColor: withOpacity(colors.panel, 0.8),
  },
});
