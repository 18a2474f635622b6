import { type ReactElement, useEffect, useRef, useState } from 'react';

import { Chip } from '@/components/ui/chip';
import { Row } from '@/components/ui/row';
import { RowGroup } from '@/components/ui/row-group';
import { Stepper } from '@/components/ui/stepper';
import { buildDrill, type Drill, measureFigureMissRates } from '@/lib/drills/drills';
import type { InitialPlayback } from '@/lib/engine/engine-types';
import { MAX_DRILL_LEVEL } from '@/lib/progress/drill-progress';
import { getDueDrillLevel } from '@/lib/progress/profile';
import type { Score } from '@/lib/score/score';
import { useRunRecorder } from '@/player/session/use-run-recorder';
import { useProfileStore } from '@/stores/progress/progress-stores';
import { setResumeActivity } from '@/stores/resume-store';

import { DrillResults } from './drill-results';
import { ExercisePlayer } from '../player/exercise-player';
import { prepareScoredRun, startExercise, useExerciseSession } from '../player/exercise-session';

const SEED_COUNT = 2 ** 32;

/** `level` defaults to the one that is due. */
function generateDrill(level: number | undefined): Drill {
  const profile = useProfileStore.getState();
  const seed = Math.floor(Math.random() * SEED_COUNT);
  return buildDrill(level ?? getDueDrillLevel(profile), seed, profile.drills.figureMissRates);
}

type DrillPlayerProps = {
  /** The level of the first line. Defaults to the one that is due. */
  initialLevel?: number;
  /** Replaces the first line by one that was read before. */
  playedScore?: Score;
  initialPlayback?: InitialPlayback;
};

export function DrillPlayer({ initialLevel, playedScore, initialPlayback }: DrillPlayerProps): ReactElement {
  const [drill, setDrill] = useState((): Drill => {
    const newDrill = generateDrill(initialLevel);
    if (!playedScore) return newDrill;
    return { ...newDrill, score: playedScore, notation: playedScore.drumParts[0].notes, figures: [] };
  });
  const { level, title, bpm } = drill;
  const dueLevel = useProfileStore(getDueDrillLevel);
  const session = useExerciseSession(drill, initialPlayback);
  const finishedDrillRef = useRef(playedScore ? drill : null);
  const { outcome } = useRunRecorder(session, ({ performance }) => ({
    kind: 'drill',
    level,
    isFirstReading: finishedDrillRef.current !== drill,
    figureMissRates: measureFigureMissRates(drill, performance),
  }));
  // This subscribes after the recorder, so the run that finishes first is recorded as the first reading.
  useEffect(
    () =>
      session.events.on('finish', ({ counts, stepHitCount }) => {
        if (counts.perfect + counts.good + stepHitCount > 0) finishedDrillRef.current = drill;
      }),
    [session, drill],
  );
  useEffect(() => setResumeActivity({ kind: 'drill', level }), [level]);

  function openLine(lineLevel: number): void {
    prepareScoredRun(session, 1);
    setDrill(generateDrill(lineLevel));
  }

  return (
    <ExercisePlayer
      exercise={drill}
      session={session}
      subtitle={`Drill level ${level} · ${bpm} BPM`}
      onPlay={() => startExercise(session)}
      chip={<Chip label="New line" icon="shuffle" onPress={() => openLine(level)} />}
      options={
        <RowGroup footer={`Your level is ${dueLevel}. It follows how you play each line the first time.`}>
          <Row
            title="Level"
            subtitle={title}
            trailing={
              <Stepper
                label="level"
                value={level}
                valueText={`${level} of ${MAX_DRILL_LEVEL}`}
                minimum={1}
                maximum={MAX_DRILL_LEVEL}
                onChange={openLine}
              />
            }
          />
        </RowGroup>
      }
    >
      {outcome && (
        <DrillResults
          session={session}
          outcome={outcome}
          onNext={() => openLine(outcome.drillLevelChange === 0 ? level : dueLevel)}
        />
      )}
    </ExercisePlayer>
  );
}
