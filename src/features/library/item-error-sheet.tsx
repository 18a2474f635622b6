import type { ReactElement } from 'react';

import { Notice } from '@/components/ui/notice';
import { Row } from '@/components/ui/row';
import { RowGroup } from '@/components/ui/row-group';
import { Sheet } from '@/components/ui/sheet';
import { getBaseName, getParentPath } from '@/lib/file-path';
import type { LibraryItem } from '@/lib/library/library-item';

type ItemErrorSheetProps = { item: LibraryItem; onClose: () => void };

export function ItemErrorSheet({ item, onClose }: ItemErrorSheetProps): ReactElement {
  const directoryNames = getParentPath(item.path).split('/').filter(Boolean);
  return (
    <Sheet isOpen title={`Can’t open “${item.title}”`} maxWidth={480} onClose={onClose}>
      {item.parseError ? <Notice tone="error" message={item.parseError} /> : null}
      <RowGroup>
        <Row icon="document" title={getBaseName(item.path)} subtitle={['App folder', ...directoryNames].join(' › ')} />
      </RowGroup>
    </Sheet>
  );
}
