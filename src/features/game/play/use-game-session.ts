import { useEffect, useMemo } from 'react';

import { recordSongProgress } from '@/features/library/song-progress-store';
import type { PracticeSession } from '@/features/player/session/practice-session';
import { usePracticeSession } from '@/features/player/session/use-practice-session';
import { recordSongRun, type RunOutcome } from '@/features/progress/record-runs';
import { useRunOutcome } from '@/features/progress/use-run-outcome';
import { formatPartName } from '@/features/sheet/sheet-document';
import type { RecordingSettings } from '@/features/sheet/use-sheet-session';
import { setResumeActivity } from '@/features/shell/resume-store';
import type { LibraryItem } from '@/lib/library/library-item';

import { getSongSetupPath } from '../song-document';
import type { PlayableChart } from '../use-playable-chart';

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
  const session = usePracticeSession({ score, notes: part.notes, settings, onRunEnd: handleRunEnd });
  useEffect(() => session.engine.setStepMode(isStepMode), [session, isStepMode]);
  useEffect(
    () => setResumeActivity({ title, subtitle: `Rhythm Game · ${formatPartName(part)}`, path }),
    [title, part, path],
  );
  return { session, outcome };
}
