import { useEffect, useMemo } from 'react';

import type { RecordingSettings } from '@/lib/engine/engine-settings';
import type { LibraryItem } from '@/lib/library/library-item';
import { formatPartName } from '@/lib/score/format-part-name';
import { getSongSetupPath } from '@/player/recording/song-document';
import type { PlayableChart } from '@/player/recording/use-playable-chart';
import type { PracticeSession } from '@/player/session/practice-session';
import { usePracticeSession } from '@/player/session/use-practice-session';
import { useRunOutcome } from '@/player/session/use-run-outcome';
import { recordSongRun, type RunOutcome } from '@/stores/progress/record-runs';
import { recordSongProgress } from '@/stores/progress/song-progress-store';
import { setResumeActivity } from '@/stores/resume-store';

export type GameOutcome = RunOutcome & ReturnType<typeof recordSongProgress>;

type GameSessionOptions = {
  item: LibraryItem;
  chart: PlayableChart;
  recordingSettings: RecordingSettings;
  isStepMode: boolean;
};

type GameSession = { session: PracticeSession; outcome: GameOutcome | null };

/** Creates the session for the chosen difficulty and records each of its runs. */
export function useGameSession({ item, chart, recordingSettings, isStepMode }: GameSessionOptions): GameSession {
  const { score, difficulties, partIndex, part } = chart;
  const difficulty = difficulties[partIndex];
  const { title } = item;
  const path = getSongSetupPath(item);
  const settings = useMemo(
    () => ({ ...recordingSettings, isDrumless: true, isMetronomeEnabled: recordingSettings.recordingDurationMs === 0 }),
    [recordingSettings],
  );
  const [outcome, handleRunEnd] = useRunOutcome((result) => ({
    ...recordSongProgress(item, difficulty, result),
    ...recordSongRun({ title, path, difficulty }, result),
  }));
  const session = usePracticeSession({
    score,
    notes: part.notes,
    initialPlayback: { isStepMode },
    settings,
    onRunEnd: handleRunEnd,
  });
  useEffect(
    () => setResumeActivity({ title, subtitle: `Rhythm Game · ${formatPartName(part)}`, path }),
    [title, part, path],
  );
  return { session, outcome };
}
