import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';

import { useServices } from '@/hooks/use-services';
import { getErrorMessage } from '@/lib/format-text';
import type { TakeSummary } from '@/lib/takes/take';
import { writeLog } from '@/logging/logger';

import { getTakePath, listTakePaths } from './take-files';
import { useTakesStore } from './takes-store';

/** Returns the takes whose files exist, newest first. A restore or the system can have removed others. */
export function useAvailableTakes(): TakeSummary[] {
  const { fileStore } = useServices();
  const takes = useTakesStore((state) => state.takes);
  const [paths, setPaths] = useState<ReadonlySet<string>>(new Set());
  useFocusEffect(
    useCallback(() => {
      if (takes.length === 0) return undefined;
      let isCurrent = true;
      listTakePaths(fileStore).then(
        (listedPaths) => isCurrent && setPaths(new Set(listedPaths)),
        (error: unknown) => writeLog('error', 'storage', `listTakePaths failed: ${getErrorMessage(error)}`),
      );
      return () => void (isCurrent = false);
    }, [fileStore, takes]),
  );
  return takes.filter((take) => paths.has(getTakePath(take)));
}
