import { type ReactNode, useState } from 'react';

import { ActionButton } from '../ui/ActionBar';

export function DomainButton({ sheet }: { sheet(onClose: () => void): ReactNode }): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ActionButton icon="tune-variant" label="Domain" onPress={() => setIsOpen(true)} />
      {isOpen && sheet(() => setIsOpen(false))}
    </>
  );
}
