import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '../ui/IconButton';
import { Text } from '../ui/Text';
import { space } from '../ui/theme';

interface Props {
  title: string;
  /** Buttons at the right. */
  children?: ReactNode;
}

function goBack(): void {
  // A reload leaves no history to go back through.
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

/** The header of a pushed screen. */
export function BackHeader({ title, children }: Props): ReactNode {
  return (
    <View style={styles.header}>
      <IconButton icon="chevron-left" label="Back" size={30} onPress={goBack} />
      <Text role="heading" variant="title" numberOfLines={1} style={styles.title}>
        {title}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    marginLeft: -space.md,
    marginRight: -space.sm,
  },
  title: { flex: 1 },
});
