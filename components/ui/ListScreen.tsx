import { useIsFocused } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { WhileFocused } from '../navigation/WhileFocused';
import { Row } from './Row';
import { Text } from './Text';
import { space, TOUCH_TARGET } from './theme';
import { ToastOutlet } from './ToastOutlet';
import { useScreenMargins } from './useScreenMargins';

interface Props {
  title: string;
  /** Stands beside the title, as a SearchField does. */
  accessory?: ReactNode;
  /** Spans the whole width, so that a list scrolls from edge to edge and sets its own margins. */
  children: ReactNode;
}

/** The frame of a tab that lists plots. It stays mounted behind other tabs, to keep its place. */
export function ListScreen({ title, accessory, children }: Props): ReactNode {
  const margins = useScreenMargins();
  // A browser would keep the controls of a hidden tab in the Tab order.
  const inert = !useIsFocused();

  return (
    <View role="main" {...{ inert }} style={[styles.screen, margins]}>
      <Row style={styles.header}>
        <Text role="heading" variant="display" maxFontSizeMultiplier={1.2}>
          {title}
        </Text>
        <View style={styles.accessory}>{accessory}</View>
      </Row>
      {children}
      <WhileFocused>
        <ToastOutlet edge="bottom" />
      </WhileFocused>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  header: {
    justifyContent: 'space-between',
    gap: space.xl,
    paddingHorizontal: space.lg,
    paddingTop: space.md,
    paddingBottom: space.sm,
  },
  accessory: { flex: 1, maxWidth: 360, minHeight: TOUCH_TARGET },
});
