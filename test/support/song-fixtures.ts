import { loadSong } from '@/lib/formats/song/load-song';
import type { Song } from '@/lib/formats/song/song';
import type { NoteEvent } from '@/lib/score/score';

import { createMemorySource, type SongFiles } from '../../scripts/lib/song-sources';

/** Writes a .chart from the lines of each section. `[Song]` defaults to 192 ticks per quarter note. */
export function buildChartText(sections: Record<string, string[]>): string {
  return Object.entries({ Song: ['Resolution = 192'], ...sections })
    .map(([name, lines]) => `[${name}]\n{\n${lines.map((line) => `  ${line}\n`).join('')}}\n`)
    .join('');
}

/** Returns the `N` lines for a list of chords, one quarter note apart. Each chord lists its note types. */
export function buildChordLines(...chords: number[][]): string[] {
  return chords.flatMap((noteTypes, index) => noteTypes.map((noteType) => `${index * 192} = N ${noteType} 0`));
}

export function loadSongFiles(files: SongFiles): Promise<Song> {
  return loadSong(createMemorySource('Directory name', files));
}

export async function loadExpertNotes(lines: string[], ini = ''): Promise<NoteEvent[]> {
  const { score } = await loadSongFiles({
    'notes.chart': buildChartText({ ExpertDrums: lines }),
    'song.ini': `[song]\n${ini}`,
  });
  return score.drumParts[0].notes;
}

/** Formats each note as `lane` or `lane/alternativeLane`. */
export function formatLanes(notes: readonly NoteEvent[]): string {
  return notes.map(({ lane, alternativeLane }) => (alternativeLane ? `${lane}/${alternativeLane}` : lane)).join(' ');
}
