import { useEffect, useMemo } from 'react';

import type { RecordingSettings } from '@/lib/engine/engine-settings';
import type { InitialPlayback } from '@/lib/engine/engine-types';
import { getPartReference } from '@/lib/progress/part-reference';
import type { RunOutcome } from '@/lib/progress/run-outcome';
import type { SongDocument } from '@/player/recording/song-document';
import type { PlayableChart } from '@/player/recording/use-playable-chart';
import type { PracticeSession } from '@/player/session/practice-session';
import { usePracticeSession } from '@/player/session/use-practice-session';
import { useRunRecorder } from '@/player/session/use-run-recorder';
import { setResumeActivity } from '@/stores/resume-store';

type GameSessionOptions = {
  song: SongDocument;
  chart: PlayableChart;
  recordingSettings: RecordingSettings;
  initialPlayback: InitialPlayback;
};

type GameSession = { session: PracticeSession; outcome: RunOutcome | null };

/** Creates the session for the chosen difficulty and records each of its runs. */
export function useGameSession({ song, chart, recordingSettings, initialPlayback }: GameSessionOptions): GameSession {
  const { score, difficulties, partIndex, part } = chart;
  const difficulty = difficulties[partIndex];
  const { storageKey } = song;
  const itemId = song.item.id;
  const settings = useMemo(
    () => ({ ...recordingSettings, isDrumless: true, isMetronomeEnabled: recordingSettings.recordingDurationMs === 0 }),
    [recordingSettings],
  );
  const session = usePracticeSession({
    score,
    notes: part.notes,
    initialPlayback,
    settings,
  });
  const { outcome } = useRunRecorder(session, () => ({
    kind: 'song',
    itemId,
    storageKey,
    difficulty,
    part: getPartReference(score, part),
  }));
  useEffect(
    () => setResumeActivity({ kind: 'song', itemId, storageKey, difficulty }),
    [itemId, storageKey, difficulty],
  );
  return { session, outcome };
}
