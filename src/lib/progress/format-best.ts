import type { SongProgress } from './song-progress';
import { formatPercent } from '../format-text';

/** Formats the accuracy to show beside `bestScore`. One that may come from another run is labelled as a peak. */
export function formatBestScoreAccuracy({ bestScoreAccuracy, bestAccuracy }: SongProgress): string {
  return bestScoreAccuracy === null ? `Peak ${formatPercent(bestAccuracy)}` : formatPercent(bestScoreAccuracy);
}
