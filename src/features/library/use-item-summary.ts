import { formatDuration, formatInteger } from '@/lib/format-text';
import type { LibraryItem } from '@/lib/library/library-item';
import { formatBestScoreAccuracy } from '@/lib/progress/format-best';
import type { SongProgress } from '@/lib/progress/song-progress';
import { getFormatLabel } from '@/stores/library/item-text';
import { useSongProgress } from '@/stores/progress/song-progress-store';

import { useErrorLabel } from './error-badge';

export const STEPPED_THROUGH_LABEL = 'Stepped through';

export type ItemCellProps = {
  item: LibraryItem;
  /** Tells `item` apart from others with its title. */
  versionLabel?: string;
  onPress: (item: LibraryItem) => void;
};

type ItemSummary = {
  /** The progress with the highest score. */
  best: SongProgress | undefined;
  /** A part was completed in step mode or note by note. */
  isSteppedThrough: boolean;
  /** The format, length and tempo. */
  details: string;
  /** Like `details`, with the artist instead of the tempo. */
  compactDetails: string;
  accessibilityHint: string;
};

function joinFacts(...facts: (string | false | undefined)[]): string {
  return facts.filter(Boolean).join(' · ');
}

/** Returns "78,050 · 83 %". */
export function formatBestScore(progress: SongProgress): string {
  return joinFacts(formatInteger(progress.bestScore), formatBestScoreAccuracy(progress));
}

function findBestProgress(progress: readonly SongProgress[]): SongProgress | undefined {
  const scoredEntries = progress.filter((entry) => entry.bestScore > 0);
  return scoredEntries.sort((first, second) => second.bestScore - first.bestScore).at(0);
}

export function useItemSummary({ item, versionLabel }: ItemCellProps): ItemSummary {
  const progress = useSongProgress(item);
  const errorLabel = useErrorLabel(item);
  const best = item.parseError ? undefined : findBestProgress(progress);
  const isSteppedThrough = !item.parseError && progress.some((entry) => entry.isStepModeCompleted);
  const duration = item.durationMs !== undefined && formatDuration(item.durationMs);
  const tempo = item.bpm !== undefined && `${item.bpm} BPM`;
  const format = getFormatLabel(item);
  const status = item.parseError ? errorLabel : best && `Best score ${formatInteger(best.bestScore)}`;
  return {
    best,
    isSteppedThrough,
    details: joinFacts(format, duration, tempo),
    compactDetails: joinFacts(format, item.artist ?? tempo, duration),
    accessibilityHint: joinFacts(item.artist, versionLabel, format, status, isSteppedThrough && STEPPED_THROUGH_LABEL),
  };
}
