import { formatCount } from '@/lib/format-text';
import { formatImprovement } from '@/lib/plan/describe-step';
import { hasPlayedStep, type Plan } from '@/lib/plan/plan';

export function getStartLabel(plan: Plan): string {
  return hasPlayedStep(plan) ? 'Continue plan' : 'Start plan';
}

/** Describes a plan that has no pending step. */
export function describeFinishedPlan(plan: Plan): { title: string; subtitle: string } {
  if (!hasPlayedStep(plan))
    return { title: 'Every step skipped', subtitle: 'Open a step to play it, or make a new plan.' };
  const { steps } = plan;
  const doneCount = steps.filter(({ status }) => status === 'done').length;
  const recordCount = steps.filter((step) => formatImprovement(step) !== null).length;
  const stepText = `${doneCount} of ${formatCount(steps.length, 'step')} played`;
  return {
    title: 'Done for today',
    subtitle: recordCount > 0 ? `${stepText} · ${formatCount(recordCount, 'new best')}` : stepText,
  };
}
