/**
 * Usage: npm run fuzz -- [seconds] [--seed <integer>] [--corpus <directory>] [--only <file name pattern>]
 *
 * Mutates valid files and stops at the first that throws anything but a ParseError, yields an invalid Score,
 * exceeds the timeout or exceeds the memory limit.
 */
import { fork, type ChildProcess } from 'node:child_process';
import { existsSync, mkdtempSync, readdirSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { parseArgs } from 'node:util';

import * as fc from 'fast-check';
import { unzipSync, zipSync } from 'fflate';

import { hasSignature } from '@/lib/formats/signature';

import { buildSeedInputs } from './fuzz/build-seed-inputs';
import type { FuzzInput } from './fuzz/check-input';
import { applyMutations, mutationsArbitrary, type Mutation } from './fuzz/mutations';
import { readCorpusFiles } from './lib/song-sources';
import { buildGuitarPro, GUITAR_PRO_FORMATS } from '../test/support/guitar-pro/build-guitar-pro';
import { createRockTab } from '../test/support/guitar-pro/tab';

const DEFAULT_SECONDS = 60;
const HEAP_LIMIT_MB = 512;
const TIMEOUT_MS = 20_000;
const DOCUMENT_ENTRY = /\.(gpif|xml|musicxml)$/;

function buildGuitarProInputs(): FuzzInput[] {
  const tab = createRockTab({
    marks: [
      { isRepeatStart: true, section: 'Intro' },
      { passCount: 2, endings: [1] },
      { endings: [2] },
      { meter: [9, 8] },
    ],
  });
  return GUITAR_PRO_FORMATS.map((format) => {
    const fileName = `seed.${format.replace('.', '-')}`;
    return { fileName, files: { [fileName]: buildGuitarPro(tab, format) } };
  });
}

/** Returns the inputs grouped by directory, so that each kind of file receives an equal share of the cases. */
function readCorpusInputs(corpusDirectory: string): FuzzInput[][] {
  if (!existsSync(corpusDirectory)) {
    console.warn(`corpusDirectory ${corpusDirectory} does not exist; only generated files are fuzzed`);
    return [];
  }
  const readSheets = (name: string): FuzzInput[] =>
    Object.entries(readCorpusFiles(path.join(corpusDirectory, name))).map(([fileName, bytes]) => ({
      fileName,
      files: { [fileName]: bytes },
    }));
  const songs = readdirSync(path.join(corpusDirectory, 'songs')).flatMap((name) => {
    const files = readCorpusFiles(path.join(corpusDirectory, 'songs', name));
    return Object.keys(files).map((fileName) => ({ fileName, files }));
  });
  return [readSheets('guitar-pro'), readSheets('midi'), readSheets('musicxml'), songs];
}

/** A mutated deflate stream rarely inflates, so a ZIP archive is mostly mutated inside its largest XML entry. */
function mutateFile(bytes: Uint8Array, mutations: readonly Mutation[]): Uint8Array {
  if (!hasSignature(bytes, 'PK') || mutations.length === 1) return applyMutations(bytes, mutations);
  const entries = unzipSync(bytes, { filter: ({ name }) => DOCUMENT_ENTRY.test(name) });
  const [scoreName] = Object.keys(entries).sort((first, second) => entries[second].length - entries[first].length);
  return zipSync({ ...entries, [scoreName]: applyMutations(entries[scoreName], mutations) }, { level: 0 });
}

function checkInWorker(worker: ChildProcess, input: FuzzInput): Promise<string> {
  let timer: NodeJS.Timeout;
  return new Promise<string>((resolve, reject) => {
    timer = setTimeout(() => reject(new Error(`parser exceeded the timeout of ${TIMEOUT_MS} ms`)), TIMEOUT_MS);
    worker.once('message', resolve);
    worker.once('exit', (code, signal) => reject(new Error(`worker exited with ${signal ?? code}`)));
    worker.send(input);
  }).finally(() => {
    clearTimeout(timer);
    worker.removeAllListeners('exit');
  });
}

function saveInput({ files }: FuzzInput): string {
  const outputDirectory = mkdtempSync(path.join(tmpdir(), 'stickwork-fuzz-'));
  for (const [fileName, bytes] of Object.entries(files)) writeFileSync(path.join(outputDirectory, fileName), bytes);
  return outputDirectory;
}

async function fuzzParsers(inputGroups: readonly FuzzInput[][], seconds: number, firstSeed: number): Promise<void> {
  const inputArbitrary = fc.oneof(...inputGroups.map((inputs) => fc.constantFrom(...inputs)));
  const caseArbitrary = fc.noBias(fc.tuple(inputArbitrary, mutationsArbitrary));
  const worker = fork(path.join(__dirname, 'fuzz', 'worker.ts'), {
    execArgv: [...process.execArgv, `--max-old-space-size=${HEAP_LIMIT_MB}`],
    serialization: 'advanced',
  });
  const outcomeCounts: Record<string, Record<string, number>> = {};
  const endMs = performance.now() + seconds * 1000;
  for (let seed = firstSeed; performance.now() < endMs; seed++) {
    const [[{ fileName, files }, mutations]] = fc.sample(caseArbitrary, { seed, numRuns: 1 });
    const input = { fileName, files: { ...files, [fileName]: mutateFile(files[fileName], mutations) } };
    try {
      const outcome = await checkInWorker(worker, input);
      const counts = (outcomeCounts[path.extname(fileName)] ??= {});
      counts[outcome] = (counts[outcome] ?? 0) + 1;
    } catch (error) {
      console.error(`Mutated ${fileName} fails with --seed ${seed}: ${error}. The input is in ${saveInput(input)}`);
      process.exitCode = 1;
      break;
    }
  }
  worker.kill('SIGKILL');
  console.table(outcomeCounts);
}

const { values: options, positionals } = parseArgs({
  allowPositionals: true,
  options: {
    seed: { type: 'string', default: String(Date.now() % 2 ** 30) },
    corpus: { type: 'string', default: '../shared/corpus' },
    only: { type: 'string', default: '' },
  },
});
const seconds = Number(positionals[0] ?? DEFAULT_SECONDS);
const seed = Number(options.seed);
if (!(seconds > 0)) throw new Error(`seconds ${positionals[0]} is not a positive number`);
if (!Number.isInteger(seed)) throw new Error(`--seed ${options.seed} is not an integer`);
const inputGroups = [buildSeedInputs(), buildGuitarProInputs(), ...readCorpusInputs(options.corpus)]
  .map((inputs) => inputs.filter(({ fileName }) => new RegExp(options.only).test(fileName)))
  .filter((inputs) => inputs.length > 0);
if (inputGroups.length === 0) throw new Error(`--only ${options.only} matches no file name`);
void fuzzParsers(inputGroups, seconds, seed);
