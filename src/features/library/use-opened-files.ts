import { useEffect, useEffectEvent } from 'react';

import { useServices } from '@/hooks/use-services';
import type { LibraryItem } from '@/lib/library/library-item';
import { createOpenedFileImport } from '@/stores/library/import-entries';
import { isLocationReadable, useLibraryStore } from '@/stores/library/library-store';
import { consumeOpenedFiles, useOpenedFilesStore } from '@/stores/library/opened-files-store';

/** Imports the files of "Open with Stickwork" once the library can take them, and passes on their items. */
export function useOpenedFiles(onImported: (items: readonly LibraryItem[]) => void): void {
  const { fileStore } = useServices();
  const hasOpenedFiles = useOpenedFilesStore((state) => state.uris.length > 0);
  const canImport = useLibraryStore(
    (state) =>
      state.isIndexLoaded && !state.isImporting && state.scanProgress === null && isLocationReadable(state.location),
  );
  const importOpenedFiles = useEffectEvent(() => {
    const uris = consumeOpenedFiles();
    if (uris.length > 0) void createOpenedFileImport(uris)(fileStore).then(onImported);
  });
  useEffect(() => {
    if (hasOpenedFiles && canImport) importOpenedFiles();
  }, [hasOpenedFiles, canImport]);
}
