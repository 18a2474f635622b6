import { useEffect, useMemo, useRef } from 'react';

import type { RecordingSettings } from '@/lib/engine/engine-settings';
import { getPartReference } from '@/lib/progress/part-reference';
import { markAutomaticNotes } from '@/lib/score/automatic-notes';
import { addOtherDrumsTrack } from '@/lib/score/drum-backing';
import type { DrumPart } from '@/lib/score/score';
import { useRequestedLoop } from '@/player/loop-query';
import type { PracticeSession } from '@/player/session/practice-session';
import { useFeedback } from '@/player/session/use-feedback';
import { usePracticeSession } from '@/player/session/use-practice-session';
import { type RunRecorder, useRunRecorder } from '@/player/session/use-run-recorder';
import { useMetronomeOptionsStore } from '@/player/tools/metronome-options-store';
import { useTrackVolumes } from '@/player/use-track-volumes';
import { getSheetFile, useSheetFile } from '@/stores/sheet-file-store';

import type { SheetDocument } from './sheet-document';
import { useSheetViewStore } from './sheet-view-store';
import { getPassageRun } from './use-passage-practice';
import { type PlayedLanes, usePlayedLanes } from './use-played-lanes';
import { useRememberedPlayback } from './use-remembered-playback';

type SheetSession = { session: PracticeSession; part: DrumPart; lanes: PlayedLanes; recorder: RunRecorder };

/** Creates the session for the selected drum part of `sheet` and records each of its runs. */
export function useSheetSession(sheet: SheetDocument, recordingSettings?: RecordingSettings): SheetSession {
  const { item, storageKey, score } = sheet;
  const part = score.drumParts[useSheetFile(storageKey, (file) => file.partIndex)] ?? score.drumParts[0];
  const playedScore = useMemo(
    () => (item.kind === 'chart' ? score : addOtherDrumsTrack(score, part)),
    [item.kind, score, part],
  );
  const lanes = usePlayedLanes(storageKey, part);
  const notes = useMemo(() => markAutomaticNotes(part.notes, lanes.automaticLanes), [part, lanes]);
  const { isDrumless, isMetronomeEnabled, isSightReading } = useSheetViewStore();
  const metronomeOptions = useMetronomeOptionsStore();
  const settings = useMemo(
    () => ({ ...metronomeOptions, ...recordingSettings, isDrumless, isMetronomeEnabled }),
    [metronomeOptions, recordingSettings, isDrumless, isMetronomeEnabled],
  );
  // A run is sight-read only when the mode was on for every note of it.
  const isRunSightRead = useRef(true);
  const requestedLoop = useRequestedLoop();
  const session = usePracticeSession({
    score: playedScore,
    notes,
    initialPlayback: {
      ...getSheetFile(storageKey),
      ...(requestedLoop && {
        loop: requestedLoop.range,
        rate: requestedLoop.rate,
        barIndex: requestedLoop.range.startBar,
      }),
    },
    settings,
  });
  const recorder = useRunRecorder(session, (result) => ({
    kind: 'sheet',
    itemId: item.id,
    storageKey,
    part: getPartReference(score, part),
    passage: getPassageRun(session, result),
    isChart: item.kind === 'chart',
    isSightReading: isRunSightRead.current,
    hasAutomaticLanes: lanes.automaticLanes.length > 0,
  }));
  useFeedback(session, () => {
    if (!isSightReading) isRunSightRead.current = false;
  });
  useEffect(() => {
    const resetSightReading = (): void => void (isRunSightRead.current = true);
    resetSightReading();
    return session.events.on('reset', resetSightReading);
  }, [session]);
  useRememberedPlayback(session, sheet);
  useTrackVolumes(storageKey);
  return { session, part, lanes, recorder };
}
