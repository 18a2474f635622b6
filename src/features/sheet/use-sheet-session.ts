import { useFocusEffect } from 'expo-router';
import { useCallback, useEffect, useMemo, useRef } from 'react';

import { useServices } from '@/hooks/use-services';
import type { RecordingSettings } from '@/lib/engine/engine-settings';
import type { DrumPart } from '@/lib/score/score';
import type { PracticeSession } from '@/player/session/practice-session';
import { useFeedback } from '@/player/session/use-feedback';
import { usePracticeSession } from '@/player/session/use-practice-session';
import { useRunOutcome } from '@/player/session/use-run-outcome';
import { useMetronomeOptionsStore } from '@/player/tools/metronome-options-store';
import { recordSheetRun, type RunOutcome } from '@/stores/progress/record-runs';
import { recordSongProgress } from '@/stores/progress/song-progress-store';
import { getSheetFile, useSheetFile } from '@/stores/sheet-file-store';

import { getSheetPath, type SheetDocument } from './sheet-document';
import { useSheetViewStore } from './sheet-view-store';
import { useRememberedPlayback } from './use-remembered-playback';

export type SheetOutcome = RunOutcome & { isNewBest: boolean };

type SheetSession = { session: PracticeSession; part: DrumPart; outcome: SheetOutcome | null };

/** Creates the session for the selected drum part of `sheet` and records each of its runs. */
export function useSheetSession(sheet: SheetDocument, recordingSettings?: RecordingSettings): SheetSession {
  const { item, storageKey, score } = sheet;
  const part = score.drumParts[useSheetFile(storageKey, (file) => file.partIndex)] ?? score.drumParts[0];
  const { isDrumless, isMetronomeEnabled, isSightReading } = useSheetViewStore();
  const metronomeOptions = useMetronomeOptionsStore();
  const settings = useMemo(
    () => ({ ...metronomeOptions, ...recordingSettings, isDrumless, isMetronomeEnabled }),
    [metronomeOptions, recordingSettings, isDrumless, isMetronomeEnabled],
  );
  // A run is sight-read only when the mode was on for every note of it.
  const isRunSightRead = useRef(true);
  const [outcome, handleRunEnd] = useRunOutcome((result, isFinished) => ({
    ...recordSheetRun({ title: item.title, path: getSheetPath(item), isSightReading: isRunSightRead.current }, result),
    // A chart's best scores belong to the game.
    isNewBest: item.kind === 'sheet' && isFinished && recordSongProgress(item, part.name, result).isNewBest,
  }));
  const session = usePracticeSession({
    score,
    notes: part.notes,
    initialPlayback: getSheetFile(storageKey),
    settings,
    onRunEnd: handleRunEnd,
  });
  useFeedback(session, () => {
    if (!isSightReading) isRunSightRead.current = false;
  });
  useEffect(() => session.events.on('reset', () => void (isRunSightRead.current = true)), [session]);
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
