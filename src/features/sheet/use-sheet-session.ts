import { useFocusEffect } from 'expo-router';
import { useCallback, useMemo, useState } from 'react';

import { recordSongRun } from '@/features/library/song-progress-store';
import type { PracticeSession } from '@/features/player/session/practice-session';
import { usePracticeSession } from '@/features/player/session/use-practice-session';
import { useMetronomeOptionsStore } from '@/features/player/tools/metronome-options-store';
import { announceAchievements } from '@/features/progress/achievements/announce-achievements';
import { recordSheetRun, type RunOutcome } from '@/features/progress/record-runs';
import { useServices } from '@/hooks/use-services';
import type { EngineSettings } from '@/lib/engine/engine-settings';
import type { RunResult } from '@/lib/engine/run-result';
import type { DrumPart } from '@/lib/score/score';

import { getSheetPath, type SheetDocument } from './sheet-document';
import { useSheetFile } from './sheet-file-store';
import { useSheetViewStore } from './sheet-view-store';
import { useRememberedPlayback } from './use-remembered-playback';

export type RecordingSettings = Pick<EngineSettings, 'recordingDurationMs' | 'recordingOffsetMs'>;

export type SheetOutcome = RunOutcome & { isNewBest: boolean };

type SheetSession = { session: PracticeSession; part: DrumPart; outcome: SheetOutcome };

/** Creates the session for the selected drum part of `sheet` and records each of its runs. */
export function useSheetSession(sheet: SheetDocument, recordingSettings?: RecordingSettings): SheetSession {
  const { item, storageKey, score } = sheet;
  const part = score.drumParts[useSheetFile(storageKey, (file) => file.partIndex)] ?? score.drumParts[0];
  const isDrumless = useSheetViewStore((view) => view.isDrumless);
  const isMetronomeEnabled = useSheetViewStore((view) => view.isMetronomeEnabled);
  const metronomeOptions = useMetronomeOptionsStore();
  const settings = useMemo(
    () => ({ ...metronomeOptions, ...recordingSettings, isDrumless, isMetronomeEnabled }),
    [metronomeOptions, recordingSettings, isDrumless, isMetronomeEnabled],
  );
  const [outcome, setOutcome] = useState<SheetOutcome>({ newAchievements: [], isNewBest: false });

  function handleRunEnd(result: RunResult, isFinished: boolean): void {
    const { isSightReading } = useSheetViewStore.getState();
    const { newAchievements } = recordSheetRun({ title: item.title, path: getSheetPath(item), isSightReading }, result);
    // A chart's best scores belong to the game.
    const isNewBest = item.kind === 'sheet' && isFinished && recordSongRun(item, part.name, result).isNewBest;
    if (isFinished) setOutcome({ newAchievements, isNewBest });
    else announceAchievements(newAchievements);
  }

  const session = usePracticeSession({ score, notes: part.notes, settings, onRunEnd: handleRunEnd });
  useRememberedPlayback(session, sheet);
  useTrackVolumes(storageKey);
  return { session, part, outcome };
}

function useTrackVolumes(storageKey: string): void {
  const { audioOutput } = useServices();
  const trackMixes = useSheetFile(storageKey, (file) => file.trackMixes);
  useFocusEffect(
    useCallback(() => {
      audioOutput.setBackingVolumes(trackMixes.map(({ volume, isMuted }) => (isMuted ? 0 : volume / 100)));
      return () => audioOutput.setBackingVolumes([]);
    }, [audioOutput, trackMixes]),
  );
}
