import { type ReactNode, useState } from 'react';
import { Pressable, ScrollView, StyleSheet, Switch, Text, View } from 'react-native';
import { initialWindowMetrics } from 'react-native-safe-area-context';

import { colors, space, TOUCH_TARGET } from '../components/ui/theme';
import { useStores } from '../stores/hooks';
import { storage, STORED_LISTS } from './sandboxStorage';

interface FaultProps {
  label: string;
  fault: 'failsWrites' | 'failsReads';
}

function FaultSwitch({ label, fault }: FaultProps): ReactNode {
  const [isOn, setIsOn] = useState(storage[fault]);

  function change(next: boolean): void {
    Object.assign(storage, { [fault]: next });
    setIsOn(next);
  }

  return (
    <View style={styles.control}>
      <Text style={styles.label}>{label}</Text>
      <Switch aria-label={label} value={isOn} onValueChange={change} />
    </View>
  );
}

/** The app, above a strip of controls for its in-memory storage. */
export function SandboxFrame({ children }: { children?: ReactNode }): ReactNode {
  const { refresh } = useStores().favoriteActions;

  function store(text: string): void {
    storage.items.set('favorites', text);
    void refresh();
  }

  return (
    <View style={styles.fill}>
      {children}
      <ScrollView horizontal style={styles.strip}>
        <FaultSwitch label="Fail writes" fault="failsWrites" />
        <FaultSwitch label="Fail reads" fault="failsReads" />
        {Object.entries(STORED_LISTS).map(([name, text]) => (
          <Pressable key={name} role="button" onPress={() => store(text)} style={styles.control}>
            <Text style={styles.label}>{name}</Text>
          </Pressable>
        ))}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  strip: {
    flexGrow: 0,
    paddingBottom: initialWindowMetrics?.insets.bottom,
    backgroundColor: colors.raised,
  },
  control: {
    height: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
  },
  label: { color: colors.amber },
});
