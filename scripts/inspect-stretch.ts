/** Writes a 16-bit PCM WAV file at another speed and its own pitch, with the stretcher that the players use. */
import { readFileSync, writeFileSync } from 'node:fs';

import { stretchAudio } from './lib/pcm-audio';
import { decodeWav, encodeWav } from './lib/wav-file';

const MIN_RATE = 0.25;
const MAX_RATE = 2;

function writeStretchedFile([inputPath, rateText, outputPath]: string[]): void {
  if (!outputPath) throw new Error('Usage: npm run -s inspect:stretch -- <input.wav> <rate> <output.wav>');
  const rate = Number(rateText);
  if (!(rate >= MIN_RATE && rate <= MAX_RATE))
    throw new Error(`rate is "${rateText}"; expected ${MIN_RATE} to ${MAX_RATE}`);
  writeFileSync(outputPath, encodeWav(stretchAudio(decodeWav(readFileSync(inputPath)), rate)));
}

try {
  writeStretchedFile(process.argv.slice(2));
} catch (error) {
  console.error((error as Error).message);
  process.exitCode = 1;
}
