import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import type { Favorite } from '@/services/favorites/favorite';
import { useStores } from '@/stores/hooks';

import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';
import { space } from '../ui/theme';
import { Touchable } from '../ui/Touchable';
import { NameForm } from './NameForm';
import { Question } from './Question';
import { ROW_ACTIONS, type Step } from './rowActions';

interface Props {
  favorite: Favorite;
  firstStep: Step;
  onClose(): void;
}

/** A row's menu and what it leads to. They share a sheet, as iOS cannot open one while another closes. */
export function FavoriteSheet({ favorite: { id, name }, firstStep, onClose }: Props): ReactNode {
  const { favoriteActions } = useStores();
  const [step, setStep] = useState(firstStep);
  const titles = { menu: name, rename: 'Rename favorite', delete: 'Delete this favorite?' };

  function remove(): void {
    onClose();
    void favoriteActions.remove(id);
  }

  return (
    <Sheet title={titles[step]} onClose={onClose}>
      {step === 'menu' &&
        ROW_ACTIONS.map(({ label, icon, color, leadsTo }) => (
          <Touchable key={label} aria-label={label} onPress={() => setStep(leadsTo)}>
            <Card style={styles.choice}>
              <Icon name={icon} color={color} />
              <Text variant="strong" color={color}>
                {label}
              </Text>
            </Card>
          </Touchable>
        ))}
      {step === 'rename' && (
        <NameForm
          initialName={name}
          onSave={(typed) => favoriteActions.rename(id, typed)}
          onClose={onClose}
        />
      )}
      {step === 'delete' && (
        <Question message={`“${name}” will be removed from your favorites.`} onCancel={onClose}>
          <Button label="Delete" variant="danger" stretches onPress={remove} />
        </Question>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  choice: { minHeight: 52, flexDirection: 'row', alignItems: 'center', gap: space.md },
});
