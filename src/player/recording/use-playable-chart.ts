import { useMemo } from 'react';

import { removeDoubleKicks } from '@/lib/formats/song/remove-double-kicks';
import { DIFFICULTIES, type Difficulty } from '@/lib/formats/song/song';
import type { DrumPart, Score } from '@/lib/score/score';
import { usePlayerOptionsStore } from '@/stores/player-options-store';
import { useSongPreferences } from '@/stores/song-preferences-store';

import type { SongDocument } from './song-document';

export type PlayableChart = {
  score: Score;
  /** Indexed like `score.drumParts`. */
  difficulties: Difficulty[];
  /** The index of `part`, the chosen difficulty. */
  partIndex: number;
  part: DrumPart;
};

/** Applies the double kick option and the remembered difficulty to the song's score. */
export function usePlayableChart({ storageKey, content }: SongDocument): PlayableChart {
  const fullScore = content.song.score;
  const playsDoubleKick = usePlayerOptionsStore((options) => options.playsDoubleKick);
  const preferences = useSongPreferences(storageKey);
  const score = useMemo(
    () => (playsDoubleKick ? fullScore : removeDoubleKicks(fullScore)),
    [playsDoubleKick, fullScore],
  );
  const difficulties = DIFFICULTIES.filter((difficulty) => score.drumParts.some(({ name }) => name === difficulty));
  const preferredIndex = difficulties.indexOf(preferences.difficulty);
  const partIndex = Math.max(0, preferredIndex);
  return { score, difficulties, partIndex, part: score.drumParts[partIndex] };
}
