import { useMemo } from 'react';

import { evaluateAchievements, type EvaluatedAchievement } from '@/lib/progress/evaluate-achievements';
import { useHistoryStore, useProfileStore, useRudimentProgressStore } from '@/stores/progress/progress-stores';

export function useAchievements(): EvaluatedAchievement[] {
  const profile = useProfileStore();
  const history = useHistoryStore();
  const rudiments = useRudimentProgressStore();
  return useMemo(() => evaluateAchievements({ profile, history, rudiments }), [profile, history, rudiments]);
}
