import type { BottomTabBarProps } from 'expo-router/js-tabs';
import { type ReactNode, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { type Tab, TABS } from '@/services/expression/viewState';
import { useIsTyping, useViewSetting } from '@/stores/hooks';

import { Icon, type IconName } from '../ui/Icon';
import { Text } from '../ui/Text';
import { colors, radius, space } from '../ui/theme';
import { Touchable } from '../ui/Touchable';
import { useLayout } from '../ui/useLayout';

const ITEMS: Record<Tab, { label: string; icon: IconName }> = {
  '3d': { label: '3D', icon: 'cube-outline' },
  '2d': { label: '2D', icon: 'sine-wave' },
  complex: { label: 'Complex', icon: 'angle-acute' },
  probability: { label: 'Probability', icon: 'equalizer' },
  gallery: { label: 'Gallery', icon: 'view-grid-outline' },
  favorites: { label: 'Favorites', icon: 'star-outline' },
};

/** A bar below the screen, or a rail beside a wide one. */
export function TabBar({ state, navigation }: BottomTabBarProps): ReactNode {
  const { isWide } = useLayout();
  const insets = useSafeAreaInsets();
  const isTyping = useIsTyping();
  const [, setActiveTab] = useViewSetting('activeTab');
  const current = state.routes[state.index].name as Tab;

  useEffect(() => setActiveTab(current), [current, setActiveTab]);

  if (isTyping && !isWide) return null;
  const rail = [styles.rail, { paddingLeft: insets.left, paddingTop: insets.top + space.sm }];
  return (
    <View role="tablist" style={[isWide ? rail : styles.bar, { paddingBottom: insets.bottom }]}>
      {TABS.map((tab) => {
        const color = tab === current ? colors.cyan : colors.muted;
        return (
          <Touchable
            key={tab}
            testID={`tab-${tab}`}
            role="tab"
            aria-label={ITEMS[tab].label}
            aria-selected={tab === current}
            onPress={() => navigation.navigate(tab)}
            style={[styles.tab, isWide ? styles.railTab : styles.barTab]}
          >
            <Icon name={ITEMS[tab].icon} color={color} size={24} />
            <Text
              variant="tiny"
              color={color}
              numberOfLines={1}
              maxFontSizeMultiplier={1.15}
              style={styles.label}
            >
              {ITEMS[tab].label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    paddingHorizontal: space.xs,
    borderTopWidth: 1,
    borderColor: colors.line,
  },
  rail: { borderRightWidth: 1, borderColor: colors.line },
  tab: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 3,
    borderRadius: radius.md,
  },
  barTab: { height: 58 },
  label: { minWidth: 44, textAlign: 'center' },
  railTab: { width: 84, maxHeight: 72 },
});
