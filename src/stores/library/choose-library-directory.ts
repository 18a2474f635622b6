import { presentToast } from '@/components/ui/toast-store';
import { getErrorMessage } from '@/lib/format-text';
import { writeLog } from '@/logging/logger';

import { refreshAndAnnounce } from './announce-refresh';
import type { ImportEntries } from './import-entries';

/** Android: lets the user select `libraryDirectory`, whose files are then read in place. */
export const chooseLibraryDirectory: ImportEntries = async (fileStore, onPickerClose) => {
  try {
    const choice = await fileStore.chooseLibraryDirectory();
    if (choice === 'unsupported') presentToast('Choose a folder in this device’s own storage or on an SD card.');
    if (choice !== 'chosen') return [];
  } catch (error) {
    writeLog('error', 'library', `chooseLibraryDirectory failed: ${getErrorMessage(error)}`);
    presentToast('That folder couldn’t be opened. Try another one.');
    return [];
  } finally {
    onPickerClose?.();
  }
  return refreshAndAnnounce(fileStore);
};
