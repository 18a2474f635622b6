import { useEffect, useState } from 'react';

import { useServices } from '@/hooks/use-services';
import { getErrorMessage } from '@/lib/format-text';
import type { Take } from '@/lib/takes/take';
import { writeLog } from '@/logging/logger';

import { loadTake } from './takes-store';

/** Returns the take `id`, or `loading` or `failed`. */
export function useTake(id: string): Take | 'loading' | 'failed' {
  const { fileStore } = useServices();
  const [loaded, setLoaded] = useState<{ id: string; take: Take | 'failed' } | null>(null);
  useEffect(() => {
    const controller = new AbortController();
    const { signal } = controller;
    loadTake(fileStore, id, { signal }).then(
      (take) => setLoaded({ id, take }),
      (error: unknown) => {
        if (signal.aborted) return;
        writeLog('error', 'storage', `Loading take ${id} failed: ${getErrorMessage(error)}`);
        setLoaded({ id, take: 'failed' });
      },
    );
    return () => controller.abort();
  }, [fileStore, id]);
  return loaded?.id === id ? loaded.take : 'loading';
}
