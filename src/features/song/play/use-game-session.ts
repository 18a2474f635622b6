import { useEffect, useMemo, useState } from 'react';

import type { RecordingSettings } from '@/lib/engine/engine-settings';
import type { InitialPlayback } from '@/lib/engine/engine-types';
import { WIDE_LANE_SUBSTITUTIONS } from '@/lib/highway/highway-lanes';
import { getPartReference } from '@/lib/progress/part-reference';
import type { RunOutcome } from '@/lib/progress/run-outcome';
import { markAutomaticNotes } from '@/lib/score/automatic-notes';
import type { SongDocument } from '@/player/recording/song-document';
import type { PlayableChart } from '@/player/recording/use-playable-chart';
import type { PracticeSession } from '@/player/session/practice-session';
import { usePracticeSession } from '@/player/session/use-practice-session';
import { useRunRecorder } from '@/player/session/use-run-recorder';
import { setResumeActivity } from '@/stores/resume-store';

import { getLaneVariants, useLaneChoice } from '../lane-variants';

type GameSessionOptions = {
  song: SongDocument;
  chart: PlayableChart;
  recordingSettings: RecordingSettings;
  initialPlayback: InitialPlayback;
};

type GameSession = { session: PracticeSession; outcome: RunOutcome | null; hasWideLanes: boolean };

/** Creates the session for the chosen difficulty and records each of its runs. */
export function useGameSession({ song, chart, recordingSettings, initialPlayback }: GameSessionOptions): GameSession {
  const { score, difficulties, partIndex, part } = chart;
  const difficulty = difficulties[partIndex];
  const { storageKey } = song;
  const itemId = song.item.id;
  // The lanes stay as they were at the start, so that a kit that connects or disconnects does not change the run.
  const [laneChoice] = useState(useLaneChoice());
  const { hasWideLanes } = laneChoice;
  const variants = useMemo(() => getLaneVariants(part, laneChoice), [part, laneChoice]);
  const notes = useMemo(
    () => markAutomaticNotes(part.notes, variants.includes('automaticKick') ? ['kick'] : []),
    [part, variants],
  );
  const settings = useMemo(
    () => ({
      ...recordingSettings,
      ...(hasWideLanes && { laneSubstitutions: WIDE_LANE_SUBSTITUTIONS }),
      isDrumless: true,
      isMetronomeEnabled: recordingSettings.recordingDurationMs === 0,
    }),
    [recordingSettings, hasWideLanes],
  );
  const session = usePracticeSession({
    score,
    notes,
    initialPlayback,
    settings,
  });
  const { outcome } = useRunRecorder(session, () => ({
    kind: 'song',
    itemId,
    storageKey,
    difficulty,
    part: getPartReference(score, part, variants),
  }));
  useEffect(
    () => setResumeActivity({ kind: 'song', itemId, storageKey, difficulty }),
    [itemId, storageKey, difficulty],
  );
  return { session, outcome, hasWideLanes };
}
