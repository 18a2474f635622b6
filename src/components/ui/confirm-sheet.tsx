import type { ReactElement } from 'react';

import { Button } from './button';
import { Sheet } from './sheet';
import { Text } from './text';

type ConfirmSheetProps = {
  isOpen: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  /** Called after `onClose`. */
  onConfirm: () => void;
  onClose: () => void;
};

/** Asks for confirmation of a destructive action. */
export function ConfirmSheet({
  isOpen,
  title,
  message,
  confirmLabel,
  onConfirm,
  onClose,
}: ConfirmSheetProps): ReactElement {
  function handleConfirm(): void {
    onClose();
    onConfirm();
  }

  const footer = (
    <>
      <Button label="Keep it" variant="secondary" onPress={onClose} style={{ flex: 1 }} />
      <Button label={confirmLabel} variant="destructive" onPress={handleConfirm} style={{ flex: 1 }} />
    </>
  );
  return (
    <Sheet isOpen={isOpen} title={title} maxWidth={440} onClose={onClose} footer={footer}>
      <Text isMuted>{message}</Text>
    </Sheet>
  );
}
