import { spawnSync } from 'node:child_process';
import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { buildSngFile } from '../../scripts/lib/build-sng-file';
import { buildPatternMidi } from '../support/build-pattern-midi';
import { buildChartText, buildChordLines } from '../support/song-fixtures';

const CHART = buildChartText({
  Song: ['Offset = 0.5'],
  EasyDrums: buildChordLines([1]),
  ExpertDrums: buildChordLines([32]),
});
const directory = mkdtempSync(path.join(tmpdir(), 'inspect-score-'));

afterAll(() => rmSync(directory, { recursive: true }));

function writeInput(relativePath: string, contents: Uint8Array | string): void {
  mkdirSync(path.dirname(path.join(directory, relativePath)), { recursive: true });
  writeFileSync(path.join(directory, relativePath), contents);
}

function inspectScore(relativePath: string) {
  const nodeArguments = ['--import', 'tsx', 'scripts/inspect-score.ts', path.join(directory, relativePath)];
  return spawnSync(process.execPath, nodeArguments, { encoding: 'utf8' });
}

test('an untitled MIDI file prints its file name and notes with one-based bars', () => {
  writeInput('Groove.mid', buildPatternMidi({ bpm: 120, rows: { hihat: 'x|o' } }));

  expect(JSON.parse(inspectScore('Groove.mid').stdout)).toEqual({
    title: 'Groove',
    artist: '',
    offsetMs: 0,
    drumParts: [
      {
        name: 'Drums',
        notes: [
          { timeMs: 0, lane: 'hihat', velocity: 92, articulation: null, bar: 1, writtenBar: 1 },
          { timeMs: 2000, lane: 'hihat', velocity: 96, articulation: 'open', bar: 2, writtenBar: 2 },
        ],
        passages: [],
      },
    ],
  });
});

test('each drum part lists its passages with one-based bars', () => {
  const rows = { hihat: 'xxxxxxxx|xxxxxxxx|xxxxxxxx|--------', snare: '-x-x|-x-x|-x-x|xxxxxxxxxxxxxxxx' };
  writeInput('Fill.mid', buildPatternMidi({ bpm: 120, rows }));

  expect(JSON.parse(inspectScore('Fill.mid').stdout).drumParts[0].passages).toEqual([
    { kind: 'fill', bars: [4] },
    { kind: 'groove', bars: [1, 2, 3] },
  ]);
});

test.each(['Song', 'Song/notes.chart', 'Song.sng'])(
  '%s prints each difficulty with times that exclude the offset',
  (input) => {
    writeInput('Song/notes.chart', CHART);
    writeInput('Song.sng', buildSngFile({}, { 'notes.chart': CHART }));

    expect(JSON.parse(inspectScore(input).stdout)).toMatchObject({
      title: 'Song',
      offsetMs: 500,
      drumParts: [{ name: 'easy' }, { name: 'expert', notes: [{ timeMs: 0, articulation: 'doubleKick' }] }],
    });
  },
);

test('output larger than a pipe buffer is complete', () => {
  writeInput('long.mid', buildPatternMidi({ bpm: 120, barCount: 1000, rows: { hihat: 'xxxxxxxx' } }));

  expect(JSON.parse(inspectScore('long.mid').stdout).drumParts[0].notes).toHaveLength(8000);
});

test('a parse error prints its reason and exits with status 1', () => {
  writeInput('empty.mid', '');

  expect(inspectScore('empty.mid')).toMatchObject({
    status: 1,
    stdout: '',
    stderr: expect.stringContaining('empty: byteLength is 0'),
  });
});
