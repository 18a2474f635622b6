import { useMemo } from 'react';

import { findLimbPreset, getJudgedLanes, type LimbPreset, selectAutomaticLanes } from '@/lib/practice/played-lanes';
import type { LaneId } from '@/lib/score/lanes';
import type { DrumPart } from '@/lib/score/score';
import { useSheetFile } from '@/stores/sheet-file-store';

export type PlayedLanes = {
  /** The lanes in which the part has a note to judge. */
  partLanes: LaneId[];
  /** The ones among them that the app plays. */
  automaticLanes: LaneId[];
  preset: LimbPreset | undefined;
};

/** Applies the file's stored choice of drums to `part`. */
export function usePlayedLanes(storageKey: string, part: DrumPart): PlayedLanes {
  const requestedLanes = useSheetFile(storageKey, (file) => file.automaticLanes);
  return useMemo(() => {
    const partLanes = getJudgedLanes(part.notes);
    const automaticLanes = selectAutomaticLanes(partLanes, requestedLanes);
    return { partLanes, automaticLanes, preset: findLimbPreset(partLanes, automaticLanes) };
  }, [part, requestedLanes]);
}
