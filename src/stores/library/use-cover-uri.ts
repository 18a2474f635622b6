import { useEffect, useState } from 'react';

import { useServices } from '@/hooks/use-services';
import type { LibraryItem } from '@/lib/library/library-item';

import { extractCover } from './cover-cache';
import { isLocationReadable, useLibraryStore } from './library-store';

/** A row that scrolls past sooner than this extracts nothing. */
const EXTRACTION_DELAY_MS = 120;

/** Returns the URI of the item's album art, or null when it has none. */
export function useCoverUri(item: LibraryItem | null): string | null {
  const { fileStore } = useServices();
  const isReadable = useLibraryStore((state) => isLocationReadable(state.location));
  const [extractedCover, setExtractedCover] = useState<{ item: LibraryItem; uri: string | null } | null>(null);

  useEffect(() => {
    if (item?.format !== 'sng') return undefined;
    let isCurrent = true;
    const timeout = setTimeout(async () => {
      const uri = await extractCover(fileStore, item);
      if (isCurrent) setExtractedCover({ item, uri });
    }, EXTRACTION_DELAY_MS);
    return () => {
      isCurrent = false;
      clearTimeout(timeout);
    };
  }, [fileStore, item]);

  if (!item?.coverPath || !isReadable) return null;
  if (item.format !== 'sng') return fileStore.libraryDirectory.getUri(item.coverPath);
  return extractedCover?.item === item ? extractedCover.uri : null;
}
