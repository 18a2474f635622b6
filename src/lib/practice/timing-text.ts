import type { Drift } from './drift';
import { compareHands, type NoteTiming, type TimingFinding, type TimingGroupId } from './timing-analysis';
import { LANE_LABELS } from '../score/lanes';

export const TIMING_GROUP_LABELS: Record<TimingGroupId, string> = { ...LANE_LABELS, L: 'Left', R: 'Right' };

export type TimingText = { sentence: string; advice: string };

/** Formats a signed error: "31 ms late", "4 ms early", "on time". */
export function formatBias(biasMs: number): string {
  const distanceMs = Math.round(Math.abs(biasMs));
  return distanceMs === 0 ? 'on time' : `${distanceMs} ms ${biasMs > 0 ? 'late' : 'early'}`;
}

function formatGroup(groupId: TimingGroupId): string {
  const label = TIMING_GROUP_LABELS[groupId].toLowerCase();
  return groupId === 'L' || groupId === 'R' ? `${label} hand` : label;
}

function describeGroupBias(groupId: TimingGroupId, biasMs: number): TimingText {
  const movement = groupId === 'kick' ? 'foot' : 'stroke';
  return {
    sentence: `Your ${formatGroup(groupId)} lands ${formatBias(biasMs)}`,
    advice: biasMs > 0 ? `Start the ${movement} a little sooner.` : 'Relax and let the beat come to you.',
  };
}

export function describeFinding(finding: TimingFinding): TimingText {
  switch (finding.kind) {
    case 'groupBias':
      return describeGroupBias(finding.groupId, finding.biasMs);
    case 'uniformBias':
      return {
        sentence: `Everything lands ${formatBias(finding.biasMs)}`,
        advice: `You’re steadily ${finding.biasMs > 0 ? 'behind' : 'ahead of'} the beat.`,
      };
    case 'handDifference': {
      const direction = finding.leftDelayMs > 0 ? 'later' : 'earlier';
      return {
        sentence: `Left hand ${Math.round(Math.abs(finding.leftDelayMs))} ms ${direction} than right`,
        advice: 'Slow down and lift both sticks to the same height.',
      };
    }
    case 'missedGroup':
      return {
        sentence: `You missed ${finding.missCount} of ${finding.noteCount} ${formatGroup(finding.groupId)} notes`,
        advice: 'Slow down until you can play every note.',
      };
    case 'evenHands':
      return { sentence: 'Your hands are even', advice: 'Try it a little faster.' };
    case 'noBias':
      return { sentence: 'Your timing is centred on the beat', advice: 'No rushing and no dragging.' };
  }
}

export function describeDrift({ kind, shiftMs }: Drift): TimingText {
  const distance = `${Math.round(Math.abs(shiftMs))} ms`;
  const verb = shiftMs < 0 ? 'rush' : 'drag';
  if (kind === 'fills') {
    return { sentence: `You ${verb} the fills by ${distance}`, advice: 'Keep counting through each fill.' };
  }
  return {
    sentence: `You ${verb} by ${distance} towards the end`,
    advice: 'Keep listening to the beat as you settle in.',
  };
}

/** Returns the left-against-right sentence, or null when `notes` supports none. */
export function describeHandBalance(notes: readonly NoteTiming[]): string | null {
  const finding = compareHands(notes);
  return finding && describeFinding(finding).sentence;
}
