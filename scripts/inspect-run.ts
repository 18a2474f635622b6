/** Replays recorded kit input against the default part of a score or song, and prints the result as JSON. */
import { readFileSync } from 'node:fs';

import { z } from 'zod';

import { removeDoubleKicks } from '@/lib/formats/song/remove-double-kicks';
import { analyzeDynamics, type TechniqueCount } from '@/lib/practice/dynamics';

import { playPackets } from './lib/play-packets';
import { readScore, reportError } from './lib/read-score';
import { parseHexBytes } from '../dev/kit/parse-hex-bytes';

const hexBytesSchema = z.string().regex(/^\s*([0-9a-f]{2}\s*)*$/i, 'expected hexadecimal bytes, such as "99 26 64"');

const kitInputSchema = z.object({
  deviceName: z.string().optional(),
  packets: z.array(z.tuple([z.number(), hexBytesSchema])),
});

function readKitInput(inputPath: string): z.infer<typeof kitInputSchema> {
  // `TextDecoder` removes a byte order mark.
  const parsed = kitInputSchema.safeParse(JSON.parse(new TextDecoder().decode(readFileSync(inputPath))));
  if (!parsed.success) throw new Error(`${inputPath} is not kit input:\n${z.prettifyError(parsed.error)}`);
  return parsed.data;
}

function getCounts({ expectedCount, playedCount }: TechniqueCount): Omit<TechniqueCount, 'isMeasured'> {
  return { expectedCount, playedCount };
}

async function printRun(scorePath: string | undefined, inputPath: string | undefined): Promise<void> {
  if (!scorePath || !inputPath) throw new Error('Usage: npm run -s inspect:run -- <score path> <kit-input.json>');
  const { deviceName, packets } = readKitInput(inputPath);
  const score = removeDoubleKicks(await readScore(scorePath));
  const { counts, strayCount, accuracy, performance } = playPackets({
    score,
    deviceName,
    notes: score.drumParts[0].notes,
    packets: packets.map(([timeMs, hexText]) => ({ timeMs, bytes: parseHexBytes(hexText) })),
  }).getResult();
  const report = { perfectCount: counts.perfect, goodCount: counts.good, missCount: counts.miss, strayCount, accuracy };
  const { accent, ghost, openHihat } = analyzeDynamics(performance);
  const dynamics = { accent: getCounts(accent), ghost: getCounts(ghost), openHihat: getCounts(openHihat) };
  console.log(JSON.stringify({ ...report, dynamics }));
}

printRun(process.argv[2], process.argv[3]).catch(reportError);
