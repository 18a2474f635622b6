import type { Bar, NoteEvent } from '@/lib/score/score';

/** Returns the notes per second of at most `maxGroupCount` equal groups of bars, relative to the densest group. */
export function getNoteDensities(bars: readonly Bar[], notes: readonly NoteEvent[], maxGroupCount: number): number[] {
  const barsPerGroup = Math.ceil(bars.length / maxGroupCount);
  const groups = Array.from({ length: Math.ceil(bars.length / barsPerGroup) }, () => ({ noteCount: 0, durationMs: 0 }));
  for (const [barIndex, bar] of bars.entries())
    groups[Math.floor(barIndex / barsPerGroup)].durationMs += bar.endMs - bar.startMs;
  for (const note of notes) groups[Math.floor(note.bar / barsPerGroup)].noteCount++;
  const densities = groups.map(({ noteCount, durationMs }) => noteCount / durationMs);
  const maxDensity = Math.max(...densities);
  return densities.map((density) => density / maxDensity);
}
