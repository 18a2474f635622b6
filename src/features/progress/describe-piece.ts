import { capitalizeFirstLetter, formatPercent } from '@/lib/format-text';
import type { PartVariant } from '@/lib/progress/part-reference';
import type { PieceDay, PieceHistory } from '@/lib/progress/piece-history';

const VARIANT_LABELS: Record<PartVariant, string> = {
  doubleKick: 'double kick',
  wideLanes: 'wide lanes',
  automaticKick: 'automatic kick',
};

function formatTempo({ activity }: PieceHistory, tempo: number): string {
  return activity.kind === 'rudiment' ? `${tempo} BPM` : `${tempo} % tempo`;
}

export function formatPieceTitle({ activity, part }: PieceHistory, title: string): string {
  if (!part) return title;
  const partNames = activity.kind === 'song' ? [capitalizeFirstLetter(part.difficulty)] : [];
  const details = [...partNames, ...part.variants.map((variant) => VARIANT_LABELS[variant])];
  return details.length > 0 ? `${title} (${details.join(', ')})` : title;
}

/** Formats the first and the latest accuracy and the fastest clean tempo: "72 % → 93 % accuracy · Clean at 96 BPM". */
export function summarizePiece(piece: PieceHistory): string {
  const accuracies = piece.days.flatMap(({ bestRun }) => (bestRun ? formatPercent(bestRun.accuracy) : []));
  const cleanTempo = Math.max(...piece.days.map((day) => day.cleanTempo ?? 0));
  const accuracyText = [...accuracies.slice(0, 1), ...accuracies.slice(1).slice(-1)].join(' → ');
  return [accuracyText && `${accuracyText} accuracy`, cleanTempo > 0 && `Clean at ${formatTempo(piece, cleanTempo)}`]
    .filter(Boolean)
    .join(' · ');
}

export function describePieceDay(piece: PieceHistory, { bestRun, cleanTempo }: PieceDay): string {
  const runText = bestRun && bestRun.tempo !== cleanTempo && `Played at ${formatTempo(piece, bestRun.tempo)}`;
  return [runText, cleanTempo !== null && `Clean at ${formatTempo(piece, cleanTempo)}`].filter(Boolean).join(' · ');
}
