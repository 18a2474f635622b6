import { AppState } from 'react-native';

import { presentToast } from '@/components/ui/toast-store';
import { getTotalPracticeMs } from '@/lib/progress/history';
import type { FileStore } from '@/services/files/file-store';
import type { StartFeature } from '@/services/start-feature';
import { useAffectedStores } from '@/storage/affected-stores';
import { isLocationReadable, useLibraryStore } from '@/stores/library/library-store';
import { useHistoryStore } from '@/stores/progress/progress-stores';

import { useBackupStatusStore, writeBackup } from './backup-actions';

/** Keeps the write out of start-up. */
const START_DELAY_MS = 2000;

/** The last backup can hold what a store has just lost, so later ones must not replace it. */
function preserveBackupAfterDataLoss(): void {
  const { unreadable, damaged } = useAffectedStores.getState();
  const affectedStoreNames = [...unreadable, ...damaged].map(({ name }) => name);
  const previousNames = useBackupStatusStore.getState().affectedStoreNames;
  if (affectedStoreNames.some((name) => !previousNames.includes(name))) {
    useBackupStatusStore.setState({ affectedStoreNames, filePath: null });
  } else if (affectedStoreNames.length !== previousNames.length) {
    useBackupStatusStore.setState({ affectedStoreNames });
  }
}

async function writeBackupAfterPractice(fileStore: FileStore): Promise<void> {
  const practiceMs = getTotalPracticeMs(useHistoryStore.getState());
  if (practiceMs === 0 || practiceMs === useBackupStatusStore.getState().lastBackup?.practiceMs) return;
  if (!isLocationReadable(useLibraryStore.getState().location)) return;
  const isWritten = await writeBackup(fileStore);
  if (!isWritten) presentToast('Couldn’t back up your progress. Open Backup in Settings to try again.');
}

/** Backs up new practice when the app goes to the background, or at the next start if it was killed first. */
export const startBackup: StartFeature = async ({ fileStore }) => {
  preserveBackupAfterDataLoss();
  const timeout = setTimeout(() => void writeBackupAfterPractice(fileStore), START_DELAY_MS);
  const subscription = AppState.addEventListener('change', (appState) => {
    if (appState === 'background') void writeBackupAfterPractice(fileStore);
  });
  return () => {
    clearTimeout(timeout);
    subscription.remove();
  };
};
