import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { buildPatternMidi } from '../support/build-pattern-midi';

const directory = mkdtempSync(path.join(tmpdir(), 'inspect-run-'));

afterAll(() => rmSync(directory, { recursive: true }));

function inspectRun(kitInput, rows = { snare: 'xxxx' }) {
  const [scorePath, inputPath] = ['groove.mid', 'kit-input.json'].map((name) => path.join(directory, name));
  writeFileSync(scorePath, buildPatternMidi({ bpm: 120, rows }));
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
  expect(JSON.parse(inspectRun({ packets }).stdout)).toMatchObject(expected);
});

test('a run prints its dynamics', () => {
  const packets = [0, 500, 1000, 1500].map((timeMs) => [timeMs, timeMs === 500 ? '99 2e 64' : '99 2a 64']);
  const none = { expectedCount: 0, playedCount: 0 };
  expect(JSON.parse(inspectRun({ packets }, { hihat: 'xoxo' }).stdout).dynamics).toEqual({
    accent: none,
    ghost: none,
    openHihat: { expectedCount: 2, playedCount: 1 },
  });
});

test('a packet that is not hexadecimal is named in the error', () => {
  expect(inspectRun({ packets: [[0, 'snare']] })).toMatchObject({
    status: 1,
    stderr: expect.stringContaining('packets[0][1]'),
  });
});
