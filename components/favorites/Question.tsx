import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '../ui/Button';
import { Row } from '../ui/Row';
import { Text } from '../ui/Text';
import { colors, space } from '../ui/theme';

interface Props {
  message: string;
  /** The button that goes ahead. */
  children: ReactNode;
  onCancel(): void;
}

/** The body of a sheet that asks whether to go ahead. */
export function Question({ message, children, onCancel }: Props): ReactNode {
  return (
    <>
      <Text color={colors.muted}>{message}</Text>
      <Row style={styles.buttons}>
        <Button label="Cancel" stretches onPress={onCancel} />
        {children}
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { marginTop: space.md },
});
