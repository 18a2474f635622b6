import type { ReactElement } from 'react';

import { Badge } from '@/components/ui/badge';
import { useColors } from '@/hooks/use-colors';
import { isZipName } from '@/lib/library/file-types';
import type { LibraryItem } from '@/lib/library/library-item';

export function getErrorLabel({ path }: LibraryItem): string {
  return isZipName(path) ? 'Tap to unpack' : 'Can’t open';
}

/** Marks an item with a `parseError`. */
export function ErrorBadge({ item }: { item: LibraryItem }): ReactElement {
  const colors = useColors();
  const label = getErrorLabel(item);
  if (isZipName(item.path)) return <Badge icon="archive" label={label} color={colors.primary} />;
  return <Badge icon="alert-circle" label={label} color={colors.miss} />;
}
