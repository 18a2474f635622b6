import type { Assignment, PlanStep, StepReason } from './plan';
import { capitalizeFirstLetter, formatCount, formatPercent } from '../format-text';
import { formatPassageName } from '../passages/describe-passages';
import { TEMPO_LEVELS } from '../progress/lesson-rewards';
import { LANE_LABELS } from '../score/lanes';

const REASON_TEXTS: Record<StepReason, string> = {
  new: 'Not played yet',
  retry: 'Tricky last time',
  polish: 'Nearly there last time',
  faster: 'Clean last time, so faster',
  review: 'Keep it fresh',
  comeback: 'Easing back in',
};

const REASON_TEXTS_BY_KIND: Record<Assignment['kind'], Partial<Record<StepReason, string>>> = {
  rudiment: { new: 'A new rudiment' },
  lesson: { new: 'Next in the course' },
  drill: { new: 'Lines you’ve never seen', polish: 'With the figures you missed' },
  passage: { new: 'Not looped yet', polish: 'Not clean at full speed yet' },
};

/** Returns why the step is in the plan, in a few words. */
export function formatStepReason(assignment: Assignment): string {
  if (assignment.kind === 'lesson' && assignment.laneBias) {
    const { lane, biasMs } = assignment.laneBias;
    return `Your ${LANE_LABELS[lane].toLowerCase()} is ${Math.abs(biasMs)} ms ${biasMs > 0 ? 'late' : 'early'}`;
  }
  return REASON_TEXTS_BY_KIND[assignment.kind][assignment.reason] ?? REASON_TEXTS[assignment.reason];
}

/** Returns the text that follows the activity's title: "70 BPM", "Silver tempo", "4 lines" or "Fill 2". */
export function formatStepDetail(assignment: Assignment): string {
  switch (assignment.kind) {
    case 'rudiment':
      return `${assignment.bpm} BPM`;
    case 'lesson': {
      const { tempoLevel } = assignment;
      return tempoLevel > 1 ? `${capitalizeFirstLetter(TEMPO_LEVELS[tempoLevel - 1].medal)} tempo` : 'Lesson';
    }
    case 'drill':
      return formatCount(assignment.lineCount, 'line');
    case 'passage':
      return assignment.passage ? formatPassageName(assignment.passage) : 'Hardest passage';
  }
}

/** Returns the record that the step raised, or null when it raised none. */
export function formatImprovement({ assignment, result }: PlanStep): string | null {
  if (!result || result.after <= result.before) return null;
  const { before, after } = result;
  const formatChange = (label: string, formatValue: (value: number) => string): string =>
    `${label} ${formatValue(after)}${before > 0 ? `, up from ${formatValue(before)}` : ''}`;
  switch (assignment.kind) {
    case 'rudiment':
      return formatChange('Best tempo', (bpm) => `${bpm} BPM`);
    case 'lesson':
      if (assignment.tempoLevel > 1) return `${capitalizeFirstLetter(TEMPO_LEVELS[after - 1].medal)} medal won`;
      return formatPercent(after) === formatPercent(before) ? null : formatChange('Best score', formatPercent);
    case 'drill':
      return formatChange('Reading level', String);
    case 'passage':
      return formatChange('Clean at', (tempo) => `${tempo} % speed`);
  }
}

/** Returns the step's reason while it is pending, and afterwards how it went. */
export function formatStepStatus({ assignment, status, result }: PlanStep): string {
  if (status === 'pending') return formatStepReason(assignment);
  if (!result) return 'Skipped';
  const measureName = assignment.kind === 'rudiment' ? 'on time' : 'accuracy';
  return `${formatPercent(result.accuracy)} ${measureName}`;
}
