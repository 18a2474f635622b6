/** Sorts `notes` in place. Simultaneous notes keep their order. */
export function sortByTime<Note extends { timeMs: number }>(notes: Note[]): Note[] {
  return notes.sort((first, second) => first.timeMs - second.timeMs);
}
