import { execFileSync } from 'node:child_process';

import type { StemName } from '@/lib/formats/song/song';
import { getScoreDurationMs } from '@/lib/score/bars';
import type { Score } from '@/lib/score/score';

import type { InstrumentName } from './composition';
import { buildScoreMidi } from '../../src/lib/formats/midi/build-score-midi';
import { renderMidi } from '../lib/render-midi';

const SAMPLE_RATE = 48_000;
const BITRATE = '64k';
/** Time after the last bar in which the final chord fades. */
const TAIL_SECONDS = 1;
/** Peak of all stems together. */
const MIX_PEAK = 0.85;

/** `level` is the stem's RMS relative to the drums. */
const STEMS: { name: StemName; instruments: InstrumentName[]; level: number }[] = [
  { name: 'drums', instruments: [], level: 1 },
  { name: 'bass', instruments: ['Bass'], level: 1 },
  { name: 'guitar', instruments: ['Guitar'], level: 0.65 },
  { name: 'song', instruments: ['Keys', 'Lead'], level: 0.55 },
];

/** Returns the interleaved stereo samples of `score`, scaled to an RMS of `level`. */
function renderSamples(score: Score, frameCount: number, level: number): Float32Array {
  const { channels } = renderMidi(buildScoreMidi(score), { sampleRate: SAMPLE_RATE, hasReverb: true });
  const samples = new Float32Array(2 * frameCount).map((_, index) => channels[index % 2][index >> 1] ?? 0);
  const rms = Math.sqrt(samples.reduce((sum, sample) => sum + sample ** 2, 0) / samples.length);
  return samples.map((sample) => (sample * level) / rms);
}

function encodeOpus(samples: Float32Array, gain: number, fadeStartSeconds: number): Uint8Array {
  const inputArguments = ['-f', 'f32le', '-ar', `${SAMPLE_RATE}`, '-ac', '2', '-i', '-'];
  const filters = `volume=${gain},afade=type=out:start_time=${fadeStartSeconds}:duration=${TAIL_SECONDS}`;
  const outputArguments = ['-af', filters, '-b:a', BITRATE, '-bitexact', '-f', 'opus', '-'];
  return execFileSync('ffmpeg', ['-loglevel', 'error', ...inputArguments, ...outputArguments], {
    input: samples,
    maxBuffer: Infinity,
  });
}

/** Renders the Opus stems of `score`, by file name. */
export function renderStems(score: Score): Record<string, Uint8Array> {
  const durationSeconds = getScoreDurationMs(score) / 1000;
  const frameCount = Math.round((durationSeconds + TAIL_SECONDS) * SAMPLE_RATE);
  const stems = STEMS.map(({ name, instruments, level }) => {
    const drumParts = name === 'drums' ? score.drumParts : [];
    const backingTracks = score.backingTracks.filter((track) =>
      instruments.some((instrument) => instrument === track.name),
    );
    return { name, samples: renderSamples({ ...score, drumParts, backingTracks }, frameCount, level) };
  });
  const mix = stems[0].samples.map((_, index) => stems.reduce((sum, { samples }) => sum + samples[index], 0));
  const gain = MIX_PEAK / mix.reduce((peak, sample) => Math.max(peak, Math.abs(sample)), 0);
  return Object.fromEntries(
    stems.map(({ name, samples }) => [`${name}.opus`, encodeOpus(samples, gain, durationSeconds)]),
  );
}
