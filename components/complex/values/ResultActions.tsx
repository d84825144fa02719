import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import type { WorkingSection } from '@/services/complex/writing/working';

import { Button } from '../../ui/Button';
import { Sheet } from '../../ui/Sheet';
import { useIsCramped } from '../../ui/useIsCramped';
import { useLayout } from '../../ui/useLayout';
import { Row } from '../../ui/Row';
import { AngleButton } from './AngleButton';
import { Working } from './Working';

interface Props {
  /** Null while there is no result. It is called only when the working is in view. */
  working: (() => WorkingSection[]) | null;
  /** More buttons. */
  children?: ReactNode;
}

/** The buttons under a result, and its working: inline on a wide, tall screen, else in a sheet. */
export function ResultActions({ working, children }: Props): ReactNode {
  const { isWide, isShort } = useLayout();
  const isWorkingInline = isWide && !isShort;
  const [isOpen, setIsOpen] = useState(false);
  if (useIsCramped()) return null;
  return (
    <>
      <Row wraps style={styles.buttons}>
        {!isWorkingInline && (
          <Button label="Working" isSnug disabled={!working} onPress={() => setIsOpen(true)} />
        )}
        {children}
        <AngleButton />
      </Row>
      {working && isWorkingInline && <Working sections={working()} />}
      {working && !isWorkingInline && isOpen && (
        <Sheet title="Working" onClose={() => setIsOpen(false)}>
          <Working sections={working()} />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { gap: 6 },
});
