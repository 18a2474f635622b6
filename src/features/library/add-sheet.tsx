import type { ReactElement } from 'react';

import { Row } from '@/components/ui/row';
import { RowGroup } from '@/components/ui/row-group';
import { Sheet } from '@/components/ui/sheet';
import { createDraft, openEditor } from '@/stores/grooves/groove-draft-store';
import { chooseLibraryDirectory } from '@/stores/library/choose-library-directory';
import { importDirectory, type ImportEntries, importFiles, importStarterSongs } from '@/stores/library/import-entries';
import { useLibraryStore } from '@/stores/library/library-store';

import { ImportNotice } from './scan-status-bar';

type AddSheetProps = { onImport: (importEntries: ImportEntries) => void; onClose: () => void };

export function AddSheet({ onImport, onClose }: AddSheetProps): ReactElement {
  const location = useLibraryStore((state) => state.location);
  const isImporting = useLibraryStore((state) => state.isImporting);

  function startGroove(): void {
    onClose();
    openEditor(createDraft());
  }

  return (
    <Sheet isOpen title="Add music" onClose={onClose}>
      {isImporting && <ImportNotice />}
      <RowGroup>
        <Row
          icon="create"
          title="New groove"
          subtitle="Write or record your own, or start from 40 beats"
          onPress={startGroove}
        />
      </RowGroup>
      <RowGroup footer="Stickwork copies what you import into the app folder. Your own files are never changed.">
        <Row
          icon="document-text"
          title="Import files"
          subtitle="Scores, songs, audio or ZIP archives"
          onPress={() => onImport(importFiles)}
        />
        <Row
          icon="folder-open"
          title="Import folder"
          subtitle="One song folder or a whole collection"
          onPress={() => onImport(importDirectory)}
        />
        <Row
          icon="sparkles"
          title="Add starter songs"
          subtitle="Original music to play straight away"
          onPress={() => onImport(importStarterSongs)}
        />
      </RowGroup>
      {location.status === 'chosen' && (
        <RowGroup>
          <Row
            icon="folder"
            title="Change app folder"
            subtitle="Play a collection without copying it"
            value={location.directoryName}
            onPress={() => onImport(chooseLibraryDirectory)}
          />
        </RowGroup>
      )}
    </Sheet>
  );
}
