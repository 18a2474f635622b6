import { useLocalSearchParams } from 'expo-router';

import type { PracticeLoop } from '@/lib/practice/weak-bars';

/** Returns the route parameters that `useRequestedLoop` reads. */
export function formatLoopQuery({ range, rate }: PracticeLoop): string {
  return `startBar=${range.startBar}&endBar=${range.endBar}&rate=${rate}`;
}

/** Returns the loop that the current route opens its player with, or null without one. */
export function useRequestedLoop(): PracticeLoop | null {
  const { startBar, endBar, rate } = useLocalSearchParams<{ startBar?: string; endBar?: string; rate?: string }>();
  if (!startBar || !endBar) return null;
  return { range: { startBar: Number(startBar), endBar: Number(endBar) }, rate: Number(rate) || 1 };
}
