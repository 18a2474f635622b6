import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { Row } from '@/components/ui/row';
import { RowGroup } from '@/components/ui/row-group';
import { Sheet } from '@/components/ui/sheet';
import { getBaseName, getParentPath } from '@/lib/file-path';
import { isZipName } from '@/lib/library/file-types';
import type { LibraryItem } from '@/lib/library/library-item';
import { createArchiveImport, type ImportEntries } from '@/stores/library/import-entries';
import { formatDirectoryPath } from '@/stores/library/item-text';
import { useLibraryStore } from '@/stores/library/library-store';

type ItemErrorSheetProps = { item: LibraryItem; onImport: (importEntries: ImportEntries) => void; onClose: () => void };

export function ItemErrorSheet({ item, onImport, onClose }: ItemErrorSheetProps): ReactElement {
  const isArchive = isZipName(item.path);
  const isImporting = useLibraryStore((state) => state.isImporting);
  const handleUnpack = (): void => {
    onClose();
    onImport(createArchiveImport(item.path));
  };
  const handleFindDrums = (): void => {
    onClose();
    router.navigate(`/play/sheet/${item.id}`);
  };
  return (
    <Sheet isOpen title={`${isArchive ? 'Unpack' : 'Can’t open'} “${item.title}”`} maxWidth={480} onClose={onClose}>
      {item.parseError ? <Notice tone={isArchive ? 'info' : 'error'} message={item.parseError} /> : null}
      <RowGroup>
        <Row icon="document" title={getBaseName(item.path)} subtitle={formatDirectoryPath(getParentPath(item.path))} />
      </RowGroup>
      {isArchive && <Button icon="archive" label="Unpack" isLoading={isImporting} onPress={handleUnpack} />}
      {item.canChooseDrums && <Button icon="search" label="Find the drums" onPress={handleFindDrums} />}
    </Sheet>
  );
}
