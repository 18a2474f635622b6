import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/shallow';

import { buildPlan } from '@/lib/plan/build-plan';
import { listStudentSongs } from '@/lib/plan/list-student-songs';
import type { Plan } from '@/lib/plan/plan';
import { isNewStudent, type Student } from '@/lib/plan/student';

import { passageProgressStore, useDailyPlanStore, useReviewsStore } from './plan-stores';
import { useActivityLookup } from '../progress/describe-activity';
import { useHistoryStore, useProfileStore, useRudimentProgressStore } from '../progress/progress-stores';
import { useTodayKey } from '../progress/today-store';

/** The plan draws on the files whose passages were practised last. */
const MAX_SONG_COUNT = 6;

function useStudent(): Student {
  const profile = useProfileStore();
  const history = useHistoryStore();
  const rudiments = useRudimentProgressStore();
  const reviews = useReviewsStore();
  const todayKey = useTodayKey();
  const lookUpActivity = useActivityLookup();
  const getPassages = useStore(passageProgressStore.zustandStore, (state) => state.getValue);
  const storageKeys = useStore(
    passageProgressStore.zustandStore,
    useShallow(() =>
      passageProgressStore
        .listEntries()
        .slice(-MAX_SONG_COUNT)
        .reverse()
        .map(({ key }) => key),
    ),
  );
  return useMemo(() => {
    const passageFiles = storageKeys.map((key) => ({ key, value: getPassages(key) ?? [] }));
    const songs = listStudentSongs(passageFiles, history.recentRuns, todayKey).filter(
      ({ itemId, storageKey }) => lookUpActivity({ kind: 'sheet', itemId, storageKey }) !== null,
    );
    return { profile, history, rudiments, reviews, songs, todayKey };
  }, [profile, history, rudiments, reviews, todayKey, lookUpActivity, getPassages, storageKeys]);
}

/** Returns the stored plan if it is today's, or else one that is built from the current progress. */
export function useTodaysPlan(): { plan: Plan; isFirstLesson: boolean } {
  const student = useStudent();
  const { lengthMinutes, plan } = useDailyPlanStore();
  return useMemo(
    () =>
      plan?.dayKey === student.todayKey
        ? { plan, isFirstLesson: false }
        : { plan: buildPlan(student, lengthMinutes), isFirstLesson: isNewStudent(student) },
    [plan, student, lengthMinutes],
  );
}
