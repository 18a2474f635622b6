import type { ReactElement } from 'react';

import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { presentToast } from '@/components/ui/toast-store';
import { useServices } from '@/hooks/use-services';
import { getErrorMessage } from '@/lib/format-text';
import { clearLog, writeLog } from '@/logging/logger';

import { LOG_REPORT_PATH } from './use-log-sharing';

type ClearLogSheetProps = {
  isOpen: boolean;
  onClose: () => void;
  /** Also called after a failure, which can leave part of the log. */
  onLogChange?: () => void;
};

export function ClearLogSheet({ isOpen, onClose, onLogChange }: ClearLogSheetProps): ReactElement {
  const { fileStore } = useServices();

  async function handleConfirm(): Promise<void> {
    try {
      await clearLog();
      await fileStore.privateDirectory.deleteEntry(LOG_REPORT_PATH);
      presentToast('Log cleared');
    } catch (error) {
      writeLog('error', 'log', `clearLog failed: ${getErrorMessage(error)}`);
      presentToast('The log couldn’t be cleared. Try again.');
    }
    onLogChange?.();
  }

  return (
    <ConfirmSheet
      isOpen={isOpen}
      title="Clear the log?"
      message="Everything recorded so far is removed from this device. This can’t be undone."
      confirmLabel="Clear"
      onConfirm={() => void handleConfirm()}
      onClose={onClose}
    />
  );
}
