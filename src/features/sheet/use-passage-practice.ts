import { useLocalSearchParams } from 'expo-router';
import { useEffect, useEffectEvent, useRef } from 'react';

import { presentToast } from '@/components/ui/toast-store';
import type { RunResult } from '@/lib/engine/run-result';
import type { Passage } from '@/lib/passages/find-passages';
import { getPassageLoop, isPassageResult } from '@/lib/passages/passage-loop';
import { getPassageTrainerPlan, listPassageProgress } from '@/lib/passages/passage-progress';
import { type PassageRun, passageRunSchema } from '@/lib/passages/passage-reference';
import { getPartReference } from '@/lib/progress/part-reference';
import type { DrumPart } from '@/lib/score/score';
import type { PassageQuery } from '@/player/passages/passage-query';
import { usePassages } from '@/player/passages/use-passages';
import { useSongAudioStore } from '@/player/recording/song-audio-store';
import type { PracticeSession } from '@/player/session/practice-session';
import type { SpeedTrainer } from '@/player/tools/use-speed-trainer';
import { getFilePassages } from '@/stores/plan/plan-stores';
import { saveSuggestedLoop, updateSheetFile } from '@/stores/sheet-file-store';

import type { SheetDocument } from './sheet-document';

type StartPassage = (passage: Passage, passages: readonly Passage[]) => void;

/** The passage that each session started last. A session plays one part, so a change of part discards it. */
const startedPassages = new WeakMap<PracticeSession, { passage: Passage; outline: readonly Passage[] }>();

/** Returns the passage that `result` practised, or undefined for a run of any other bars. */
export function getPassageRun(session: PracticeSession, result: RunResult): PassageRun | undefined {
  const started = startedPassages.get(session);
  if (!started || !isPassageResult(started.passage, result)) return undefined;
  // Parsing strips the fields that a reference does not declare.
  return passageRunSchema.parse({ id: started.passage.id, outline: started.outline });
}

/** Returns the function that loops a passage with the speed trainer, and calls it for one that the route requests. */
export function usePassagePractice(trainer: SpeedTrainer, sheet: SheetDocument, part: DrumPart): StartPassage {
  const { session } = trainer;
  const { storageKey, score } = sheet;

  function startPassage(passage: Passage, outline: readonly Passage[]): void {
    // The run in progress is recorded first, because it belongs to the previous passage.
    session.resetPlayback();
    startedPassages.set(session, { passage, outline });
    const [progress] = listPassageProgress(getFilePassages(storageKey), getPartReference(score, part), [passage]);
    const plan = getPassageTrainerPlan(progress);
    const range = getPassageLoop(passage);
    session.setLoop(range);
    saveSuggestedLoop(storageKey, { range, rate: plan.startTempo / 100 });
    trainer.startTrainer(plan);
  }

  useRequestedPassage(sheet, part, startPassage);
  return startPassage;
}

/** Selects the part of the route's `PassageQuery`, and starts its passage once, when its recording has loaded. */
function useRequestedPassage(
  { item, storageKey, score }: SheetDocument,
  part: DrumPart,
  startPassage: StartPassage,
): void {
  const query = useLocalSearchParams<PassageQuery>();
  const hasStartedRef = useRef(false);
  const isOtherPart = part.name !== query.part;
  const otherPartIndex = isOtherPart ? score.drumParts.findIndex(({ name }) => name === query.part) : -1;
  const isAudioLoading = useSongAudioStore((audio) =>
    item.kind === 'chart'
      ? audio.item !== item || audio.state.status === 'loading'
      : score.recordingKey !== undefined && audio.state.status === 'loading',
  );
  const passages = usePassages(score, part.notes, query.passage !== undefined && otherPartIndex < 0);

  const startRequestedPassage = useEffectEvent((outline: readonly Passage[]) => {
    const passage = outline.find(({ id }) => id === query.passage) ?? outline.at(0);
    if (passage) startPassage(passage, outline);
    else presentToast('This part has no grooves or fills to loop.');
  });
  useEffect(() => {
    if (hasStartedRef.current) return;
    if (otherPartIndex >= 0) updateSheetFile(storageKey, { partIndex: otherPartIndex });
    if (!passages || isAudioLoading) return;
    hasStartedRef.current = true;
    startRequestedPassage(passages);
  }, [storageKey, otherPartIndex, passages, isAudioLoading]);
}
