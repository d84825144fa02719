import { memo, type ReactNode, useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { FormulaKind } from '@/services/formula/kinds';
import { useStores } from '@/stores/hooks';

import { space } from '../../ui/theme';
import { useLayout } from '../../ui/useLayout';
import { Key } from './Key';
import { type KeyDefinition, type Page, PAGES } from './pages';

/** Memoised, so that a keystroke redraws no key. */
export const Keys = memo(function Keys({ kind }: { kind: FormulaKind }): ReactNode {
  const { keyboard } = useStores();
  const { isShort } = useLayout();
  const [page, setPage] = useState<Page>('main');

  const onPress = useCallback(
    (action: KeyDefinition['action']) => {
      if (action.type === 'page') return setPage(action.page);
      keyboard.getState().editor?.press(action);
      // What follows a function or a comma is on the main page.
      const isEntry = action.type === 'call' || action.type === 'insert';
      if (page === 'functions' && isEntry) setPage('main');
    },
    [keyboard, page],
  );

  return (
    <View style={[styles.keys, { height: isShort ? 200 : 250 }]}>
      {PAGES[page](kind).map((row, index) => (
        <View key={index} style={styles.row}>
          {row.map((definition) => (
            <Key key={definition.face} definition={definition} onPress={onPress} />
          ))}
        </View>
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  keys: { width: '100%', maxWidth: 680, alignSelf: 'center', paddingHorizontal: space.xs },
  row: { flex: 1, flexDirection: 'row' },
});
