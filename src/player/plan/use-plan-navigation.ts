import { type Href, router } from 'expo-router';

import { type Assignment, findNextStepIndex, type Plan } from '@/lib/plan/plan';
import type { ActivityReference } from '@/lib/progress/activity';
import { getDayKey } from '@/lib/progress/calendar-days';
import { savePlan, skipPlanStep } from '@/stores/plan/plan-stores';
import { useActivityLookup } from '@/stores/progress/describe-activity';

import { formatPassageQuery } from '../passages/passage-query';

const MISSING_SONG_TITLE = 'Song not in your library';

type ActivityLookup = ReturnType<typeof useActivityLookup>;

type PlanNavigation = {
  getStepTitle: (assignment: Assignment) => string;
  /** Opens the step's player above the current screen. */
  openStep: (plan: Plan, index: number) => void;
  /** Replaces the player of the step at `index` by the next one, or by the summary. A pending step is skipped. */
  leaveStep: (plan: Plan, index: number) => void;
};

function getReference(assignment: Assignment): ActivityReference {
  // The drill screen opens the due level, whatever the reference says.
  if (assignment.kind === 'drill') return { kind: 'drill', level: 1 };
  return assignment.kind === 'passage' ? { ...assignment, kind: 'sheet' } : assignment;
}

function listQueryParameters(assignment: Assignment): string[] {
  switch (assignment.kind) {
    case 'rudiment':
      return [`bpm=${assignment.bpm}`];
    case 'lesson':
      return [`tempoLevel=${assignment.tempoLevel}`];
    case 'drill':
      return [];
    case 'passage':
      return [formatPassageQuery(assignment.passage, assignment.partName)];
  }
}

/** Stores `plan`, and returns the path of the first step from `index` that can be opened, or of the summary. */
function preparePath(plan: Plan, index: number, lookUpActivity: ActivityLookup): Href {
  // A plan that is continued past midnight becomes the new day's.
  savePlan({ ...plan, dayKey: getDayKey(Date.now()) });
  if (index < 0) return '/plan';
  const { assignment } = plan.steps[index];
  const activity = lookUpActivity(getReference(assignment));
  if (!activity) return prepareNextPath(plan, index, lookUpActivity);
  return `${activity.path}?${[`planStep=${index}`, ...listQueryParameters(assignment)].join('&')}` as Href;
}

function prepareNextPath(plan: Plan, index: number, lookUpActivity: ActivityLookup): Href {
  const nextPlan = skipPlanStep(plan, index);
  return preparePath(nextPlan, findNextStepIndex(nextPlan, index), lookUpActivity);
}

export function usePlanNavigation(): PlanNavigation {
  const lookUpActivity = useActivityLookup();
  return {
    getStepTitle: (assignment) => lookUpActivity(getReference(assignment))?.title ?? MISSING_SONG_TITLE,
    openStep: (plan, index) => router.navigate(preparePath(plan, index, lookUpActivity)),
    leaveStep(plan, index) {
      const path = prepareNextPath(plan, index, lookUpActivity);
      // The plan's screen can already be below the player.
      if (path === '/plan') router.dismissTo(path);
      else router.replace(path);
    },
  };
}
