/** Prints what the app reads from a sheet music file, song directory, .chart or .sng as JSON. */
import path from 'node:path';

import { findPassages } from '@/lib/passages/find-passages';
import { getWrittenBarNumber } from '@/lib/score/written-bars';
import { runTask } from '@/lib/task';

import { readScore, reportError } from './lib/read-score';

async function printScore(inputPath: string | undefined): Promise<void> {
  if (!inputPath) throw new Error('Usage: npm run -s inspect:score -- <path>');
  const score = await readScore(inputPath);
  const { title, artist = '', offsetMs, bars, drumParts } = score;
  const report = {
    title: title || path.parse(inputPath).name,
    artist,
    offsetMs,
    drumParts: drumParts.map(({ name, notes }) => ({
      name,
      notes: notes.map((note) => ({
        timeMs: note.timeMs,
        lane: note.lane,
        velocity: note.velocity,
        articulation: note.articulation ?? note.ornament ?? note.dynamic ?? null,
        bar: note.bar + 1,
        writtenBar: getWrittenBarNumber(bars, note.bar),
      })),
      passages: runTask(findPassages(score, notes)).map((passage) => ({
        kind: passage.kind,
        bars: passage.bars.map((barIndex) => barIndex + 1),
      })),
    })),
  };
  console.log(JSON.stringify(report));
}

printScore(process.argv[2]).catch(reportError);
