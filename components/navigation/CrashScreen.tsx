import { type ErrorBoundaryProps, router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { DEFAULT_VIEW_STATE } from '@/services/expression/viewState';
import { DEFAULT_WORKSPACE } from '@/services/expression/workspace';
import { useStores } from '@/stores/hooks';

import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { colors } from '../ui/theme';

export function CrashScreen({ retry }: ErrorBoundaryProps): ReactNode {
  const { workspace, view } = useStores();

  async function startAfresh(): Promise<void> {
    workspace.getState().fill(DEFAULT_WORKSPACE);
    view.getState().change(DEFAULT_VIEW_STATE);
    await retry();
    router.replace('/3d');
  }

  return (
    <View role="alert" style={styles.screen}>
      <EmptyState
        icon="flash-alert-outline"
        title="Something went wrong"
        message="Your favorites are safe. If trying again does not help, clear the open plots."
      >
        <Button label="Try again" variant="primary" onPress={retry} />
        <Button label="Clear open plots" onPress={startAfresh} />
      </EmptyState>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
});
