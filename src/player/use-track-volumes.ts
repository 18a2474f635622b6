import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';

import { useServices } from '@/hooks/use-services';
import { useSheetFile } from '@/stores/sheet-file-store';

/** Applies the remembered mix of a file's backing tracks while the screen is focused. */
export function useTrackVolumes(storageKey: string): void {
  const { audioOutput } = useServices();
  const trackMixes = useSheetFile(storageKey, (file) => file.trackMixes);
  useFocusEffect(
    useCallback(() => {
      audioOutput.setBackingVolumes(trackMixes.map(({ volume, isMuted }) => (isMuted ? 0 : volume / 100)));
      return () => audioOutput.setBackingVolumes([]);
    }, [audioOutput, trackMixes]),
  );
}
