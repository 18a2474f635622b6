import { buildPatternMidi } from './build-pattern-midi';

const GROOVE_ROWS = { hihat: 'xxxxxxxx', snare: '--x---x-', kick: 'x---x---' };
const TICKS_PER_EIGHTH = 96;

export function buildGrooveMidi(title = '', { bpm = 120, barCount = 2 } = {}): Uint8Array {
  return buildPatternMidi({ title, bpm, barCount, rows: GROOVE_ROWS });
}

/** Returns a .chart whose Easy and Expert parts each have `noteCount` eighth notes. */
export function buildGrooveChart({ bpm = 120, noteCount = 16 } = {}): string {
  const notes = Array.from({ length: noteCount }, (_, index) => `${index * TICKS_PER_EIGHTH} = N ${index % 3} 0`);
  const sections = {
    Song: ['Resolution = 192'],
    SyncTrack: [`0 = B ${bpm * 1000}`],
    EasyDrums: notes,
    ExpertDrums: notes,
  };
  return Object.entries(sections)
    .map(([name, lines]) => `[${name}]\n{\n${lines.join('\n')}\n}\n`)
    .join('');
}

/** Returns the files of a song directory by path. */
export function buildSongDirectory(
  path: string,
  { title = 'Night Drive', artist = 'The Paradiddles', chart = buildGrooveChart() } = {},
): Record<string, string> {
  return {
    [`${path}/notes.chart`]: chart,
    [`${path}/song.ini`]: `[song]\nname = ${title}\nartist = ${artist}\n`,
    [`${path}/song.ogg`]: 'song audio',
    [`${path}/drums.ogg`]: 'drums audio',
  };
}
