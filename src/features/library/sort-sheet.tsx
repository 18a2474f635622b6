import type { ReactElement } from 'react';

import type { IconName } from '@/components/ui/icon';
import { Row } from '@/components/ui/row';
import { RowGroup } from '@/components/ui/row-group';
import { Sheet } from '@/components/ui/sheet';
import { SORT_ORDERS, type SortOrder } from '@/lib/library/query-items';

import { updateLibraryView, useLibraryViewStore } from './library-view-store';

export const SORT_OPTIONS: Record<SortOrder, { label: string; icon: IconName }> = {
  title: { label: 'Title', icon: 'text' },
  artist: { label: 'Artist', icon: 'person' },
  recentlyPlayed: { label: 'Recently played', icon: 'time' },
  recentlyAdded: { label: 'Recently added', icon: 'calendar' },
};

export function SortSheet({ onClose }: { onClose: () => void }): ReactElement {
  const selectedOrder = useLibraryViewStore((state) => state.sortOrder);
  return (
    <Sheet isOpen title="Sort by" maxWidth={420} onClose={onClose}>
      <RowGroup>
        {SORT_ORDERS.map((sortOrder) => (
          <Row
            key={sortOrder}
            icon={SORT_OPTIONS[sortOrder].icon}
            title={SORT_OPTIONS[sortOrder].label}
            isSelected={sortOrder === selectedOrder}
            onPress={() => {
              updateLibraryView({ sortOrder });
              onClose();
            }}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}
