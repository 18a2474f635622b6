import { createNanoEvents } from 'nanoevents';
import { useEffect, useMemo, useState } from 'react';

import { alignNotesToBars } from '@/lib/engine/aligned-notes';
import type { RecordingSettings } from '@/lib/engine/engine-settings';
import type { HitEvents } from '@/lib/engine/hit-source';
import { getPlayedBars } from '@/lib/practice/weak-bars';
import { markAutomaticNotes } from '@/lib/score/automatic-notes';
import { LANE_IDS } from '@/lib/score/lanes';
import type { BackingTrack } from '@/lib/score/score';
import { substituteLanes } from '@/lib/score/substitute-lanes';
import type { Take } from '@/lib/takes/take';
import { getPassRate, listPasses, listPlayedNotes, type TakePass } from '@/lib/takes/take-pass';
import type { PracticeSession } from '@/player/session/practice-session';
import { usePracticeSession } from '@/player/session/use-practice-session';

/** Review neither sounds nor judges live input. */
const NO_HITS = createNanoEvents<HitEvents>();

export type AudiblePart = 'mine' | 'written';

type ReviewSessionOptions = {
  take: Take;
  backingTracks: BackingTrack[];
  recordingSettings?: RecordingSettings;
  audiblePart: AudiblePart;
  useKitSounds: boolean;
};

type ReviewSession = {
  session: PracticeSession;
  passes: TakePass[];
  pass: TakePass;
  selectPass: (pass: TakePass) => void;
};

/** Returns the last pass with the most notes, because the first and the last pass of a loop are often incomplete. */
function findLastWholePass(passes: readonly TakePass[]): TakePass {
  return passes.reduce((chosen, pass) => (pass.judgements.length >= chosen.judgements.length ? pass : chosen));
}

/** Creates a session that plays one pass of `take`, or the written part, and judges nothing. */
export function useReviewSession(options: ReviewSessionOptions): ReviewSession {
  const { take, backingTracks, recordingSettings, audiblePart, useKitSounds } = options;
  const { performance } = take;
  const passes = useMemo(() => listPasses(performance), [performance]);
  const [pass, setPass] = useState(() => findLastWholePass(passes));
  const score = useMemo(() => ({ ...take.score, backingTracks }), [take, backingTracks]);
  const alignedNotes = useMemo(() => alignNotesToBars(take.score, take.score.drumParts[0].notes), [take]);
  const displayedNotes = useMemo(
    () =>
      markAutomaticNotes(
        substituteLanes(take.score.drumParts[0].notes, take.performance.settings.laneSubstitutions),
        LANE_IDS,
      ),
    [take],
  );
  const audibleNotes = useMemo(
    () =>
      audiblePart === 'mine'
        ? listPlayedNotes(performance, pass, alignedNotes)
        : markAutomaticNotes(alignedNotes, LANE_IDS),
    [audiblePart, performance, pass, alignedNotes],
  );
  const isMetronomeEnabled = backingTracks.length === 0 && !recordingSettings?.recordingDurationMs;
  const settings = useMemo(
    () => ({ ...recordingSettings, audibleNotes, isMetronomeEnabled, useKitSounds }),
    [recordingSettings, audibleNotes, isMetronomeEnabled, useKitSounds],
  );
  const [initialPlayback] = useState(() => {
    const playedBars = getPlayedBars(performance.judgements.map(({ bar }) => bar));
    const loop = passes.length > 1 ? playedBars : null;
    return { rate: getPassRate(pass, alignedNotes), barIndex: playedBars.startBar, loop };
  });
  const session = usePracticeSession({ score, notes: displayedNotes, hitSource: NO_HITS, initialPlayback, settings });
  useEffect(
    () => session.events.on('finish', () => session.seekToBar(initialPlayback.barIndex)),
    [session, initialPlayback],
  );

  function selectPass(nextPass: TakePass): void {
    // A tempo that the user chose stays; otherwise it follows the passes of a speed-trainer run.
    if (session.getState().rate === getPassRate(pass, alignedNotes))
      session.setRate(getPassRate(nextPass, alignedNotes));
    setPass(nextPass);
  }

  return { session, passes, pass, selectPass };
}
