import type { ReactElement } from 'react';

import { Badge } from '@/components/ui/badge';
import { useColors } from '@/hooks/use-colors';
import { isZipName } from '@/lib/library/file-types';
import type { LibraryItem } from '@/lib/library/library-item';
import { useLibraryStore } from '@/stores/library/library-store';

/** Returns the label that `item` has if it has a `parseError`. An archive cannot be unpacked while an import runs. */
export function useErrorLabel({ path }: LibraryItem): string {
  const isArchive = isZipName(path);
  const isUnpackingBlocked = useLibraryStore((state) => isArchive && state.isImporting);
  if (!isArchive) return 'Can’t open';
  return isUnpackingBlocked ? 'Archive' : 'Tap to unpack';
}

/** Marks an item with a `parseError`. */
export function ErrorBadge({ item }: { item: LibraryItem }): ReactElement {
  const colors = useColors();
  const label = useErrorLabel(item);
  if (isZipName(item.path)) return <Badge icon="archive" label={label} color={colors.primary} />;
  return <Badge icon="alert-circle" label={label} color={colors.miss} />;
}
