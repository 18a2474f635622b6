import type { TakeMark } from './take-pass';
import type { RecordedHit } from '../engine/performance';
import { capitalizeFirstLetter } from '../format-text';
import { formatBias } from '../practice/timing-text';
import { LANE_LABELS } from '../score/lanes';

/** A touch pad has no measured velocity. */
function describeVelocity({ source, velocity }: RecordedHit): string[] {
  return source === 'kit' ? [`Velocity ${velocity}`] : [];
}

function listFacts(mark: TakeMark): string[] {
  if (mark.kind === 'stray') return [LANE_LABELS[mark.hit.lane], 'Extra hit', ...describeVelocity(mark.hit)];
  const { judgement, wrongHit } = mark;
  const { lane, grade, hit, errorMs } = judgement;
  const label = LANE_LABELS[lane];
  if (wrongHit)
    return [`${LANE_LABELS[wrongHit.lane]} instead of ${label.toLowerCase()}`, ...describeVelocity(wrongHit)];
  if (!hit) return [label, grade === 'miss' ? 'Not played' : 'Rolled'];
  const untimedText = grade === 'miss' ? 'wrong hand' : 'rolled';
  const timing = errorMs === null ? untimedText : formatBias(errorMs);
  return [label, capitalizeFirstLetter(grade), capitalizeFirstLetter(timing), ...describeVelocity(hit)];
}

/** Formats "Snare · Good · 42 ms late · Velocity 96". */
export function describeMark(mark: TakeMark): string {
  return listFacts(mark).join(' · ');
}
