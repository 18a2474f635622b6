import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { buildPatternMidi } from '../support/build-pattern-midi';

const directory = mkdtempSync(path.join(tmpdir(), 'inspect-run-'));

afterAll(() => rmSync(directory, { recursive: true }));

function inspectRun(kitInput) {
  const [scorePath, inputPath] = ['groove.mid', 'kit-input.json'].map((name) => path.join(directory, name));
  writeFileSync(scorePath, buildPatternMidi({ bpm: 120, rows: { snare: 'xxxx' } }));
  writeFileSync(inputPath, JSON.stringify(kitInput));
  const nodeArguments = ['--import', 'tsx', 'scripts/inspect-run.ts', scorePath, inputPath];
  return spawnSync(process.execPath, nodeArguments, { encoding: 'utf8' });
}

test('a run prints its grades, stray hits and accuracy', () => {
  const packets = [
    [0, '99 26 64'],
    [550, '99 26 64'],
    [750, '99 24 64'],
    [1000, '99 26 64'],
  ];
  const expected = { perfectCount: 2, goodCount: 1, missCount: 1, strayCount: 1, accuracy: 0.625 };
  expect(JSON.parse(inspectRun({ packets }).stdout)).toEqual(expected);
});

test('a packet that is not hexadecimal is named in the error', () => {
  expect(inspectRun({ packets: [[0, 'snare']] })).toMatchObject({
    status: 1,
    stderr: expect.stringContaining('packets[0][1]'),
  });
});
